import {actionsAmong} from '@/domain/changes/change';
import {useLink, usePendingChanges} from './ledgerStore';

export type SyncState =
  'attention' | 'blocked' | 'offline' | 'sending' | 'sent';

/** `count` is the user's own unsent actions. */
export function useSyncState(): {state: SyncState; count: number} {
  const link = useLink(store => store.link);
  const {count, held} = usePendingChanges(changes => {
    const actions = actionsAmong(changes);
    return {count: actions.length, held: actions.some(({hold}) => hold)};
  });
  if (link === 'blocked') return {state: link, count};
  if (held) return {state: 'attention', count};
  if (link === 'offline') return {state: link, count};
  return {state: count > 0 ? 'sending' : 'sent', count};
}
