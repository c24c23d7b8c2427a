import {groupBy, orderBy} from 'es-toolkit';
import {addDays, localDateOf} from '../day/dates';
import {isEditable} from '../day/sheet';
import type {Instant} from '../records/base';
import type {Shelves} from '../records/shelves';
import {
  pathOf,
  refOf,
  type RecordRef,
  type Table,
  type Tables,
} from '../records/tables';
import type {Change} from './change';

const OWN_SHEET_DAYS = 35;
const OTHER_DAYS = 2;
const MESSAGES_PER_THREAD = 200;

/** Records that the server has and the phone no longer needs. What an unsent change touches stays. */
export function staleRecords(
  stored: Shelves,
  unsent: readonly Change[],
  userId: string,
  now: Instant,
): RecordRef[] {
  const daysAgo = (days: number): string => addDays(localDateOf(now), -days);
  const [ownSince, since] = [daysAgo(OWN_SHEET_DAYS), daysAgo(OTHER_DAYS)];
  const stale = <T extends Table>(
    table: T,
    isStale: (record: Tables[T]) => boolean,
  ): RecordRef[] =>
    stored
      .all(table)
      .filter(isStale)
      .map(record => refOf(table, record));

  const unsentDays = new Set(unsent.map(({workdayId}) => workdayId));
  const keepsSheet = (id: string): boolean => {
    const day = stored.get('workdays', id);
    return (
      unsentDays.has(id) ||
      (!!day &&
        (isEditable(day) ||
          day.date >= (day.driverId === userId ? ownSince : since)))
    );
  };
  const keepsPoints = (id: string): boolean =>
    unsentDays.has(id) || stored.get('workdays', id)?.status === 'open';
  const oldMessages = Object.values(
    groupBy(stored.all('messages'), ({conversationId}) => conversationId),
  ).flatMap(thread =>
    orderBy(
      thread,
      [({sentAt}) => sentAt ?? Infinity, 'ordinal'],
      ['desc'],
    ).slice(MESSAGES_PER_THREAD),
  );

  const touched = new Set(unsent.flatMap(({writes}) => writes.map(pathOf)));
  return [
    ...stale('workdays', ({id}) => !keepsSheet(id)),
    ...stale('stops', ({workdayId}) => !keepsSheet(workdayId)),
    ...stale('activities', ({workdayId}) => !keepsSheet(workdayId)),
    ...stale('locationPoints', ({workdayId}) => !keepsPoints(workdayId)),
    ...stale('dayLocks', ({date}) => date < since),
    ...stale('orders', ({date}) => date < since),
    ...oldMessages.map(message => refOf('messages', message)),
  ].filter(ref => !touched.has(pathOf(ref)));
}
