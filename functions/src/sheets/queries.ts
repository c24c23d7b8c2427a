import type {Order} from '../../../src/domain/company/records';
import type {Instant} from '../../../src/domain/records/base';
import type {Query} from '../../../src/domain/records/query';

/** Only its own driver's stops move an order. */
export function stopsForOrder({id, driverId}: Order): Query<'stops'> {
  return {
    table: 'stops',
    where: [
      ['orderId', '==', id],
      ['driverId', '==', driverId],
    ],
  };
}

export function recordsOfDay<
  T extends 'stops' | 'activities' | 'locationPoints',
>(table: T, workdayId: string): Query<T> {
  return {table, parentId: workdayId};
}

export function pointsAfter(
  workdayId: string,
  at: Instant,
): Query<'locationPoints'> {
  return {
    table: 'locationPoints',
    parentId: workdayId,
    where: [['toAt', '>', at]],
    limit: 100,
  };
}
