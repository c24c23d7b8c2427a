import {moveEntries} from '@/domain/changes/moveEntries';
import {refusalCauseOf, rivalDayOf} from '@/domain/changes/refusalCause';
import {insert, update} from '@/domain/changes/writes';
import {callCommand} from '@/domain/company/calls/callCommand';
import {HOUR} from '@/domain/day/dates';
import {submitDay} from '@/domain/day/dayCommands';
import {editStop} from '@/domain/day/stopCommands';
import {
  arriveAtStop,
  departFromStop,
  startActivity,
} from '@/domain/day/tapCommands';
import {commitWrites, docOf, readRecord} from '../../functions/src/lib/admin';
import {aStop, aWorkday, START, SUBMITTED} from '../support/emulatorRecords';
import {receive} from '../support/ledger';
import {company, driverOnTheRoad, phoneOf, start} from '../support/queueScenes';

/** A sheet that the phone knows as returned, while the server has since locked it. */
async function lockedSheet(phone, status) {
  const day = aWorkday(phone.user, {...SUBMITTED, status});
  const stop = aStop(day, {departedAt: START + 2 * HOUR});
  await commitWrites([insert('workdays', day), insert('stops', stop)]);
  receive(phone.ledger, 'workdays', {...day, status: 'returned'});
  receive(phone.ledger, 'stops', stop);
  return {day, stop};
}

test('an edit to an approved sheet needs attention, while a break and a message arrive', async () => {
  const phone = await driverOnTheRoad();
  const {day, stop} = await lockedSheet(phone, 'approved');
  await phone.tap(
    editStop(day.id, stop.id, {pallets: 9}),
    startActivity('break'),
    phone.say('hi'),
  );
  await phone.send();
  await phone.restart();
  receive(phone.ledger, 'workdays', day);

  expect(phone.ledger.changes).toMatchObject([
    {kind: 'editStop', hold: {cause: 'refused'}},
  ]);
  expect(refusalCauseOf(phone.ledger.changes[0], phone.ledger)).toBe(
    'sheetApproved',
  );
  expect(phone.ledger.view.get('stops', stop.id, day.id).pallets).toBeNull();
  expect((await readRecord('workdays', phone.dayId)).live.state).toBe('break');
  expect(await phone.texts()).toEqual(['hi']);
});

test('a refused edit holds back its Submit, and a retry sends both in order', async () => {
  const phone = await driverOnTheRoad();
  const {day, stop} = await lockedSheet(phone, 'submitted');
  await phone.tap(
    editStop(day.id, stop.id, {pallets: 9}),
    submitDay(day.id, {endOdometer: null}),
    phone.say('hi'),
  );
  await phone.send();
  expect(phone.ledger.changes.map(({hold}) => hold.cause)).toEqual([
    'refused',
    'depends',
  ]);

  await commitWrites(update('workdays', day, {status: 'returned'}));
  await phone.ledger.retry(phone.ledger.changes[0].clientId);
  await phone.send();

  expect(phone.ledger.changes).toEqual([]);
  expect((await readRecord('stops', stop.id)).pallets).toBe(9);
  expect((await readRecord('workdays', day.id)).status).toBe('submitted');
});

test('a deactivated account keeps its queue unflagged, and sends it once active again', async () => {
  const phone = await driverOnTheRoad();
  await docOf('users', phone.user.id).update({active: false});
  await phone.tap(startActivity('break'), phone.say('hi'));
  await phone.send();
  expect(phone.link).toBe('blocked');
  expect(phone.ledger.changes).toMatchObject([{hold: null}, {hold: null}]);

  await docOf('users', phone.user.id).update({active: true});
  await phone.send();
  expect(phone.ledger.changes).toEqual([]);
  expect(await phone.texts()).toEqual(['hi']);
});

test('of two phones that each started the day, the second moves its entries onto the first', async () => {
  const first = await driverOnTheRoad();
  const second = await phoneOf(first.user);
  second.now -= HOUR;
  await second.tap(
    start(),
    arriveAtStop(),
    startActivity('unload'),
    departFromStop(),
    second.say('hi'),
  );
  const {startedAt} = second.sheet().workday;
  await second.send();
  expect(await second.texts()).toEqual(['hi']);
  expect(second.ledger.held).toHaveLength(4);

  receive(second.ledger, 'workdays', await readRecord('workdays', first.dayId));
  const {lost, winner} = rivalDayOf(second.ledger.held[0], second.ledger);
  await second.ledger.reviseHeld(held => moveEntries(held, lost, winner));
  await second.send();

  expect(second.ledger.changes).toEqual([]);
  expect(second.ledger.view.list('workdays')).toHaveLength(1);
  expect(second.ledger.view.list('stops', lost.id)).toEqual([]);
  const [stop] = await first.onServer('stops');
  expect(await first.onServer('activities')).toMatchObject([
    {kind: 'unload', stopId: stop.id},
  ]);
  expect((await readRecord('workdays', first.dayId)).startedAt).toBe(startedAt);
});

test('a call with a lost reply takes effect once, and a refused call keeps its reason', async () => {
  const phone = await phoneOf(company.admin);
  const addTrailer = (id, plate) =>
    callCommand('saveTrailer', {
      id,
      isNew: true,
      fields: {plate, retired: false},
    });
  const id = `${company.id}-t`;
  await phone.tap(
    addTrailer(id, 'Q-NEW-1'),
    addTrailer(`${id}2`, company.trailer1.plate),
  );
  await phone.send('swallow');
  await phone.send();

  expect(await readRecord('trailers', id)).toMatchObject({
    plate: 'Q-NEW-1',
    revision: 1,
  });
  expect(phone.ledger.changes).toMatchObject([{hold: {reason: 'plateTaken'}}]);
  expect(phone.ledger.view.list('trailers')).toMatchObject([{id}]);
});
