import type {Query} from '@/domain/records/query';
import type {Ledger} from '@/entities/ledger/model/Ledger';
import {watch, type WatchStatus} from '@/entities/ledger/model/watch';

/** Watches a query, and calls `onFresh` whenever its shelf changes while the listener is live. */
export function followQuery(
  ledger: Ledger,
  query: Query,
  onFresh: () => void,
  onStatus?: (status: WatchStatus) => void,
): () => void {
  let isLive = false;
  let seen: unknown;
  const look = (): void => {
    const shelf = ledger.view.list(query.table, query.parentId);
    if (!isLive || shelf === seen) return;
    seen = shelf;
    onFresh();
  };
  const unsubscribe = ledger.subscribe(look);
  const stopWatching = watch(query, status => {
    isLive = status === 'live';
    look();
    onStatus?.(status);
  });
  return () => {
    unsubscribe();
    stopWatching();
  };
}
