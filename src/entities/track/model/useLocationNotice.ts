import {useLedgerStore} from '@/entities/ledger/model/ledgerStore';
import type {LocationPermission} from '@/shared/platform/locationContract';
import {trackedSheet} from './recording';
import {useTrack} from './trackStore';

type LocationNotice =
  'explain' | 'switchedOff' | LocationPermission['access'] | null;

/** What the driver should be told about location just now. */
export function useLocationNotice(): LocationNotice {
  const dayIsOpen = useLedgerStore(({ledger}) => !!trackedSheet(ledger));
  return useTrack(({permission, prompted, demoDrive}) => {
    if (!dayIsOpen || !permission || demoDrive) return null;
    if (permission.switchedOff) return 'switchedOff';
    return permission.canAsk && !prompted ? 'explain' : permission.access;
  });
}
