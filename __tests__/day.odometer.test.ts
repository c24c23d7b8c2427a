import {
  addActivity,
  deleteActivity,
  logActivity,
} from '@/domain/day/activityCommands';
import {editDay, startDay, submitDay} from '@/domain/day/dayCommands';
import {neighboursOf, odometerDoubt} from '@/domain/day/odometer';
import {lastReadingsOf, odometerKmOf, rigOf} from '@/domain/day/readings';
import {editStop} from '@/domain/day/stopCommands';
import {readNumber} from '@/domain/input/numbers';
import {at, DayDriver, startedDay} from './support/dayDriver';

const swapToB = {odometer: 120630, newVehicleId: 'B', newOdometer: 88000};

describe('a truck swap', () => {
  test('sums the kilometres per truck', () => {
    const day = startedDay();
    day.do('10:00', logActivity('truck_swap', swapToB));
    day.do('14:00', submitDay(day.id, {endOdometer: 88140}));
    expect(odometerKmOf(day.sheet)).toBe(320);
    expect(rigOf(day.sheet).vehicleId).toBe('B');
    expect(lastReadingsOf(day.sheet)).toMatchObject([
      {vehicleId: 'A', km: 120630, at: at('10:00')},
      {vehicleId: 'B', km: 88140, at: at('14:00')},
    ]);
  });

  test("and back leaves out a colleague's kilometres in between", () => {
    const day = startedDay();
    day.do('10:00', logActivity('truck_swap', swapToB));
    const back = newOdometer =>
      day.attempt(
        '12:00',
        logActivity('truck_swap', {
          odometer: 88100,
          newVehicleId: 'A',
          newOdometer,
        }),
      );
    expect(back(120600)).toMatchObject({
      cause: 'belowPrevious',
      reading: {source: 'oldTruck', km: 120630},
    });
    back(120700);
    day.do('14:00', submitDay(day.id, {endOdometer: 120720}));
    expect(odometerKmOf(day.sheet)).toBe(300);
  });

  test.each([
    [{odometer: null}, {cause: 'odometerMissing', field: 'odometer'}],
    [{odometer: 120440}, {cause: 'belowPrevious', field: 'odometer'}],
    [
      {newOdometer: 87000},
      {
        cause: 'belowPrevious',
        field: 'newOdometer',
        reading: {source: 'vehicle'},
      },
    ],
    [{newOdometer: 87000, disputedOdometer: 88000}, {type: 'accepted'}],
    [{newVehicleId: 'A'}, {cause: 'sameVehicle'}],
    [{newVehicleId: null}, {cause: 'vehicleMissing'}],
  ])('with %j gives %j', (fields, outcome) => {
    expect(
      startedDay().attempt(
        '10:00',
        logActivity('truck_swap', {...swapToB, ...fields}),
      ),
    ).toMatchObject(outcome);
  });

  test('added afterwards hands the later readings to the new truck', () => {
    const day = startedDay('06:00', {vehicleId: 'B', startOdometer: 88000});
    day.visit('11:00', '11:30', {odometer: 120500});
    const swap = newOdometer =>
      day.attempt(
        '12:00',
        addActivity(day.id, {
          kind: 'truck_swap',
          startedAt: at('10:00'),
          odometer: 88100,
          newVehicleId: 'A',
          newOdometer,
        }),
      );
    expect(swap(120510)).toMatchObject({
      cause: 'aboveNext',
      reading: {km: 120500},
    });
    swap(120450);
    expect(odometerKmOf(day.sheet)).toBe(150);
  });

  test('cannot be deleted while a later reading depends on it', () => {
    const day = startedDay();
    const swap = day.do('10:00', logActivity('truck_swap', swapToB));
    day.visit('11:00', '11:30', {odometer: 88050});
    expect(day.attempt('12:00', deleteActivity(day.id, swap))).toMatchObject({
      cause: 'readingOutOfOrder',
      reading: {km: 88050},
    });
  });
});

test.each([
  [120550, {type: 'accepted'}],
  [
    120490,
    {
      cause: 'belowPrevious',
      field: 'odometer',
      reading: {km: 120500, at: at('07:00')},
    },
  ],
  [
    120610,
    {
      cause: 'aboveNext',
      field: 'odometer',
      reading: {km: 120600, at: at('09:00')},
    },
  ],
])('%d filled in between 120500 and 120600', (odometer, outcome) => {
  const day = startedDay();
  day.visit('07:00', '07:10', {odometer: 120500});
  const blank = day.visit('08:00', '08:10');
  day.visit('09:00', '09:10', {odometer: 120600});
  expect(
    day.attempt('10:00', editStop(day.id, blank, {odometer})),
  ).toMatchObject(outcome);
});

