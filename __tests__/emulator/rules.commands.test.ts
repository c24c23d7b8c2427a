import {randomUUID} from 'node:crypto';
import {range} from 'es-toolkit';
import fc from 'fast-check';
import {commitWrites} from '../../functions/src/lib/admin';
import {nextBatch, writesOf} from '@/domain/changes/batch';
import {applyWrites, insert, update} from '@/domain/changes/writes';
import {markRead, sendMessage} from '@/domain/chat/commands';
import {directIdOf, groupIdOf} from '@/domain/chat/conversationId';
import {MAX_MESSAGE_LENGTH} from '@/domain/chat/records';
import * as activities from '@/domain/day/activityCommands';
import {MINUTE} from '@/domain/day/dates';
import {editDay, startDay, submitDay} from '@/domain/day/dayCommands';
import {dayLimits} from '@/domain/day/records';
import {sheetOf} from '@/domain/day/sheet';
import * as stops from '@/domain/day/stopCommands';
import * as taps from '@/domain/day/tapCommands';
import {undoOf} from '@/domain/day/undo';
import {Shelves} from '@/domain/records/shelves';
import {storeGpsTotals, storeStretch} from '@/domain/track/commands';
import {createTestCompany, createTestUser} from '../support/emulatorCompany';
import {aCursor, anOrder, START} from '../support/emulatorRecords';
import {rulesFor} from '../support/emulatorRules';

// Whatever the app's commands accept, the rules must accept too, at the first try.

const JUST_PAST_MIDNIGHT = Date.parse('2026-03-02T00:10+01:00');
const FIRST_KM = 120450;
const position = {lat: -90, lng: 180};
const longest = limit => '🚚é'.padEnd(limit, 'ß');

let company;

beforeAll(async () => {
  company = await createTestCompany();
});

class Phone {
  view = new Shelves();
  stored = new Shelves();
  queue = [];
  batches = 0;
  now = JUST_PAST_MIDNIGHT;

  constructor(driver) {
    const {truck1, truck2, trailer1, tankCustomer} = company;
    this.driver = driver;
    this.rules = rulesFor(driver);
    this.order = anOrder(driver, {
      customerId: tankCustomer.id,
      address: longest(300),
    });
    this.receive([
      ...[truck1, truck2].map(truck => insert('vehicles', truck)),
      insert('customers', {...tankCustomer, name: longest(dayLimits.label)}),
      insert('orders', this.order),
    ]);
    this.id = this.run(
      startDay({
        vehicleId: truck1.id,
        trailerId: trailer1.id,
        startOdometer: FIRST_KM,
        disputedOdometer: truck1.lastOdometer,
      }),
    ).workdayId;
  }

  receive(writes) {
    for (const shelves of [this.view, this.stored])
      applyWrites(shelves, writes);
  }

  run(command) {
    const {view, now, driver} = this;
    const {change} = command({
      view,
      now,
      newId: randomUUID,
      userId: driver.id,
      companyId: company.id,
    });
    if (!change) return null;
    this.undo = undoOf(view, change);
    applyWrites(view, change.writes);
    this.queue.push(change);
    return change;
  }

  async send(limit) {
    for (const line of ['main', 'background'])
      for (let batch; (batch = nextBatch(this.queue, line, limit)).length;) {
        const writes = writesOf(batch, this, this.now);
        const cursor = aCursor(this.driver, this.batches, ++this.batches);
        const verdict = await this.rules.commit([
          insert('cursors', cursor),
          ...writes,
        ]);
        if (verdict !== 'allowed') throw new Error(JSON.stringify(writes));
        applyWrites(this.stored, writes);
        this.queue = this.queue.filter(change => !batch.includes(change));
      }
  }
}

const fullStop = odometer => ({
  odometer,
  pallets: dayLimits.count,
  rollContainers: 0,
  consignmentNo: longest(dayLimits.consignmentNo),
  notes: longest(dayLimits.notes),
});

