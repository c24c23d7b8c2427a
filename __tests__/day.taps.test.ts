import {routeOf} from '@/domain/company/orderProgress';
import {addActivity, logActivity} from '@/domain/day/activityCommands';
import {blankActivity, blankStop} from '@/domain/day/blanks';
import {MINUTE} from '@/domain/day/dates';
import {submitDay} from '@/domain/day/dayCommands';
import {addStop, deleteStop, editStop} from '@/domain/day/stopCommands';
import {
  arriveAtStop,
  departFromStop,
  endActivity,
  startActivity,
} from '@/domain/day/tapCommands';
import {timelineOf, totalsOf} from '@/domain/day/timeline';
import {at, DayDriver, MONDAY, startedDay, TUESDAY} from './support/dayDriver';

describe('the timer', () => {
  test('takes a wait inside a stop off once', () => {
    const day = startedDay('06:00');
    day.do('07:00', arriveAtStop());
    day.spend('wait', '07:15', '08:45');
    day.do('09:00', departFromStop());
    expect(day.timerMinutes('09:30')).toBe(90);
  });

  test('counts from the end of a break that Traffic ended', () => {
    const day = startedDay();
    day.do('10:00', startActivity('break'));
    expect(day.timerMinutes('10:20')).toBe(0);
    day.spend('traffic', '10:30', '10:50');
    expect(totalsOf(day.sheet, at('11:00'))).toMatchObject({
      breakMs: 30 * MINUTE,
      trafficMs: 20 * MINUTE,
      shiftMs: 300 * MINUTE,
    });
    expect(day.timerMinutes('11:00')).toBe(10);
  });

  test('runs past midnight on one sheet, with the orders of both dates', () => {
    const day = startedDay('22:00');
    day.addOrder('monday');
    day.addOrder('tuesday', {date: TUESDAY});
    day.spend('break', '23:45', at('00:30', TUESDAY));
    const now = at('01:00', TUESDAY);
    expect(day.view.list('workdays')).toMatchObject([{date: MONDAY}]);
    expect(day.timerMinutes(now)).toBe(30);
    expect(day.live).toMatchObject({
      state: 'driving',
      since: at('00:30', TUESDAY),
    });
    expect(routeOf(day.view, 'driver', now).map(({id}) => id)).toEqual([
      'monday',
      'tuesday',
    ]);
  });

  test('counts real time when summer time ends', () => {
    const day = startedDay(at('01:00', '2027-10-31'));
    expect(day.timerMinutes(at('04:00', '2027-10-31'))).toBe(240);
  });
});

describe('one tap ends another', () => {
  test.each(['break', 'traffic'])('Arrive ends a running %s', kind => {
    const day = startedDay();
    const id = day.do('07:00', startActivity(kind));
    day.do('07:20', arriveAtStop());
    expect(day.activity(id)).toMatchObject({
      endedAt: at('07:20'),
      stopId: null,
    });
    expect(day.live.state).toBe('at_stop');
  });

  test.each(['break', 'load', 'wait'])('Depart ends a running %s', kind => {
    const day = startedDay();
    const stopId = day.do('07:00', arriveAtStop());
    const id = day.do('07:05', startActivity(kind));
    expect(day.stop(stopId).departedAt).toBeNull();
    day.do('07:30', departFromStop());
    expect(day.activity(id)).toMatchObject({endedAt: at('07:30'), stopId});
  });

  test('a jam at the gate outlasts the departure', () => {
    const day = startedDay();
    day.do('07:00', arriveAtStop());
    day.do('07:25', startActivity('traffic'));
    day.do('07:30', departFromStop());
    expect(day.live.state).toBe('traffic');
  });

  test('unloading begun before Arrive joins the stop and ends with it', () => {
    const day = startedDay();
    const id = day.do('07:00', startActivity('unload'));
    const stopId = day.visit('07:02', '07:30');
    expect(day.activity(id)).toMatchObject({stopId, endedAt: at('07:30')});
  });

  test('a new activity ends the running one', () => {
    const day = startedDay();
    day.do('07:00', startActivity('wait'));
    day.do('07:10', startActivity('load'));
    day.do('07:40', logActivity('refuel', {litres: 300}));
    expect(day.sheet.activities.map(({endedAt}) => endedAt)).toEqual([
      at('07:10'),
      at('07:40'),
      at('07:40'),
    ]);
  });

  test('a repeated tap adds nothing', () => {
    const day = startedDay();
    day.do('07:00', arriveAtStop());
    day.do('07:00', startActivity('break'));
    expect(day.attempt('07:01', arriveAtStop()).cause).toBe('stopOpen');
    expect(day.attempt('07:01', startActivity('break')).change).toBeNull();
    expect(day.attempt('07:01', endActivity('traffic')).change).toBeNull();
  });

  test('nothing is recorded before the day starts', () => {
    expect(new DayDriver().attempt('07:00', startActivity('break')).cause).toBe(
      'noOpenDay',
    );
  });

  test('tank cleaning needs a customer that has it', () => {
    const day = startedDay();
    const stopId = day.do('07:00', arriveAtStop());
    day.do('07:00', editStop(day.id, stopId, {customerId: 'mill'}));
    expect(day.attempt('07:01', startActivity('tank_cleaning')).cause).toBe(
      'noTankCleaning',
    );
    day.do('07:02', editStop(day.id, stopId, {customerId: 'dairy'}));
    expect(day.attempt('07:03', startActivity('tank_cleaning')).type).toBe(
      'accepted',
    );
  });
});

