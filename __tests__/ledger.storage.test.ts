import {range} from 'es-toolkit';
import {accept} from '@/domain/changes/command';
import {staleRecords} from '@/domain/changes/pruning';
import {sendMessage} from '@/domain/chat/commands';
import {HOUR} from '@/domain/day/dates';
import {openSheetOf} from '@/domain/day/sheet';
import {editStop} from '@/domain/day/stopCommands';
import {arriveAtStop, startActivity} from '@/domain/day/tapCommands';
import {StorageFailure} from '@/entities/ledger/model/Journal';
import {
  aChunk,
  aMessage,
  aStop,
  aWorkday,
  START,
  SUBMITTED,
} from './support/emulatorRecords';
import {memoryStore, openTestLedger, receive} from './support/ledger';

const driver = {id: 'driver', companyId: 'company'};
const actor = {userId: driver.id, companyId: driver.companyId};

async function ledgerWithDay(store) {
  const ledger = await openTestLedger(actor, store);
  receive(ledger, 'workdays', aWorkday(driver));
  await ledger.flush();
  return ledger;
}
const sheetIn = ledger => openSheetOf(ledger.view, driver.id);

test('a tap is on disk before the screen hears of it', async () => {
  const disk = new Map();
  const ledger = await ledgerWithDay(memoryStore(disk));
  let diskWhenShown;
  ledger.subscribe(() => (diskWhenShown ??= new Map(disk)));
  await ledger.perform(startActivity('break'), START + HOUR);

  const restarted = await openTestLedger(actor, memoryStore(diskWhenShown));
  expect(sheetIn(restarted).activities).toMatchObject([
    {kind: 'break', startedAt: START + HOUR},
  ]);
});

test('a tap made while the one before is being stored builds on it', async () => {
  const ledger = await ledgerWithDay();
  await Promise.all([
    ledger.perform(startActivity('break'), START + 1),
    ledger.perform(startActivity('traffic'), START + 2),
  ]);

  expect(sheetIn(ledger).activities).toMatchObject([
    {kind: 'break', endedAt: START + 2},
    {kind: 'traffic', endedAt: null},
  ]);
});

test.each([false, true])(
  'a tap reported as not saved never comes back (the write landed: %s)',
  async landed => {
    const disk = new Map();
    let failures = 0;
    const ledger = await ledgerWithDay(
      memoryStore(disk, async write => {
        if (failures === 0 || landed) write();
        if (failures > 0 && failures--) throw new Error('full');
      }),
    );
    failures = 1;
    await expect(ledger.perform(arriveAtStop(), START + 1)).rejects.toThrow(
      StorageFailure,
    );
    expect(sheetIn(ledger).stops).toEqual([]);
    await ledger.perform(arriveAtStop(), START + 2);

    expect(
      sheetIn(await openTestLedger(actor, memoryStore(disk))).stops,
    ).toMatchObject([{arrivedAt: START + 2}]);
  },
);

test.each([
  [
    'a failing key list',
    store => ({...store, getAllKeys: () => Promise.reject(new Error('I/O'))}),
  ],
  [
    'a failing read',
    store => ({...store, getMany: () => Promise.reject(new Error('I/O'))}),
  ],
  ['a newer format', (store, disk) => disk.set('format', '2') && store],
])('%s is never taken for an empty queue', async (_name, spoil) => {
  const disk = new Map();
  await (await ledgerWithDay(memoryStore(disk))).perform(arriveAtStop(), START);
  const store = spoil(memoryStore(disk), disk);
  const before = new Map(disk);

  await expect(openTestLedger(actor, store)).rejects.toThrow();
  expect(disk).toEqual(before);
});

test('a password is never written to the phone', async () => {
  const disk = new Map();
  const ledger = await openTestLedger(actor, memoryStore(disk));
  await ledger.perform(
    () =>
      accept({
        kind: 'setPassword',
        writes: [],
        input: {id: 'u'},
        secret: {password: 'tell-nobody'},
      }),
    START,
  );
  await ledger.flag(ledger.changes[0], 'notFound');

  expect(ledger.changes[0].secret).toEqual({password: 'tell-nobody'});
  expect([...disk.values()].join()).toContain('setPassword');
  expect([...disk.values()].join()).not.toContain('tell-nobody');
});

test('discarding a refused stop keeps the activities that were logged at it', async () => {
  const ledger = await ledgerWithDay();
  await ledger.perform(arriveAtStop(), START + 1);
  await ledger.flag(ledger.changes[0], null);
  await ledger.perform(startActivity('unload'), START + 2);
  await ledger.perform(sendMessage('group_driver', 'hi'), START + 3);
  expect(ledger.changes.map(({hold}) => hold?.cause)).toEqual([
    'refused',
    'depends',
    undefined,
  ]);

  await ledger.discard(ledger.changes[0].clientId);
  expect(ledger.changes).toMatchObject([
    {kind: 'message', hold: null},
    {kind: 'startActivity', hold: null},
  ]);
  expect(sheetIn(ledger)).toMatchObject({
    stops: [],
    activities: [{kind: 'unload', stopId: null}],
  });
});

test('pruning drops old sent data, and keeps what is unsent or still editable', async () => {
  const ledger = await openTestLedger(actor);
  const days = ['sent', 'returned', 'unsent'].map(id =>
    aWorkday(driver, {...SUBMITTED, id, status: 'returned'}),
  );
  receive(ledger, 'workdays', ...days);
  receive(
    ledger,
    'stops',
    ...days.map(day =>
      aStop(day, {id: `${day.id}-stop`, departedAt: START + 2 * HOUR}),
    ),
  );
  receive(ledger, 'locationPoints', {...aChunk(days[1]), id: 'points'});
  receive(
    ledger,
    'messages',
    ...range(201).map(i =>
      aMessage(driver, 'group_driver', {id: `m${i}`, sentAt: START + i}),
    ),
  );
  await ledger.perform(editStop('unsent', 'unsent-stop', {pallets: 1}), START);
  receive(
    ledger,
    'workdays',
    {...days[0], status: 'approved'},
    {...days[2], status: 'approved'},
  );

  const stale = staleRecords(
    ledger.stored,
    ledger.changes,
    driver.id,
    START + 400 * 24 * HOUR,
  );
  expect(stale.map(({id}) => id)).toEqual([
    'sent',
    'sent-stop',
    'points',
    'm0',
  ]);
});
