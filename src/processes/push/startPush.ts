import {delay} from 'es-toolkit';
import type {PushReceiver} from '@/domain/push/gateway';
import {openThread} from '@/entities/conversation/model/openThread';
import {
  currentLedger,
  onLedgerChange,
  useLink,
} from '@/entities/ledger/model/ledgerStore';
import {useSession} from '@/entities/session/model/sessionStore';
import {reportError} from '@/shared/platform/crashReports';
import {
  askToNotify,
  cancelNotices,
  onNoticePress,
} from '@/shared/platform/notifications';
import {inboxReceiver, readInbox} from './inboxReceiver';
import {keepThreads} from './keepThreads';
import {openTarget} from './openTarget';
import {isSeen, presentPush} from './presentPush';

/** Gathers a burst of changes into one round, away from the tap that caused them. */
const GATHER_MS = 200;

function registerWhileSignedIn(receiver: PushReceiver): void {
  let registeredId: string | undefined;
  let unregister: (() => void) | undefined;
  const follow = (): void => {
    const {phase, user} = useSession.getState();
    const userId = phase === 'signedIn' ? user?.id : undefined;
    if (userId === registeredId) return;
    registeredId = userId;
    unregister?.();
    unregister = userId ? receiver.register(userId) : undefined;
    // The next user of a cab phone must not find the last one's messages.
    (userId ? askToNotify() : cancelNotices(() => true)).catch(reportError);
  };
  useSession.subscribe(follow);
  follow();
}

function withdrawReadNotices(): void {
  let markers: unknown;
  onLedgerChange(() => {
    const current = currentLedger()?.view.list('readMarkers');
    if (current === markers) return;
    markers = current;
    cancelNotices(isSeen).catch(reportError);
  });
}

function keepThreadsWhileOnline(): void {
  let isWanted = false;
  let isRunning = false;
  const request = async (): Promise<void> => {
    isWanted = true;
    if (isRunning) return;
    isRunning = true;
    while (isWanted) {
      await delay(GATHER_MS);
      isWanted = false;
      if (useLink.getState().link === 'online')
        await keepThreads().catch(reportError);
    }
    isRunning = false;
  };
  onLedgerChange(request);
  useLink.subscribe(request);
  openThread.subscribe(request);
}

/** Call it as the bundle loads: a background task and a tap on a notice mount no screen. */
export function startPush(receiver: PushReceiver = inboxReceiver): void {
  receiver.onMessage(presentPush);
  onNoticePress(openTarget).catch(reportError);
  registerWhileSignedIn(receiver);
  withdrawReadNotices();
  keepThreadsWhileOnline();
}

/** For background fetch. Throws when offline. */
export async function checkInbox(): Promise<void> {
  await readInbox();
  await keepThreads();
}
