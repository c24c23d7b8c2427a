import type {SheetState, Workday} from '@/domain/day/records';
import type {Instant, LocalDate} from '@/domain/records/base';
import type {Query} from '@/domain/records/query';

/** Every running day, whichever date it started on. */
export function openWorkdays(companyId: string): Query<'workdays'> {
  return {
    table: 'workdays',
    where: [
      ['companyId', '==', companyId],
      ['status', '==', 'open'],
    ],
  };
}

/** From midnight, these are today's closed days and the night shifts that ended today. */
export function workdaysClosedSince(
  companyId: string,
  since: Instant,
): Query<'workdays'> {
  return {
    table: 'workdays',
    where: [
      ['companyId', '==', companyId],
      ['closedAt', '>=', since],
    ],
  };
}

export function ordersOn(
  companyId: string,
  date: LocalDate,
  driverIds: readonly string[],
): Query<'orders'> {
  return {
    table: 'orders',
    where: [
      ['companyId', '==', companyId],
      ['date', '==', date],
      ['driverId', 'in', driverIds],
    ],
  };
}

export interface ReviewFilter {
  status: Exclude<SheetState, 'open'>;
  driverId: string | null;
  date: LocalDate | null;
}

/** One page of the sheets that pass the filter, newest first. */
export function sheetsToReview(
  companyId: string,
  {status, driverId, date}: ReviewFilter,
  limit: number,
  after?: Pick<Workday, 'startedAt' | 'id'>,
): Query<'workdays'> {
  return {
    table: 'workdays',
    where: [
      ['companyId', '==', companyId],
      ['status', '==', status],
      ...(driverId ? [['driverId', '==', driverId] as const] : []),
      ...(date ? [['date', '==', date] as const] : []),
    ],
    orderBy: [
      ['startedAt', 'desc'],
      ['id', 'desc'],
    ],
    after: after && [after.startedAt, after.id],
    limit,
  };
}
