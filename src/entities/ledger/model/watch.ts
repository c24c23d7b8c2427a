import {Refused, type RecordSource} from '@/domain/changes/server';
import type {Query} from '@/domain/records/query';
import {
  refOf,
  type RecordRef,
  type Table,
  type Tables,
} from '@/domain/records/tables';
import {currentLedger} from './ledgerStore';

export type WatchStatus = 'loading' | 'live' | 'offline' | 'denied';

interface Watch {
  query: Query;
  status: WatchStatus;
  /** The ids in its last result. */
  ids: Set<string>;
  followers: Set<(status: WatchStatus) => void>;
  stop: () => void;
}

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 60_000;

const watches = new Map<string, Watch>();
let source: RecordSource | null = null;

/** Whether a listener's last result holds the record. */
function isWatched({table, id}: RecordRef): boolean {
  return Array.from(watches.values()).some(
    ({query, ids}) => query.table === table && ids.has(id),
  );
}

function setStatus(entry: Watch, status: WatchStatus): void {
  if (entry.status === status) return;
  entry.status = status;
  entry.followers.forEach(follower => follower(status));
}

function listen(entry: Watch, retryMs = FIRST_RETRY_MS): void {
  const lapse = (status: WatchStatus): void => {
    entry.ids.clear();
    setStatus(entry, status);
  };
  entry.stop();
  if (!source) return lapse('offline');
  entry.stop = source.listen(entry.query, {
    onRecords(records) {
      entry.ids = new Set(records.map(({id}) => id));
      currentLedger()?.absorb(entry.query, records, isWatched);
      setStatus(entry, 'live');
    },
    onOffline: () => lapse('offline'),
    onError(error) {
      const timer = setTimeout(
        () => listen(entry, Math.min(retryMs * 2, LAST_RETRY_MS)),
        retryMs,
      );
      entry.stop = () => clearTimeout(timer);
      lapse(error instanceof Refused ? 'denied' : 'offline');
    },
  });
}

export function setRecordSource(next: RecordSource | null): void {
  source = next;
  watches.forEach(entry => listen(entry));
}

export function retryDeniedWatches(): void {
  watches.forEach(entry => entry.status === 'denied' && listen(entry));
}

/** Keeps the query's records current on the phone. Equal queries share one listener. */
export function watch(
  query: Query,
  onStatus?: (status: WatchStatus) => void,
): () => void {
  const key = JSON.stringify(query);
  const entry: Watch = watches.get(key) ?? {
    query,
    status: 'loading',
    ids: new Set(),
    followers: new Set(),
    stop: () => {},
  };
  if (!watches.has(key)) {
    watches.set(key, entry);
    listen(entry);
  }
  const follower = (status: WatchStatus): void => onStatus?.(status);
  entry.followers.add(follower);
  follower(entry.status);
  return () => {
    if (!entry.followers.delete(follower) || entry.followers.size > 0) return;
    entry.stop();
    watches.delete(key);
  };
}

/** Reads a query once and files its records. Throws when the server is out of reach. */
export async function fetchRecords<T extends Table>(
  query: Query<T>,
): Promise<Tables[T][]> {
  const ledger = currentLedger();
  if (!source || !ledger) throw new Error('Not connected');
  const fetched = await source.fetch(query);
  // A listener may have brought a newer version while this answer was on its way.
  const records = fetched.map(record => {
    const ref = refOf(query.table, record);
    return (isWatched(ref) && ledger.stored.at(ref)) || record;
  });
  ledger.absorb(query, records, isWatched);
  return records as Tables[T][];
}
