import assert from 'node:assert';
import {isEqual, range, sortBy} from 'es-toolkit';
import fc from 'fast-check';
import {
  addActivity,
  deleteActivity,
  editActivity,
  logActivity,
} from '@/domain/day/activityCommands';
import {MINUTE} from '@/domain/day/dates';
import {editDay, submitDay} from '@/domain/day/dayCommands';
import {addStop, deleteStop, editStop} from '@/domain/day/stopCommands';
import {
  arriveAtStop,
  departFromStop,
  endActivity,
  startActivity,
} from '@/domain/day/tapCommands';
import {timelineOf} from '@/domain/day/timeline';
import {at, startedDay} from './support/dayDriver';

const toggle = ({kind, sheet}) =>
  sheet.activities.some(each => each.kind === kind && each.endedAt === null)
    ? endActivity(kind)
    : startActivity(kind);

const taps = {
  arrive: () => arriveAtStop(),
  depart: () => departFromStop(),
  suggestedArrival: ({from}) => arriveAtStop({at: from}),
  suggestedDeparture: ({from}) => departFromStop(from),
  toggle,
};

const edits = {
  refuel: () => logActivity('refuel', {litres: 100}),
  addStop: ({id, from, to}) => addStop(id, {arrivedAt: from, departedAt: to}),
  moveArrival: ({id, stopId, from}) => editStop(id, stopId, {arrivedAt: from}),
  moveDeparture: ({id, stopId, to}) => editStop(id, stopId, {departedAt: to}),
  fillIn: ({id, stopId}) =>
    editStop(id, stopId, {pallets: 2, place: {label: 'Gate 4'}}),
  deleteStop: ({id, stopId}) => deleteStop(id, stopId),
  addActivity: ({id, kind, from, to}) =>
    addActivity(id, {kind, startedAt: from, endedAt: to}),
  moveActivity: ({id, activityId, from, to}) =>
    editActivity(id, activityId, {startedAt: from, endedAt: to}),
  changeKind: ({id, activityId, kind}) => editActivity(id, activityId, {kind}),
  deleteActivity: ({id, activityId}) => deleteActivity(id, activityId),
  moveStart: ({id, from}) => editDay(id, {startedAt: from}),
  lateUndo: ({undoLastTap}) => undoLastTap,
};

const moves = {...taps, ...edits};

const step = fc.record({
  move: fc.oneof(
    fc.constant('toggle'),
    fc.constantFrom(...Object.keys(taps)),
    fc.constantFrom(...Object.keys(edits)),
  ),
  kind: fc.constantFrom(
    'break',
    'break',
    'traffic',
    'traffic',
    'wait',
    'load',
    'unload',
    'wash',
  ),
  // A negative wait is the clock being set back.
  wait: fc.integer({min: -8, max: 45}),
  ago: fc.nat(120),
  length: fc.option(fc.integer({min: -3, max: 30})),
  pick: fc.nat(50),
  undoAtOnce: fc.constantFrom(false, false, false, true),
});

const staysOf = ({stops}) =>
  stops.map(stop => [stop.arrivedAt, stop.departedAt ?? Infinity]);
const periodsOf = ({activities}, ...kinds) =>
  activities
    .filter(({kind}) => kinds.includes(kind))
    .map(each => [each.startedAt, each.endedAt ?? Infinity]);

/** Walks the day a minute at a time, as a person with a stopwatch would. */
function countDrivingMinutes(sheet, now) {
  const {startedAt} = sheet.workday;
  const breaks = periodsOf(sheet, 'break');
  const standing = [...staysOf(sheet), ...periodsOf(sheet, 'traffic', 'wait')];
  let minutes = 0;
  for (const minute of range(Math.round((now - startedAt) / MINUTE))) {
    const middle = startedAt + (minute + 0.5) * MINUTE;
    if (breaks.some(([, end]) => middle < end)) minutes = 0;
    else if (!standing.some(([start, end]) => start < middle && middle < end))
      minutes += 1;
  }
  return minutes;
}

function assertOneAtATime(periods, what) {
  sortBy(periods, [0, 1]).forEach(([start, end], index, sorted) => {
    assert(end >= start, `negative duration among ${what}`);
    assert(index === 0 || start >= sorted[index - 1][1], `${what} overlap`);
  });
}

function assertSound(day, clock) {
  const {sheet} = day;
  assertOneAtATime(staysOf(sheet), 'stops');
  assertOneAtATime(
    periodsOf(sheet, 'break', 'traffic', 'wait', 'load', 'unload', 'wash'),
    'activities',
  );
  assert(
    sheet.activities.every(({stopId}) => stopId === null || day.stop(stopId)),
    'an activity lost its stop',
  );
  const rows = timelineOf(sheet, day.view, clock);
  assert(
    rows.every(
      row => row.durationMs >= 0 && row.start >= sheet.workday.startedAt,
    ),
    'a row lies outside the day',
  );
  const now = Math.max(
    clock,
    sheet.workday.startedAt,
    ...rows.map(row => row.end ?? row.start),
  );
  assert.equal(
    Math.round(day.timerMinutes(clock)),
    countDrivingMinutes(sheet, now),
  );
}

test('2,000 random days of taps, edits and undos keep the sheet sound', () => {
  const effective = new Set();
  const playDay = (start, steps) => {
    const day = startedDay(start);
    let now = at(start);
    let undoLastTap = departFromStop();
    for (const {move, kind, wait, ago, length, pick, undoAtOnce} of steps) {
      now += wait * MINUTE;
      const {sheet, id} = day;
      const from = now - ago * MINUTE;
      const to = length === null ? null : from + length * MINUTE;
      const stopId = sheet.stops[pick % sheet.stops.length]?.id;
      const activityId = sheet.activities[pick % sheet.activities.length]?.id;
      const {change} = day.attempt(
        now,
        moves[move]({
          sheet,
          id,
          kind,
          from,
          to,
          stopId,
          activityId,
          undoLastTap,
        }),
      );
      assertSound(day, now);
      if (change) effective.add(move);
      if (!change || !(move in taps)) continue;
      if (undoAtOnce) {
        day.do(now, day.undo);
        assert(isEqual(day.sheet, sheet), 'Undo left something behind');
      } else undoLastTap = day.undo;
    }
    day.do(now, departFromStop());
    day.do(now, submitDay(day.id, {endOdometer: 120600}));
    assertSound(day, now);
    assert(
      day.sheet.activities.every(({endedAt}) => endedAt !== null),
      'Submit left something running',
    );
  };

  fc.assert(
    fc.property(
      fc.constantFrom('06:00', '21:00'),
      fc.array(step, {minLength: 10, maxLength: 50, size: 'max'}),
      playDay,
    ),
    {seed: 20270301, numRuns: 2000},
  );
  expect([...effective].sort()).toEqual(Object.keys(moves).sort());
});
