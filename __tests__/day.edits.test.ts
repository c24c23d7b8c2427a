import {
  addActivity,
  deleteActivity,
  editActivity,
  logActivity,
} from '@/domain/day/activityCommands';
import {MINUTE} from '@/domain/day/dates';
import {rigOf} from '@/domain/day/readings';
import {spanOfStop} from '@/domain/day/spans';
import {addStop, deleteStop, editStop} from '@/domain/day/stopCommands';
import {arriveAtStop, startActivity} from '@/domain/day/tapCommands';
import {timelineOf} from '@/domain/day/timeline';
import {spanFromTimes} from '@/domain/day/timeOfDay';
import {at, startedDay, TUESDAY} from './support/dayDriver';

/** Saves Edit Stop with the clock times that its two fields show. */
function saveTimes(day, stopId, now, [start, end], fields) {
  const span = spanFromTimes(
    {start, end},
    day.sheet,
    at(now),
    spanOfStop(day.stop(stopId), day.view),
  );
  return day.attempt(
    now,
    editStop(day.id, stopId, {
      arrivedAt: span.start,
      departedAt: span.end,
      ...fields,
    }),
  );
}

describe('clock times', () => {
  test('a departure edited to after midnight falls on the next date', () => {
    const day = startedDay('22:00');
    const stopId = day.visit('23:50', '23:55');
    const now = at('01:00', TUESDAY);
    saveTimes(day, stopId, now, ['23:50', '00:20']);
    expect(day.stop(stopId)).toMatchObject({
      departedAt: at('00:20', TUESDAY),
      amended: ['departedAt'],
    });
    expect(timelineOf(day.sheet, day.view, now)[0].durationMs).toBe(
      30 * MINUTE,
    );
  });

  describe('in the night when summer time ends', () => {
    const utc = time => Date.parse(`2027-10-31T${time}Z`);

    test('editing only the pallets leaves both instants alone', () => {
      const day = startedDay(utc('00:00'));
      const stopId = day.visit(utc('00:40'), utc('01:10'));
      const {change} = saveTimes(
        day,
        stopId,
        utc('03:00'),
        ['02:40', '02:10'],
        {pallets: 4},
      );
      expect(change.writes.map(({payload}) => payload)).toEqual([{pallets: 4}]);
      expect(timelineOf(day.sheet, day.view, utc('03:00'))[0].durationMs).toBe(
        30 * MINUTE,
      );
    });

    test('an edited time stays in its own half of the repeated hour', () => {
      const day = startedDay(utc('00:00'));
      const stopId = day.visit(utc('00:05'), utc('01:10'));
      saveTimes(day, stopId, utc('03:00'), ['02:08', '02:15']);
      expect(day.stop(stopId)).toMatchObject({
        arrivedAt: utc('00:08'),
        departedAt: utc('01:15'),
      });
    });
  });

  test('a stop left open over a weekend gets its departure on the day itself', () => {
    const day = startedDay();
    const thursday = at('07:00', '2027-03-04');
    const stopId = day.visit('16:00', thursday);
    saveTimes(day, stopId, thursday, ['16:00', '17:00']);
    expect(day.stop(stopId).departedAt).toBe(at('17:00'));
  });

  test('a typed time never conflicts with a tapped one that reads the same', () => {
    const day = startedDay('06:00:30');
    day.visit('07:00', '07:30:40');
    const second = day.visit('08:00', '08:30');
    expect(saveTimes(day, second, '09:00', ['07:30', '07:30']).type).toBe(
      'accepted',
    );
    expect(day.stop(second)).toMatchObject({
      arrivedAt: at('07:30:40'),
      departedAt: at('07:30:40'),
    });
    expect(
      day.attempt(
        '09:00',
        addStop(day.id, {arrivedAt: at('06:00'), departedAt: at('06:10')}),
      ).type,
    ).toBe('accepted');
  });
});

describe('refusals name the other record', () => {
  test('a break edited to overlap a jam', () => {
    const day = startedDay();
    const pause = day.spend('break', '10:00', '10:30');
    day.spend('traffic', '10:40', '11:00');
    expect(
      day.attempt('12:00', editActivity(day.id, pause, {endedAt: at('10:45')})),
    ).toMatchObject({
      cause: 'overlap',
      field: 'endedAt',
      other: {kind: 'traffic', start: at('10:40'), end: at('11:00')},
    });
  });

  test.each([
    [
      ['07:20', '08:30'],
      {cause: 'overlap', field: 'arrivedAt', other: {name: 'Gate 4'}},
    ],
    [
      ['08:00', '07:45'],
      {cause: 'endBeforeStart', field: 'departedAt', at: at('08:00')},
    ],
    [['05:00', '05:30'], {cause: 'beforeDayStart', at: at('06:00')}],
    [['08:00', '12:05'], {cause: 'inFuture'}],
  ])('a stop edited to %j', (times, refusal) => {
    const day = startedDay();
    day.visit('07:00', '07:30', {place: {label: 'Gate 4'}});
    expect(
      saveTimes(day, day.visit('08:00', '08:30'), '12:00', times),
    ).toMatchObject(refusal);
  });

  test('a second open stop', () => {
    const day = startedDay();
    const id = day.do('08:00', arriveAtStop());
    expect(
      day.attempt('09:00', addStop(day.id, {arrivedAt: at('07:00')})),
    ).toMatchObject({cause: 'overlap', other: {id}});
  });

  test("a stop's activity outside the stop", () => {
    const day = startedDay();
    const stopId = day.visit('07:00', '07:30');
    const load = {
      kind: 'load',
      stopId,
      startedAt: at('08:00'),
      endedAt: at('08:10'),
    };
    expect(day.attempt('09:00', addActivity(day.id, load))).toMatchObject({
      cause: 'outsideStop',
      other: {id: stopId},
    });
  });
});

