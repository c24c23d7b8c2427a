import {maxBy, sortBy} from 'es-toolkit';
import type {RecordView} from '../records/tables';
import type {Activity, Sheet, Stop, Workday} from './records';

export function sheetOf(
  view: RecordView,
  workdayId: string,
): Sheet | undefined {
  const workday = view.get('workdays', workdayId);
  return (
    workday && {
      workday,
      stops: view.list('stops', workdayId),
      activities: view.list('activities', workdayId),
    }
  );
}

/** The oldest open day. Of two on one date, the one that the office has. */
export function openDayOf(
  workdays: readonly Workday[],
  driverId: string,
): Workday | undefined {
  return sortBy(
    workdays.filter(day => day.driverId === driverId && day.status === 'open'),
    ['date', day => (day.updatedAt === null ? 1 : 0), 'startedAt'],
  )[0];
}

export function openSheetOf(
  view: RecordView,
  driverId: string,
): Sheet | undefined {
  const workday = openDayOf(view.list('workdays'), driverId);
  return workday && sheetOf(view, workday.id);
}

export function isEditable({status}: Workday): boolean {
  return status === 'open' || status === 'returned';
}

// Two phones that were offline can each leave a record running. The later one counts.

export function openStopOf({stops}: Sheet): Stop | undefined {
  return maxBy(
    stops.filter(stop => stop.departedAt === null),
    stop => stop.arrivedAt,
  );
}

export function runningActivityOf({activities}: Sheet): Activity | undefined {
  return maxBy(
    activities.filter(activity => activity.endedAt === null),
    activity => activity.startedAt,
  );
}

/** The stop's customer, or else its place. */
export function stopNameOf(
  {customerId, placeId}: Pick<Stop, 'customerId' | 'placeId'>,
  view: RecordView,
): string | null {
  return (
    (customerId && view.get('customers', customerId)?.name) ||
    (placeId && view.get('places', placeId)?.label) ||
    null
  );
}

export function offersTankCleaning(
  stop: Stop | undefined,
  view: RecordView,
): boolean {
  return Boolean(
    stop?.customerId &&
    view.get('customers', stop.customerId)?.tankCleaningEnabled,
  );
}
