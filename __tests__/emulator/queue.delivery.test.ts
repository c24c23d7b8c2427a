import {range} from 'es-toolkit';
import {isSilent} from '@/domain/changes/change';
import {accept} from '@/domain/changes/command';
import {insert} from '@/domain/changes/writes';
import {HOUR, MINUTE} from '@/domain/day/dates';
import {submitDay} from '@/domain/day/dayCommands';
import {editStop} from '@/domain/day/stopCommands';
import {arriveAtStop, startActivity} from '@/domain/day/tapCommands';
import {Drain} from '@/processes/sync/Drain';
import {readRecord} from '../../functions/src/lib/admin';
import {isCommit} from '../../scripts/lib/networkProxy';
import {eventually} from '../support/emulatorClient';
import {aChunk} from '../support/emulatorRecords';
import {memoryStore} from '../support/ledger';
import {driverOnTheRoad, ON_DEMAND} from '../support/queueScenes';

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
