import {compact, uniq} from 'es-toolkit';
import {update} from '../../../src/domain/changes/writes';
import {orderStatusFrom} from '../../../src/domain/company/orderProgress';
import type {Stop} from '../../../src/domain/day/records';
import {db, readQuery, readRecord, stageWrites} from '../lib/admin';
import {stopsForOrder} from './queries';

/** The orders whose status a change to a stop can move. */
export function ordersMovedBy(
  before: Stop | undefined,
  after: Stop | undefined,
): string[] {
  const isSameProgress =
    before?.orderId === after?.orderId &&
    (before?.departedAt === null) === (after?.departedAt === null);
  return isSameProgress ? [] : uniq(compact([before?.orderId, after?.orderId]));
}

/**
 * The stops are read outside the transaction, which would lock them against the
 * driver's next batch. A run that wrote therefore looks again.
 */
export async function refreshOrderStatus(orderId: string): Promise<void> {
  const wrote = await db().runTransaction(async transaction => {
    const order = await readRecord('orders', orderId, transaction);
    if (!order) return false;
    const status = orderStatusFrom(
      order,
      await readQuery(stopsForOrder(order)),
    );
    stageWrites(transaction, update('orders', order, {status}));
    return status !== order.status;
  });
  if (wrote) await refreshOrderStatus(orderId);
}
