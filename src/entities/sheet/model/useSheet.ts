import {addDays, localDateOf} from '@/domain/day/dates';
import type {Sheet} from '@/domain/day/records';
import {sheetOf} from '@/domain/day/sheet';
import {currentLedger, useIsOffline} from '@/entities/ledger/model/ledgerStore';
import {useLiveQuery} from '@/entities/ledger/model/useLiveQuery';
import {useView} from '@/entities/ledger/model/useRecords';
import type {WatchStatus} from '@/entities/ledger/model/watch';
import {
  activitiesOf,
  stopsOf,
  workdayById,
} from '@/shared/firebase/queries/sheets';

/** Whether this device has all of a sheet's stops and activities. */
export type Completeness = 'whole' | 'loading' | 'unknown';

export interface LiveSheet {
  /** Undefined until the workday is on this device. */
  sheet: Sheet | undefined;
  /** Of the workday's own listener. */
  status: WatchStatus;
  completeness: Completeness;
}

/** Well within the time for which a phone keeps its own sheets. */
const SURELY_KEPT_DAYS = 14;

/** A phone that wrote a sheet has all of it, until pruning takes its records at once. */
function isKeptHere({workday, stops, activities}: Sheet): boolean {
  if (workday.updatedAt === null) return true;
  const ledger = currentLedger();
  const wroteIt =
    !!ledger &&
    (!!workday.stamps?.[ledger.position.installId] ||
      ledger.changes.some(({workdayId}) => workdayId === workday.id));
  return (
    wroteIt &&
    (stops.length + activities.length > 0 ||
      workday.date >= addDays(localDateOf(Date.now()), -SURELY_KEPT_DAYS))
  );
}

/** A sheet from this device's copy, kept live while mounted. */
export function useSheet(workdayId: string): LiveSheet {
  const isOffline = useIsOffline();
  const sheet = useView(view => sheetOf(view, workdayId));
  // The server refuses a listener on a day that it does not have yet.
  const isUnsent = sheet?.workday.updatedAt === null;
  const day = useLiveQuery(isUnsent ? null : workdayById(workdayId));
  const parts = [
    useLiveQuery(sheet ? stopsOf(sheet.workday) : null).status,
    useLiveQuery(sheet ? activitiesOf(sheet.workday) : null).status,
  ];

  const status = isOffline ? 'offline' : day.status;
  if (sheet && (parts.every(part => part === 'live') || isKeptHere(sheet)))
    return {sheet, status, completeness: 'whole'};
  const isLoading = !isOffline && parts.includes('loading');
  return {sheet, status, completeness: isLoading ? 'loading' : 'unknown'};
}
