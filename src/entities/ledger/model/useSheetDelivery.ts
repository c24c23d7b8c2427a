import {isSilent} from '@/domain/changes/change';
import {usePendingChanges} from './ledgerStore';

export type SheetDelivery = 'delivered' | 'waiting' | 'attention';

/** Whether the office has everything that the driver put on a sheet. */
export function useSheetDelivery(workdayId: string): SheetDelivery {
  return usePendingChanges(changes => {
    const unsent = changes.filter(
      change => change.workdayId === workdayId && !isSilent(change),
    );
    if (unsent.some(({hold}) => hold)) return 'attention';
    return unsent.length > 0 ? 'waiting' : 'delivered';
  });
}
