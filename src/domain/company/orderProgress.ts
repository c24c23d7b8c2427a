import dayjs from 'dayjs';
import {sortBy} from 'es-toolkit';
import {localDateOf} from '../day/dates';
import type {Stop} from '../day/records';
import type {Instant} from '../records/base';
import type {RecordView} from '../records/tables';
import type {Order, OrderStatus} from './records';

export function inSequence(orders: readonly Order[]): Order[] {
  return sortBy(orders, ['date', 'sequence', 'id']);
}

export function isOpenOrder({status}: Order): boolean {
  return status === 'planned' || status === 'in_progress';
}

/** `stops` may hold stops of other orders too. */
export function orderStatusFrom(
  order: Order,
  stops: readonly Stop[],
): OrderStatus {
  if (order.status === 'cancelled') return 'cancelled';
  const visits = stops.filter(stop => stop.orderId === order.id);
  if (visits.length === 0) return 'planned';
  return visits.some(stop => stop.departedAt === null) ? 'in_progress' : 'done';
}

/** A driver's orders of today and of the open day's date, with the status that the driver's stops give. */
export function routeOf(
  view: RecordView,
  driverId: string,
  now: Instant,
): Order[] {
  const days = view.list('workdays').filter(day => day.driverId === driverId);
  const dates = new Set([
    localDateOf(now),
    ...days.filter(day => day.status === 'open').map(day => day.date),
  ]);
  const firstMidnight = Math.min(...Array.from(dates, date => +dayjs(date)));
  const shifts = days.filter(
    day => dates.has(day.date) || (day.closedAt ?? now) >= firstMidnight,
  );
  const stops = shifts.flatMap(day => view.list('stops', day.id));
  // A shift that was closed on another phone has no stops on this one.
  const hasUnseenShift = shifts.some(
    day => day.status !== 'open' && view.list('stops', day.id).length === 0,
  );
  return inSequence(
    view
      .list('orders')
      .filter(order => order.driverId === driverId && dates.has(order.date)),
  ).map(order => {
    const status = orderStatusFrom(order, stops);
    const doneElsewhere =
      hasUnseenShift && status === 'planned' && order.status === 'done';
    return status === order.status || doneElsewhere
      ? order
      : {...order, status};
  });
}

export function nextOpenOrder(
  view: RecordView,
  driverId: string,
  now: Instant,
): Order | undefined {
  return routeOf(view, driverId, now).find(isOpenOrder);
}