test('a typo that was confirmed can be corrected, and the totals follow', () => {
  const day = startedDay();
  const stopId = day.visit('07:00', '07:10', {odometer: 1205000});
  day.do('07:20', editStop(day.id, stopId, {odometer: 120500}));
  day.visit('08:00', '08:10', {odometer: 120560});
  expect(odometerKmOf(day.sheet)).toBe(110);
});

test('neither the start, the end nor a moved stop can make the odometer run backwards', () => {
  const day = startedDay();
  const first = day.visit('07:00', '07:10', {odometer: 120500});
  day.visit('08:00', '08:10', {odometer: 120560});
  expect(
    day.attempt('10:00', editDay(day.id, {startOdometer: 120501})).cause,
  ).toBe('aboveNext');
  expect(
    day.attempt('10:00', submitDay(day.id, {endOdometer: 120559})).cause,
  ).toBe('belowPrevious');
  expect(
    day.attempt(
      '10:00',
      editStop(day.id, first, {
        arrivedAt: at('09:00'),
        departedAt: at('09:10'),
      }),
    ).cause,
  ).toBe('readingOutOfOrder');
});

describe("the truck's last reading", () => {
  const start = {vehicleId: 'A', trailerId: null, startOdometer: 120300};

  test('refuses a lower start until the driver reports it as wrong', () => {
    const day = new DayDriver();
    expect(day.attempt('06:00', startDay(start))).toMatchObject({
      cause: 'belowPrevious',
      reading: {source: 'vehicle', km: 120400},
    });
    day.start('06:00', {...start, disputedOdometer: 120400});
    expect(day.sheet.workday.disputedOdometer).toBe(120400);
    day.visit('07:00', '07:10', {odometer: 120350});
    expect(odometerKmOf(day.sheet)).toBe(50);
  });

  test('includes a shift whose Submit is still queued', () => {
    const day = startedDay();
    day.do('14:00', submitDay(day.id, {endOdometer: 120600}));
    expect(
      day.attempt('20:00', startDay({...start, startOdometer: 120500})).reading
        .km,
    ).toBe(120600);
  });

  test('does not hold against the returned sheet that set it', () => {
    const day = startedDay();
    day.do('14:00', submitDay(day.id, {endOdometer: 120600}));
    day.add('workdays', {
      ...day.sheet.workday,
      status: 'returned',
      updatedAt: at('14:01'),
    });
    day.add('vehicles', {
      id: 'A',
      lastOdometer: 120600,
      lastOdometerAt: at('14:00'),
    });
    expect(
      day.attempt('16:00', editDay(day.id, {startOdometer: 120440})).type,
    ).toBe('accepted');
  });
});

describe('asking to confirm', () => {
  function doubtAfterAnHour(legKm, gpsKm) {
    const day = startedDay('06:00');
    return odometerDoubt(
      120450 + legKm,
      neighboursOf({source: 'stop'}, day.sheet, day.view, at('07:00')),
      gpsKm,
    )?.cause;
  }

  test.each([
    [3, 2.4, undefined],
    [12, 10, 'differsFromGps'],
    [300, 279, 'differsFromGps'],
    [105, 100, undefined],
    [80, 100, 'differsFromGps'],
    [130, null, undefined],
    [135, null, 'tooFast'],
  ])('odometer %d km against GPS %s gives %s', (legKm, gpsKm, cause) => {
    expect(doubtAfterAnHour(legKm, gpsKm)).toBe(cause);
  });

  test.each([
    [122400, undefined],
    [122401, 'farAboveLast'],
  ])('a start at %d gives %s', (km, cause) => {
    const neighbours = neighboursOf(
      {source: 'start', vehicleId: 'A'},
      undefined,
      new DayDriver().view,
      at('06:00'),
    );
    expect(odometerDoubt(km, neighbours, null)?.cause).toBe(cause);
  });
});

test.each([
  ['litres', '412,5', {value: 412.5}],
  ['litres', '412.5', {value: 412.5}],
  ['litres', ' 1 200 ', {value: 1200}],
  ['litres', '', {value: null}],
  ['litres', '4,1,2', {cause: 'notANumber'}],
  ['litres', '4 5', {cause: 'notANumber'}],
  ['litres', ',', {cause: 'notANumber'}],
  ['litres', '1e3', {cause: 'notANumber'}],
  ['litres', '-5', {cause: 'negative'}],
  ['litres', '0', {cause: 'zero'}],
  ['litres', '1.200', {cause: 'tooManyDecimals', limit: 2}],
  ['litres', '2001', {cause: 'tooLarge', limit: 2000}],
  ['count', '0', {value: 0}],
  ['count', '2,5', {cause: 'notWhole'}],
])('%s typed as "%s" gives %j', (quantity, text, result) => {
  expect(readNumber(quantity, text)).toMatchObject(result);
});
