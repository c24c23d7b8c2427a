import {editStop} from '@/domain/day/stopCommands';
import {
  arriveAtStop,
  departFromStop,
  locateStop,
} from '@/domain/day/tapCommands';
import {DEPOT, startedDay} from './support/dayDriver';

const metresNorth = metres => ({
  lat: DEPOT.lat + metres / 111_250,
  lng: DEPOT.lng,
});

test('Arrive at a planned, known place fills in place, customer, order and type', () => {
  const day = startedDay();
  day.addPlace('yard', {customerId: 'dairy'});
  day.addOrder('first', {customerId: 'dairy', type: 'pickup'});
  day.addOrder('second', {customerId: 'dairy'});
  const stopId = day.do('07:00', arriveAtStop({position: metresNorth(140)}));
  expect(day.stop(stopId)).toMatchObject({
    placeId: 'yard',
    customerId: 'dairy',
    orderId: 'first',
    type: 'pickup',
  });
  expect(day.live.stopName).toBe('Polder Dairy');
  day.do('07:30', departFromStop());
  expect(
    day.stop(day.do('09:00', arriveAtStop({position: DEPOT}))).orderId,
  ).toBe('second');
});

test('beyond 150 m the stop stays unnamed', () => {
  const day = startedDay();
  day.addPlace('yard');
  expect(
    day.stop(day.do('07:00', arriveAtStop({position: metresNorth(160)})))
      .placeId,
  ).toBeNull();
  expect(day.live.missing).toEqual({place: 1, odometer: 1});
});

test("of two places in range, the next order's customer wins, then the nearest; one tap changes it", () => {
  const day = startedDay();
  day.addPlace('far', {customerId: 'dairy', ...metresNorth(100)});
  day.addPlace('near', {customerId: 'mill'});
  expect(
    day.stop(day.do('07:00', arriveAtStop({position: DEPOT}))).placeId,
  ).toBe('near');
  day.do('07:00', day.undo);

  day.addOrder('order', {customerId: 'dairy'});
  const stopId = day.do('07:01', arriveAtStop({position: DEPOT}));
  expect(day.stop(stopId).placeId).toBe('far');
  day.do('07:01', editStop(day.id, stopId, {place: {placeId: 'near'}}));
  expect(day.stop(stopId)).toMatchObject({
    placeId: 'near',
    customerId: 'mill',
    orderId: null,
    type: 'other',
  });
});

test("accepting the order's customer makes a place once, which the next visit recognises", () => {
  const day = startedDay();
  day.addOrder('first', {customerId: 'dairy'});
  day.addOrder('second', {customerId: 'dairy', address: ' quay  1'});
  day.visit('07:00', '07:30', {place: {orderId: 'first'}, position: DEPOT});
  day.visit('08:00', '08:30', {place: {orderId: 'second'}});
  expect(day.view.list('places')).toMatchObject([
    {label: 'Polder Dairy', address: 'Quay 1', ...DEPOT},
  ]);
  expect(
    day.stop(day.do('09:00', arriveAtStop({position: DEPOT}))),
  ).toMatchObject({customerId: 'dairy', orderId: null});
});

test('a typed name reuses the place or customer of that name, but not a place elsewhere', () => {
  const day = startedDay();
  const first = day.visit('07:00', '07:30', {
    place: {label: ' moulin dore '},
    position: DEPOT,
  });
  const second = day.visit('08:00', '08:30', {place: {label: 'Moulin Doré'}});
  const third = day.visit('09:00', '09:30', {
    place: {label: 'Moulin Doré'},
    position: metresNorth(9000),
  });
  expect(day.stop(first).customerId).toBe('mill');
  expect(day.stop(second).placeId).toBe(day.stop(first).placeId);
  expect(day.stop(third).placeId).not.toBe(day.stop(first).placeId);
});

test.each([
  ['  ', {cause: 'nameMissing'}],
  ['x'.repeat(101), {cause: 'tooLong', limit: 100}],
])('a blank or overlong name is refused (%#)', (label, refusal) => {
  const day = startedDay();
  const stopId = day.do('07:00', arriveAtStop());
  expect(
    day.attempt('07:00', editStop(day.id, stopId, {place: {label}})),
  ).toMatchObject(refusal);
});

test("a place named without location gains coordinates at its creator's next located visit only", () => {
  const day = startedDay();
  day.addPlace('theirs', {lat: null, lng: null, createdBy: 'colleague'});
  const {placeId} = day.stop(
    day.visit('07:00', '07:30', {place: {label: 'Gate 4'}}),
  );
  expect(day.view.get('places', placeId).lat).toBeNull();
  day.visit('08:00', '08:30', {place: {placeId}, position: DEPOT});
  day.visit('09:00', '09:30', {place: {placeId: 'theirs'}, position: DEPOT});
  expect(day.view.get('places', placeId)).toMatchObject(DEPOT);
  expect(day.view.get('places', 'theirs').lat).toBeNull();
});

describe('a position that comes after the tap', () => {
  function arrivedUnlocated() {
    const day = startedDay();
    day.addPlace('yard');
    return {day, stopId: day.do('07:00', arriveAtStop())};
  }

  test('fills in the place', () => {
    const {day, stopId} = arrivedUnlocated();
    day.do('07:00', locateStop(stopId, DEPOT));
    expect(day.stop(stopId).placeId).toBe('yard');
  });

  test('locates the place that the driver named meanwhile', () => {
    const {day, stopId} = arrivedUnlocated();
    const placeId = day.do(
      '07:00',
      editStop(day.id, stopId, {place: {label: 'Gate 4'}}),
    );
    day.do('07:00', locateStop(stopId, DEPOT));
    expect(day.stop(stopId).placeId).toBe(placeId);
    expect(day.view.get('places', placeId)).toMatchObject(DEPOT);
  });

  test('does nothing after Undo', () => {
    const {day, stopId} = arrivedUnlocated();
    day.do('07:00', day.undo);
    expect(day.attempt('07:00', locateStop(stopId, DEPOT)).change).toBeNull();
  });
});