describe('a confirmed suggestion', () => {
  test('is dated back and leaves a later break running', () => {
    const day = startedDay();
    const jam = day.do('09:50', startActivity('traffic'));
    const pause = day.do('10:01', startActivity('break'));
    const stopId = day.do('10:03', arriveAtStop({at: at('10:00')}));
    expect(day.stop(stopId)).toMatchObject({
      arrivedAt: at('10:00'),
      amended: [],
    });
    expect(day.activity(jam).endedAt).toBe(at('10:01'));
    expect(day.activity(pause)).toMatchObject({endedAt: null, stopId});
  });

  test('to depart leaves a break that began down the road', () => {
    const day = startedDay();
    const stopId = day.do('10:00', arriveAtStop());
    const pause = day.do('10:35', startActivity('break'));
    day.do('10:36', departFromStop(at('10:30')));
    expect(day.stop(stopId).departedAt).toBe(at('10:30'));
    expect(day.activity(pause)).toMatchObject({endedAt: null, stopId: null});
  });

  test('never reaches into the stop before', () => {
    const day = startedDay();
    day.visit('09:00', '10:02');
    expect(
      day.stop(day.do('10:05', arriveAtStop({at: at('10:00')}))).arrivedAt,
    ).toBe(at('10:02'));
  });
});

describe('Undo', () => {
  test('of a mistaken break gives the timer back', () => {
    const day = startedDay('06:00');
    day.do('10:10', startActivity('break'));
    day.do('10:10', day.undo);
    expect(day.timerMinutes('10:10')).toBe(250);
    expect(day.sheet.activities).toEqual([]);
  });

  test('of Arrive removes the stop that was named since, and resumes the jam', () => {
    const day = startedDay();
    day.do('07:00', startActivity('traffic'));
    const stopId = day.do('07:20', arriveAtStop());
    const {undo} = day;
    day.do('07:20', editStop(day.id, stopId, {place: {label: 'Gate 4'}}));
    const refuel = day.do(
      '07:20',
      addActivity(day.id, {kind: 'refuel', startedAt: at('07:20')}),
    );
    day.do('07:20', undo);
    expect(day.sheet.stops).toEqual([]);
    expect(day.activity(refuel).stopId).toBeNull();
    expect(day.live).toMatchObject({state: 'traffic', since: at('07:00')});
  });

  test('of Depart keeps a number entered since', () => {
    const day = startedDay();
    const stopId = day.visit('07:00', '07:30');
    const {undo} = day;
    day.do('07:30', editStop(day.id, stopId, {pallets: 12}));
    day.do('07:30', undo);
    expect(day.stop(stopId)).toMatchObject({departedAt: null, pallets: 12});
  });

  test('of Depart does not bring a deleted stop back', () => {
    const day = startedDay();
    const stopId = day.visit('07:00', '07:30');
    const {undo} = day;
    day.do('07:30', deleteStop(day.id, stopId));
    expect(day.attempt('07:30', undo).cause).toBe('undoOutdated');
  });

  test.each([
    [
      'its time was edited',
      (id, stopId) => editStop(id, stopId, {departedAt: at('07:25')}),
      'undoOutdated',
    ],
    [
      'another stop followed',
      id => addStop(id, {arrivedAt: at('07:31')}),
      'undoOutdated',
    ],
    ['Submit', id => submitDay(id, {endOdometer: 120500}), 'sheetLocked'],
  ])('of Depart is refused after %s', (_name, between, cause) => {
    const day = startedDay();
    const stopId = day.visit('07:00', '07:30');
    const {undo} = day;
    day.do('07:31', between(day.id, stopId));
    expect(day.attempt('07:31', undo).cause).toBe(cause);
  });
});

test('a clock set back during a break gives no negative duration, and the break ends', () => {
  const day = startedDay();
  day.do('10:00', startActivity('break'));
  expect(timelineOf(day.sheet, day.view, at('09:10'))).toMatchObject([
    {durationMs: 0},
  ]);
  day.do('09:15', endActivity('break'));
  day.visit('09:20', '09:30');
  expect(day.live.state).toBe('driving');
  expect(timelineOf(day.sheet, day.view, at('09:40'))).toMatchObject([
    {kind: 'break', durationMs: 0},
    {kind: 'stop', durationMs: 0},
  ]);
  expect(day.timerMinutes('09:40')).toBeCloseTo(0);
});

describe('what two offline phones left behind', () => {
  test('one Depart closes both open stops without overlap', () => {
    const day = startedDay();
    day.do('07:00', arriveAtStop());
    day.add('stops', blankStop('other', day.sheet.workday, at('08:00')));
    expect(day.live.since).toBe(at('08:00'));
    day.do('08:10', editStop(day.id, 'other', {pallets: 3}));
    day.do('08:30', departFromStop());
    expect(day.sheet.stops.map(({departedAt}) => departedAt)).toEqual([
      at('08:00'),
      at('08:30'),
    ]);
  });

  test('one tap ends both the break and the jam', () => {
    const day = startedDay();
    day.do('07:00', startActivity('break'));
    day.add(
      'activities',
      blankActivity('other', day.sheet.workday, 'traffic', at('07:45')),
    );
    expect(day.live.state).toBe('traffic');
    day.do('08:00', endActivity('traffic'));
    expect(totalsOf(day.sheet, at('09:00'))).toMatchObject({
      breakMs: 45 * MINUTE,
      trafficMs: 15 * MINUTE,
    });
    expect(day.timerMinutes('09:00')).toBe(60);
  });
});
