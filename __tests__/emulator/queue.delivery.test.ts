import {range} from 'es-toolkit';
import {isSilent} from '@/domain/changes/change';
import {accept} from '@/domain/changes/command';
import {moveEntries} from '@/domain/changes/moveEntries';
import {refusalCauseOf, rivalDayOf} from '@/domain/changes/refusalCause';
import {insert, update} from '@/domain/changes/writes';
import {sendMessage} from '@/domain/chat/commands';
import {groupIdOf} from '@/domain/chat/conversationId';
import {callCommand} from '@/domain/company/calls/callCommand';
import {HOUR, MINUTE} from '@/domain/day/dates';
import {startDay, submitDay} from '@/domain/day/dayCommands';
import {openSheetOf} from '@/domain/day/sheet';
import {editStop} from '@/domain/day/stopCommands';
import {
  arriveAtStop,
  departFromStop,
  startActivity,
} from '@/domain/day/tapCommands';
import {Drain} from '@/processes/sync/Drain';
import {
  commitWrites,
  docOf,
  readQuery,
  readRecord,
} from '../../functions/src/lib/admin';
import {isCommit} from '../../scripts/lib/networkProxy';
import {eventually} from '../support/emulatorClient';
import {createTestCompany, createTestUser} from '../support/emulatorCompany';
import {
  aChunk,
  aStop,
  aWorkday,
  START,
  SUBMITTED,
} from '../support/emulatorRecords';
import {memoryStore, openTestLedger, receive} from '../support/ledger';
import {connectThroughProxy} from '../support/queuePhone';

/** Never retries by itself, so that each test decides when to send. */
const ON_DEMAND = {firstWaitMs: HOUR, longestWaitMs: HOUR, timeoutMs: 20_000};

let company;
const proxies = [];
beforeAll(async () => {
  company = await createTestCompany();
});
afterEach(() => Promise.all(proxies.splice(0).map(proxy => proxy.close())));

async function phoneOf(user) {
  const {proxy, landed, actor, sink} = await connectThroughProxy(user);
  proxies.push(proxy);
  const phone = {
    user,
    proxy,
    landed,
    sink,
    disk: new Map(),
    now: START + 48 * HOUR,
    ledger: null,
    link: null,
    async restart(store = memoryStore(phone.disk)) {
      phone.ledger = await openTestLedger(actor, store);
    },
    async tap(...commands) {
      for (const command of commands)
        expect(
          await phone.ledger.perform(command, (phone.now += MINUTE)),
        ).toMatchObject({change: expect.anything()});
    },
    /** One attempt at sending, with the first requests meeting these fates. */
    async send(...fates) {
      const unanswered = fates.includes('late') || fates.includes('silent');
      if (fates.length > 0) proxy.fateOf = () => fates.shift() ?? 'pass';
      const drain = new Drain(phone.ledger, sink, link => (phone.link = link), {
        ...ON_DEMAND,
        ...(unanswered && {timeoutMs: 1000}),
      });
      await drain.run();
      await drain.stop();
    },
    sheet: () => openSheetOf(phone.ledger.view, user.id),
    say: text => sendMessage(groupIdOf(user.id), text),
    texts: async () =>
      (
        await readQuery({
          table: 'messages',
          parentId: groupIdOf(user.id),
          orderBy: [
            ['sentAt', 'asc'],
            ['ordinal', 'asc'],
          ],
        })
      ).map(({text}) => text),
  };
  await phone.restart();
  receive(phone.ledger, 'vehicles', company.truck1);
  receive(phone.ledger, 'users', user);
  return phone;
}

const start = () =>
  startDay({
    vehicleId: company.truck1.id,
    trailerId: null,
    startOdometer: 120450,
  });

async function driverOnTheRoad() {
  const phone = await phoneOf(await createTestUser(company.id));
  await phone.tap(start());
  await phone.send();
  const {id} = phone.sheet().workday;
  return Object.assign(phone, {
    dayId: id,
    onServer: table => readQuery({table, parentId: id}),
  });
}

test('killed with a batch in flight, each change is on the server once', async () => {
  const phone = await driverOnTheRoad();
  await phone.tap(startActivity('break'), phone.say('one'));
  await phone.send('late');
  await phone.restart();
  await phone.proxy.deliverLate();
  await phone.send();

  expect(phone.ledger.changes).toEqual([]);
  expect(await phone.onServer('activities')).toHaveLength(1);
  expect(await phone.texts()).toEqual(['one']);
});

test('a lost reply to a message or a Submit leaves nothing pending or flagged', async () => {
  const phone = await driverOnTheRoad();
  await phone.tap(phone.say('ok'));
  await phone.send('swallow');
  await phone.send('swallow');
  await phone.tap(phone.say('ok'));
  await phone.send();
  await phone.tap(submitDay(phone.dayId, {endOdometer: 120451}));
  await phone.send('swallow');
  expect(phone.ledger.changes).toHaveLength(1);
  await phone.send();

  expect(phone.ledger.changes).toEqual([]);
  expect(await phone.texts()).toEqual(['ok', 'ok']);
  expect(await readRecord('workdays', phone.dayId)).toMatchObject({
    status: 'submitted',
    live: {state: 'closed'},
  });
});

