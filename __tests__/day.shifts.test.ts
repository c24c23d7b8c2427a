import {editDay, startDay, submitDay} from '@/domain/day/dayCommands';
import {openDayOf} from '@/domain/day/sheet';
import {addStop} from '@/domain/day/stopCommands';
import {
  arriveAtStop,
  departFromStop,
  startActivity,
} from '@/domain/day/tapCommands';
import {dayEndFromTime, dayStartFromTime} from '@/domain/day/timeOfDay';
import {dayAgeOf} from '@/domain/day/timer';
import {at, MONDAY, startedDay, TUESDAY} from './support/dayDriver';

const nextStart = {vehicleId: 'A', trailerId: null, startOdometer: 120600};

function reviewedDay(status) {
  const day = startedDay();
  day.do(
    '14:00',
    submitDay(day.id, {
      endOdometer: 120600,
      gpsUntil: () => ({gpsKm: 148, gpsCoverage: 'full'}),
    }),
  );
  day.add('workdays', {...day.sheet.workday, status});
  return day;
}

test('only an open stop or a missing end odometer blocks Submit, which ends what runs', () => {
  const day = startedDay();
  day.do('07:00', arriveAtStop());
  expect(
    day.attempt('07:10', submitDay(day.id, {endOdometer: 120500})).cause,
  ).toBe('stopOpen');
  day.do('07:30', departFromStop());
  const wash = day.do('13:40', startActivity('wash'));
  expect(
    day.attempt('14:00', submitDay(day.id, {endOdometer: null})).cause,
  ).toBe('endOdometerMissing');
  day.do('14:00', submitDay(day.id, {endOdometer: 120600}));
  expect(day.sheet.workday).toMatchObject({
    status: 'submitted',
    closedAt: at('14:00'),
    amended: [],
  });
  expect(day.activity(wash).endedAt).toBe(at('14:00'));
  expect(day.live).toMatchObject({state: 'closed', missing: {place: 1}});
});

test('a second shift starts once the first is submitted, and takes over the lock', () => {
  const day = startedDay();
  expect(day.attempt('13:00', startDay(nextStart)).cause).toBe(
    'dayAlreadyOpen',
  );
  day.do('14:00', submitDay(day.id, {endOdometer: 120600}));
  day.start('20:00', nextStart);
  expect(day.view.list('dayLocks')).toMatchObject([
    {id: `driver_${MONDAY}`, workdayId: day.id},
  ]);
  expect(
    day.attempt('21:00', editDay(day.id, {startedAt: at('13:00')})),
  ).toMatchObject({cause: 'overlap', other: {kind: 'shift'}});
});

test.each([
  ['06:00', at('20:59'), 'usual'],
  ['06:00', at('21:00'), 'long'],
  ['22:00', at('08:00', TUESDAY), 'usual'],
  ['06:00', at('05:30', TUESDAY), 'forgotten'],
])('a day begun at %s is, at %d, %s', (start, now, age) => {
  expect(dayAgeOf(startedDay(start).sheet.workday, now)).toBe(age);
});

test('a forgotten day is closed first, with the time at which it really ended', () => {
  const day = startedDay();
  day.visit('15:00', '16:00');
  const pause = day.do('16:30', startActivity('break'));
  const now = at('18:00', '2027-03-04');
  const closeAt = time =>
    day.attempt(
      now,
      submitDay(day.id, {
        endOdometer: 120600,
        closedAt: dayEndFromTime(time, day.sheet, now),
      }),
    );
  expect(day.attempt(now, startDay(nextStart)).cause).toBe('dayAlreadyOpen');
  expect(closeAt('16:15')).toMatchObject({
    cause: 'leavesRecordOut',
    other: {kind: 'break'},
  });
  closeAt('17:00');
  expect(day.sheet.workday).toMatchObject({
    closedAt: at('17:00'),
    amended: ['closedAt'],
  });
  expect(day.activity(pause).endedAt).toBe(at('17:00'));
  expect(day.attempt(now, startDay(nextStart)).type).toBe('accepted');
});

test("a returned sheet is fixed beside today's and keeps its end time and GPS distance", () => {
  const day = reviewedDay('returned');
  const returnedId = day.id;
  const now = at('09:00', TUESDAY);
  day.start(at('06:00', TUESDAY), nextStart);
  expect(
    day.attempt(now, addStop(returnedId, {arrivedAt: at('08:00')})).cause,
  ).toBe('endMissing');
  expect(
    day.attempt(
      now,
      addStop(returnedId, {arrivedAt: at('13:00'), departedAt: at('14:30')}),
    ).cause,
  ).toBe('afterDayEnd');
  day.do(
    now,
    addStop(returnedId, {arrivedAt: at('08:00'), departedAt: at('08:30')}),
  );
  expect(day.attempt(now, startActivity('break')).change.workdayId).toBe(
    day.id,
  );
  const {change} = day.attempt(
    now,
    submitDay(returnedId, {
      endOdometer: null,
      gpsUntil: () => ({gpsKm: 0, gpsCoverage: 'none'}),
    }),
  );
  expect(change.writes.map(({payload}) => payload)).toEqual([
    {status: 'submitted'},
  ]);
});

test.each(['submitted', 'approved'])('a %s sheet is read-only', status => {
  const day = reviewedDay(status);
  expect(day.attempt('15:00', editDay(day.id, {trailerId: 'tank'})).cause).toBe(
    'sheetLocked',
  );
});

test("the day's start can be corrected, but not past its first record", () => {
  const day = startedDay('06:20');
  day.visit('07:00', '07:30');
  const startAt = time =>
    day.attempt(
      '08:00',
      editDay(day.id, {startedAt: dayStartFromTime(time, day.sheet)}),
    );
  expect(startAt('06:20').change).toBeNull();
  expect(startAt('07:10')).toMatchObject({
    cause: 'leavesRecordOut',
    other: {kind: 'stop'},
  });
  startAt('05:45');
  expect(day.sheet.workday).toMatchObject({
    startedAt: at('05:45'),
    amended: ['startedAt'],
  });
  expect(day.timerMinutes('08:00')).toBe(105);
});

test('of two days started offline on one date, Home follows the one that the office has', () => {
  const day = startedDay('06:00');
  day.add('workdays', {
    ...day.sheet.workday,
    id: 'winner',
    startedAt: at('06:30'),
    updatedAt: at('06:31'),
  });
  expect(openDayOf(day.view.list('workdays'), 'driver').id).toBe('winner');
});

test('a start corrected to before midnight moves the sheet and its lock to that date', () => {
  const day = startedDay(at('00:10', TUESDAY));
  day.do(
    at('00:15', TUESDAY),
    editDay(day.id, {startedAt: dayStartFromTime('23:50', day.sheet)}),
  );
  expect(day.sheet.workday).toMatchObject({
    date: MONDAY,
    startedAt: at('23:50'),
  });
  expect(day.view.get('dayLocks', `driver_${MONDAY}`).workdayId).toBe(day.id);
});