describe('forgotten records', () => {
  test('a break added, turned into a jam and deleted moves the timer each time', () => {
    const day = startedDay('06:00');
    const id = day.do(
      '12:00',
      addActivity(day.id, {
        kind: 'break',
        startedAt: at('10:00'),
        endedAt: at('10:45'),
      }),
    );
    expect(day.activity(id).amended).toEqual(['startedAt', 'endedAt']);
    expect(day.timerMinutes('12:00')).toBe(75);
    day.do('12:00', editActivity(day.id, id, {kind: 'traffic'}));
    expect(day.timerMinutes('12:00')).toBe(315);
    day.do('12:00', deleteActivity(day.id, id));
    expect(day.timerMinutes('12:00')).toBe(360);
  });

  test('an added stop takes in the activities of its time', () => {
    const day = startedDay();
    const unload = day.spend('unload', '07:05', '07:25');
    const stopId = day.do(
      '09:00',
      addStop(day.id, {arrivedAt: at('07:00'), departedAt: at('07:30')}),
    );
    expect(day.stop(stopId).amended).toEqual(['arrivedAt', 'departedAt']);
    expect(day.activity(unload).stopId).toBe(stopId);
  });

  test('a departure entered afterwards ends the running activity too', () => {
    const day = startedDay();
    const stopId = day.do('07:00', arriveAtStop());
    const load = day.do('07:05', startActivity('load'));
    day.do('09:00', editStop(day.id, stopId, {departedAt: at('07:40')}));
    expect(day.activity(load).endedAt).toBe(at('07:40'));
  });

  test('a deleted stop takes its work along and leaves breaks and refuels', () => {
    const day = startedDay();
    const stopId = day.do('07:00', arriveAtStop());
    day.spend('load', '07:00', '07:10');
    day.spend('break', '07:10', '07:40');
    day.do('07:45', logActivity('refuel', {litres: 100}));
    day.do('08:00', deleteStop(day.id, stopId));
    expect(day.sheet).toMatchObject({
      stops: [],
      activities: [
        {kind: 'break', stopId: null},
        {kind: 'refuel', stopId: null},
      ],
    });
  });

  test('a refuel moved in time stays one moment, also inside a break', () => {
    const day = startedDay();
    day.spend('break', '07:00', '07:45');
    const id = day.do('08:00', logActivity('refuel', {}));
    day.do('08:00', editActivity(day.id, id, {startedAt: at('07:10')}));
    expect(day.activity(id)).toMatchObject({
      startedAt: at('07:10'),
      endedAt: at('07:10'),
    });
  });
});

test('missing fields follow the type, and zero is an answer', () => {
  const day = startedDay();
  const stopId = day.visit('07:00', '07:30', {
    type: 'delivery',
    consignmentNo: '  ',
  });
  day.do('08:00', logActivity('refuel', {}));
  expect(day.live.missing).toEqual({
    place: 1,
    odometer: 1,
    consignmentNo: 1,
    count: 1,
    litres: 1,
  });
  day.do(
    '08:00',
    editStop(day.id, stopId, {
      place: {label: 'Gate 4'},
      odometer: 120500,
      consignmentNo: ' CMR-7 ',
      rollContainers: 0,
    }),
  );
  expect(day.live.missing).toEqual({litres: 1});
  expect(day.stop(stopId).consignmentNo).toBe('CMR-7');
});

test.each([
  [{pallets: 1000}, {cause: 'tooLarge', limit: 999, field: 'pallets'}],
  [{notes: 'x'.repeat(1001)}, {cause: 'tooLong', limit: 1000, field: 'notes'}],
])(
  'a value over its limit is refused beside its field (%#)',
  (edit, refusal) => {
    const day = startedDay();
    expect(
      day.attempt('08:00', editStop(day.id, day.visit('07:00', '07:30'), edit)),
    ).toMatchObject(refusal);
  },
);

test('a trailer swap can drop the trailer, but must change something', () => {
  const day = startedDay('06:00', {trailerId: 'tank'});
  day.do('07:00', logActivity('trailer_swap', {newTrailerId: null}));
  expect(rigOf(day.sheet, at('06:30')).trailerId).toBe('tank');
  expect(rigOf(day.sheet).trailerId).toBeNull();
  expect(
    day.attempt('08:00', logActivity('trailer_swap', {newTrailerId: null}))
      .cause,
  ).toBe('sameTrailer');
});