test('changes added after a lost reply arrive once, as do those before', async () => {
  const phone = await driverOnTheRoad();
  await phone.tap(...['1', '2', '3'].map(phone.say));
  await phone.send('swallow');
  await phone.tap(...['4', '5'].map(phone.say));
  await phone.send();

  expect(phone.ledger.changes).toEqual([]);
  expect(await phone.texts()).toEqual(['1', '2', '3', '4', '5']);
});

test('a timed-out write that lands late does not undo a newer edit', async () => {
  const phone = await driverOnTheRoad();
  await phone.tap(arriveAtStop());
  const setPallets = pallets =>
    editStop(phone.dayId, phone.sheet().stops[0].id, {pallets});
  await phone.tap(setPallets(1));
  await phone.send('late');
  await phone.tap(setPallets(2));
  await phone.send();
  await phone.proxy.deliverLate();

  expect(await phone.onServer('stops')).toMatchObject([{pallets: 2}]);
});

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

test('after a silent spell a change arrives unprompted, with the time of its tap', async () => {
  const phone = await driverOnTheRoad();
  const links = [];
  phone.proxy.fateOf = () => 'silent';
  const drain = new Drain(phone.ledger, phone.sink, link => links.push(link), {
    firstWaitMs: 10,
    longestWaitMs: 50,
    timeoutMs: 1000,
  });
  await phone.tap(startActivity('break'));
  await eventually(async () =>
    expect(links.slice(0, 2)).toEqual(['offline', 'offline']),
  );
  expect(phone.ledger.changes).toMatchObject([{hold: null}]);

  phone.proxy.fateOf = () => 'pass';
  await eventually(async () => expect(phone.ledger.changes).toEqual([]));
  await drain.stop();
  expect(await phone.onServer('activities')).toMatchObject([
    {startedAt: phone.now},
  ]);
});

test('Unload and a message go before eight hours of points', async () => {
  const phone = await driverOnTheRoad();
  const {workday} = phone.sheet();
  const chunks = range(96).map(i =>
    aChunk(workday, [workday.startedAt + i * 5 * MINUTE]),
  );
  await phone.tap(
    ...chunks.map(
      chunk => () =>
        accept({
          kind: 'points',
          workdayId: workday.id,
          writes: [insert('locationPoints', chunk)],
        }),
    ),
  );
  await phone.tap(startActivity('unload'), phone.say('hi'));
  expect(phone.ledger.changes.filter(change => !isSilent(change))).toHaveLength(
    2,
  );

  const bodies = [];
  phone.proxy.fateOf = ({body}) => (bodies.push(body), 'pass');
  await phone.send();

  expect(bodies[0]).toMatch(/unload.*"hi"/s);
  expect(bodies[0]).not.toContain('locationPoints');
  expect(await phone.onServer('locationPoints')).toHaveLength(96);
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

test('a store restored from an old copy never passes new taps off as delivered', async () => {
  const phone = await driverOnTheRoad();
  await phone.tap(phone.say('1'));
  const oldCopy = new Map(phone.disk);
  await phone.tap(phone.say('2'), phone.say('3'));
  await phone.send();
  await phone.restart(memoryStore(oldCopy));
  await phone.tap(phone.say('4'));
  await phone.send();

  expect(phone.ledger.changes).toEqual([]);
  expect(await phone.texts()).toEqual(['1', '2', '3', '4']);
});

test('a full disk does not stop the queue, and the next start doubles nothing', async () => {
  const phone = await driverOnTheRoad();
  await phone.tap(
    phone.say('1'),
    submitDay(phone.dayId, {endOdometer: 120451}),
    phone.say('2'),
  );
  await phone.restart(
    memoryStore(phone.disk, () => Promise.reject(new Error('full'))),
  );
  await phone.send();
  expect(await phone.texts()).toEqual(['1', '2']);

  await phone.restart();
  expect(phone.ledger.changes).toHaveLength(3);
  await phone.send();
  expect(phone.ledger.changes).toEqual([]);
  expect(phone.landed.flat()).toHaveLength(4);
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

test('runs that overlap share one drain', async () => {
  const phone = await driverOnTheRoad();
  await phone.tap(phone.say('hi'));
  const requests = [];
  phone.proxy.fateOf = request => (requests.push(request), 'pass');
  const drain = new Drain(phone.ledger, phone.sink, () => {}, ON_DEMAND);
  await Promise.all([drain.run(), drain.run(), drain.run()]);
  await drain.stop();

  expect(requests.map(isCommit)).toEqual([true]);
});

test('a reconnect does not wait for a request that hangs on the old network', async () => {
  const phone = await driverOnTheRoad();
  await phone.tap(phone.say('hi'));
  const hanging = new Promise(
    resolve => (phone.proxy.fateOf = () => (resolve(), 'silent')),
  );
  const drain = new Drain(phone.ledger, phone.sink, () => {}, {
    ...ON_DEMAND,
    timeoutMs: HOUR,
  });
  await hanging;
  phone.proxy.fateOf = () => 'pass';
  await drain.restart();
  await drain.stop();

  expect(await phone.texts()).toEqual(['hi']);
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
