import {
  applyWrites,
  insert,
  mergeWrites,
  update,
  type Write,
} from '../../src/domain/changes/writes';
import {orderStatusFrom} from '../../src/domain/company/orderProgress';
import type {Order, User, Vehicle} from '../../src/domain/company/records';
import {logActivity} from '../../src/domain/day/activityCommands';
import {localDateOf} from '../../src/domain/day/dates';
import {startDay, submitDay} from '../../src/domain/day/dayCommands';
import type {Workday} from '../../src/domain/day/records';
import {offersTankCleaning, openStopOf} from '../../src/domain/day/sheet';
import {editStop, type StopEdit} from '../../src/domain/day/stopCommands';
import {
  arriveAtStop,
  departFromStop,
  endActivity,
  startActivity,
} from '../../src/domain/day/tapCommands';
import type {Instant} from '../../src/domain/records/base';
import {ordersFor} from './orders';
import {ShiftRecorder} from './shiftRecorder';

const LEG_KM = 47;
export const SHIFT_KM = 5 * LEG_KM;

export interface Shift {
  driver: User;
  /** Chooses the truck, the trailer and the route. */
  round: number;
  startedAt: Instant;
  startOdometer: number;
  /** A shift that still runs has lasted up to three hours, a whole one up to eight. */
  upTo: 'driving' | 'unloading' | 'break' | 'traffic' | 'submit';
  /** Leaves the first stop's consignment note out. */
  forgetful?: boolean;
  review?: Pick<Workday, 'status' | 'reviewComment' | 'reviewedBy'>;
}

function arrive(day: ShiftRecorder, order: Order, edit: StopEdit = {}): void {
  day.after(43, arriveAtStop());
  const {workday} = day.sheet;
  day.after(
    1,
    editStop(workday.id, openStopOf(day.sheet)?.id ?? '', {
      place: {orderId: order.id},
      odometer: workday.startOdometer + order.sequence * LEG_KM,
      consignmentNo: order.reference.replace(/\D/g, ''),
      pallets: order.type === 'pickup' ? 27 : 6 + order.sequence,
      ...edit,
    }),
  );
  day.after(3, startActivity(order.type === 'pickup' ? 'load' : 'unload'));
}

function visit(day: ShiftRecorder, order: Order, edit?: StopEdit): void {
  arrive(day, order, edit);
  if (offersTankCleaning(openStopOf(day.sheet), day.view))
    day.after(20, startActivity('tank_cleaning'));
  day.after(26, departFromStop());
}

function finish(day: ShiftRecorder, orders: readonly Order[]): void {
  const {id, startOdometer} = day.sheet.workday;
  const endOdometer = startOdometer + SHIFT_KM;
  day.after(12, startActivity('traffic'));
  day.after(18, endActivity('traffic'));
  for (const [index, order] of orders.entries()) {
    visit(day, order);
    if (index > 0) continue;
    day.after(9, startActivity('break'));
    day.after(45, endActivity('break'));
  }
  day.after(
    32,
    logActivity('refuel', {litres: 212.5, odometer: endOdometer - 11}),
  );
  day.after(
    14,
    submitDay(id, {
      endOdometer,
      gpsUntil: () => ({gpsKm: SHIFT_KM - 2.6, gpsCoverage: 'full'}),
    }),
  );
}

/** A sheet with its orders, as the driver's taps would have made it. */
export function shiftWrites(
  shift: Shift,
  directory: readonly Write[],
): Write[] {
  const {driver, round, startedAt, startOdometer, upTo} = shift;
  const day = new ShiftRecorder(driver, startedAt, directory);
  const orders = ordersFor(
    driver,
    localDateOf(startedAt),
    day.view.list('places'),
    round,
  );
  const [first, second] = orders as [Order, Order];
  day.write(orders.map(order => insert('orders', order)));
  const truck = day.view.list('vehicles')[round] as Vehicle;
  // Only this shift sees the truck as it stood then.
  applyWrites(
    day.view,
    update('vehicles', truck, {lastOdometer: startOdometer}),
  );
  day.after(
    0,
    startDay({
      vehicleId: truck.id,
      trailerId: day.view.list('trailers')[round]?.id ?? null,
      startOdometer,
    }),
  );
  visit(day, first, shift.forgetful ? {consignmentNo: null} : {});
  if (upTo === 'unloading') arrive(day, second, {pallets: null});
  else if (upTo === 'submit') finish(day, orders.slice(1));
  else if (upTo === 'driving') visit(day, second);
  else day.after(65, startActivity(upTo));

  const {workday, stops} = day.sheet;
  day.write(update('workdays', workday, shift.review ?? {}));
  day.write(
    orders.flatMap(order =>
      update('orders', order, {status: orderStatusFrom(order, stops)}),
    ),
  );
  return mergeWrites(day.writes);
}
