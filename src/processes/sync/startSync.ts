import {debounce} from 'es-toolkit';
import {liveStatusMender} from '@/domain/changes/mendLiveStatus';
import type {Ledger} from '@/entities/ledger/model/Ledger';
import {useLink, type Link} from '@/entities/ledger/model/ledgerStore';
import {warnOfStorage} from '@/entities/ledger/model/perform';
import {
  retryDeniedWatches,
  setRecordSource,
  watch,
} from '@/entities/ledger/model/watch';
import {renewToken} from '@/shared/firebase/account';
import type {Backend} from '@/shared/firebase/backend';
import {createChangeSink} from '@/shared/firebase/changeSink';
import {ownProfile} from '@/shared/firebase/queries/standing';
import {
  createRecordSource,
  reconnectListeners,
} from '@/shared/firebase/recordSource';
import {watchConnectivity} from '@/shared/platform/connectivity';
import {announceRefusals} from './announceRefusals';
import {Drain} from './Drain';
import {StandingWatches} from './StandingWatches';

/** Long enough for listeners to reconnect, and for a batch's snapshots to all arrive. */
const SETTLE_MS = 3000;

export interface Sync {
  /** Resolves once the server has answered, or failed to answer, every standing query. */
  loaded: Promise<void>;
  /** Resolves when all is sent or a request failed. */
  drain(): Promise<void>;
  retryNow(): void;
  stop(): Promise<void>;
}

/** Connects a ledger to the server in both directions, and keeps it connected. */
export function startSync(ledger: Ledger, backend: Backend): Sync {
  const profile = () => ledger.stored.get('users', ledger.actor.userId);

  /** Sending and listening each notice the connection on their own. Returns the link before. */
  function setLink(link: Link): Link {
    const before = useLink.getState().link;
    useLink.setState({link: profile()?.active === false ? 'blocked' : link});
    return before;
  }

  function reconnect(): void {
    ledger.stored.trustNextSnapshots();
    void reconnectListeners(backend).then(retryDeniedWatches);
  }

  function retryNow(): void {
    reconnect();
    void drain.restart();
  }

  let requestsFailed = false;
  const drain = new Drain(
    ledger,
    createChangeSink(backend, ledger.actor.userId),
    link => {
      if (setLink(link) !== 'blocked' && link === 'blocked')
        void renewToken(backend);
      // What stopped our requests has stopped the listeners too, noticed or not.
      if (requestsFailed && link === 'online') reconnect();
      requestsFailed = link !== 'online';
    },
  );

  setRecordSource(createRecordSource(backend));
  const listenersDown = debounce(() => setLink('offline'), SETTLE_MS);
  const stopProbe = watch(ownProfile(ledger.actor), status => {
    if (status === 'offline') return listenersDown();
    listenersDown.cancel();
    if (status === 'live' && setLink('online') === 'offline') void drain.run();
  });

  const mendLiveStatus = liveStatusMender();
  const mend = debounce(() => {
    if (!watches.every(status => status === 'live')) return;
    if (ledger.changes.length === 0)
      ledger.perform(mendLiveStatus, Date.now()).catch(warnOfStorage);
  }, SETTLE_MS);

  let onLoaded: () => void;
  const loaded = new Promise<void>(resolve => (onLoaded = resolve));
  const watches: StandingWatches = new StandingWatches(ledger, () => {
    if (watches.every(status => status !== 'loading')) onLoaded();
    mend();
  });

  const rightsOf = (): string =>
    JSON.stringify(profile(), ['role', 'isAdmin', 'active']);
  let rights = rightsOf();
  const stops = [
    stopProbe,
    listenersDown.cancel,
    mend.cancel,
    () => watches.stop(),
    announceRefusals(ledger),
    ledger.subscribe(mend),
    ledger.subscribe(() => {
      if (rights === rightsOf()) return;
      rights = rightsOf();
      setLink('online');
      void renewToken(backend).then(retryNow);
    }),
    watchConnectivity({
      onChance() {
        requestsFailed = false;
        retryNow();
      },
      onLost: () => setLink('offline'),
    }),
  ];

  return {
    loaded,
    drain: () => drain.run(),
    retryNow,
    async stop() {
      stops.forEach(stop => stop());
      setRecordSource(null);
      await drain.stop();
      useLink.setState({link: 'online'});
    },
  };
}