const moves = {
  arrive: ({from}) => taps.arriveAtStop({at: from}),
  locate: ({stopId}) => taps.locateStop(stopId, position),
  depart: ({from}) => taps.departFromStop(from),
  begin: ({kind}) => taps.startActivity(kind),
  end: ({kind}) => taps.endActivity(kind),
  refuel: ({km}) =>
    activities.logActivity('refuel', {litres: 412.5, odometer: km}),
  swapTrailer: ({pick}) =>
    activities.logActivity('trailer_swap', {
      newTrailerId: pick % 2 ? company.trailer2.id : null,
    }),
  swapTruck: ({km}) =>
    activities.logActivity('truck_swap', {
      newVehicleId: company.truck2.id,
      odometer: km,
      newOdometer: 0,
      disputedOdometer: company.truck2.lastOdometer,
    }),
  addStop: ({id, from, to, orderId}) =>
    stops.addStop(id, {arrivedAt: from, departedAt: to, place: {orderId}}),
  takeOrder: ({id, stopId, km, orderId}) =>
    stops.editStop(id, stopId, {...fullStop(km), place: {orderId}, position}),
  nameStop: ({id, stopId}) =>
    stops.editStop(id, stopId, {place: {label: longest(dayLimits.label)}}),
  moveStop: ({id, stopId, from, to}) =>
    stops.editStop(id, stopId, {arrivedAt: from, departedAt: to}),
  deleteStop: ({id, stopId}) => stops.deleteStop(id, stopId),
  addActivity: ({id, period}) => activities.addActivity(id, period),
  editActivity: ({id, activityId, period}) =>
    activities.editActivity(id, activityId, period),
  deleteActivity: ({id, activityId}) =>
    activities.deleteActivity(id, activityId),
  moveStart: ({id, pick}) =>
    editDay(id, {
      startedAt: JUST_PAST_MIDNIGHT - pick * MINUTE,
      trailerId: null,
    }),
  moveEnd: ({id, from}) => editDay(id, {closedAt: from}),
  gpsTotal: ({id, pick}) =>
    storeGpsTotals(id, {gpsKm: pick / 7, gpsCoverage: 'partial'}),
  points: ({id, pick}) =>
    storeStretch(id, {
      fromAt: JUST_PAST_MIDNIGHT - MINUTE,
      toAt: JUST_PAST_MIDNIGHT,
      points: range(pick).map(() => ({
        ...position,
        at: JUST_PAST_MIDNIGHT,
        accuracyM: 5,
        metres: 0,
      })),
    }),
  message: ({thread}) =>
    sendMessage(thread, ` ${longest(MAX_MESSAGE_LENGTH)}\n`),
  markRead: ({thread, pick}) => markRead(thread, START + pick / 1000),
};

const aStep = fc.record({
  move: fc.constantFrom(...Object.keys(moves)),
  kind: fc.constantFrom('break', 'traffic', 'tank_cleaning'),
  // Below zero, the clock is set back.
  minutes: fc.integer({min: -10, max: 40}),
  pick: fc.nat(20),
});

test('random days are accepted from the first tap to the second Submit', async () => {
  const effective = new Set();

  function play(phone, {move, kind, minutes, pick}) {
    const {id, view, order, driver} = phone;
    const sheet = sheetOf(view, id);
    phone.now += minutes * MINUTE;
    const from = phone.now - pick * MINUTE;
    const to = pick % 4 ? from + MINUTE : null;
    const change = phone.run(
      moves[move]({
        id,
        kind,
        pick,
        from,
        to,
        period: {kind, startedAt: from, endedAt: to},
        km: FIRST_KM + pick,
        stopId: sheet.stops.at(-1 - (pick % 2))?.id ?? '',
        activityId: sheet.activities.at(-1 - (pick % 2))?.id ?? '',
        orderId: order.id,
        thread: groupIdOf(driver.id),
      }),
    );
    if (!change) return;
    effective.add(move);
    const isTap = ['arrive', 'depart', 'begin', 'end'].includes(move);
    if (isTap && pick % 3 === 0 && phone.run(phone.undo)) effective.add('undo');
  }

  const steps = length =>
    fc.array(aStep, {minLength: length, maxLength: length});
  await fc.assert(
    fc.asyncProperty(
      steps(60),
      steps(15),
      fc.constantFrom(1, 4, 100),
      async (day, fixes, limit) => {
        const phone = new Phone(await createTestUser(company.id));
        for (const round of [day, fixes]) {
          round.forEach(step => play(phone, step));
          phone.run(taps.departFromStop());
          expect(
            phone.run(submitDay(phone.id, {endOdometer: dayLimits.odometer})),
          ).not.toBeNull();
          await phone.send(limit);

          const review = update(
            'workdays',
            phone.view.get('workdays', phone.id),
            {
              status: 'returned',
              reviewComment: 'Check it',
              reviewedBy: company.admin.id,
              revision: 1,
            },
          );
          await commitWrites(review);
          phone.receive(review);
        }
      },
    ),
    {seed: 20260302, numRuns: 12, endOnFailure: true},
  );
  expect(effective).toEqual(new Set([...Object.keys(moves), 'undo']));
}, 300_000);

test('a day moved over midnight and messages to twenty colleagues stay within the look-up limit', async () => {
  const [driver, ...colleagues] = await Promise.all(
    range(21).map(() => createTestUser(company.id)),
  );
  const phone = new Phone(driver);
  phone.run(editDay(phone.id, {startedAt: JUST_PAST_MIDNIGHT - 20 * MINUTE}));
  phone.run(taps.arriveAtStop());
  for (const {id} of colleagues)
    phone.run(sendMessage(directIdOf(driver.id, id), 'Hello'));
  expect(phone.queue).toHaveLength(23);
  await phone.send(100);
  expect(phone.batches).toBe(2);
});
