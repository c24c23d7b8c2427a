import fc from 'fast-check';
import {accept} from '@/domain/changes/command';
import {liveStatusMender} from '@/domain/changes/mendLiveStatus';
import {applyWrite, insert, remove, update} from '@/domain/changes/writes';
import {setCurrentLedger} from '@/entities/ledger/model/ledgerStore';
import {setRecordSource, watch} from '@/entities/ledger/model/watch';
import {anOrder, aStop, aWorkday, START} from './support/emulatorRecords';
import {openTestLedger, receive} from './support/ledger';

const driver = {id: 'driver', companyId: 'company'};
const actor = {userId: driver.id, companyId: driver.companyId};
const day = aWorkday(driver);
const idsIn = (ledger, table) => ledger.view.list(table).map(({id}) => id);

test('however answers and snapshots interleave, the screen shows the latest tap', async () => {
  const steps = fc.array(
    fc.constantFrom('edit', 'delete', 'land', 'answer', 'snapshot'),
    {maxLength: 60, size: 'max'},
  );
  await fc.assert(
    fc.asyncProperty(steps, async script => {
      const ledger = await openTestLedger(actor);
      const shown = () => ledger.view.get('stops', 'stop', day.id);
      const [unsent, answers, snapshots] = [[], [], [[]]];
      let onServer;
      let expected;
      const tap = async writes => {
        await ledger.perform(() => accept({kind: 'editStop', writes}), START);
        unsent.push(ledger.changes.at(-1));
      };
      for (const [pallets, step] of script.entries()) {
        if (step === 'edit') {
          await tap(
            shown()
              ? update('stops', shown(), {pallets})
              : [insert('stops', aStop(day, {id: 'stop', pallets}))],
          );
          expected = pallets;
        } else if (step === 'delete' && shown()) {
          await tap([remove('stops', shown())]);
          expected = undefined;
        } else if (step === 'land' && unsent.length > 0) {
          const change = unsent.shift();
          const record = applyWrite(onServer, change.writes[0]);
          onServer = record && {
            ...record,
            stamps: {[ledger.position.installId]: change.seq},
          };
          answers.push(change);
          snapshots.push(onServer ? [onServer] : []);
        } else if (step === 'answer' && answers.length > 0) {
          const change = answers.shift();
          await ledger.settle([change], {
            writes: change.writes,
            stamp: {...ledger.position, seq: change.seq},
          });
        } else if (step === 'snapshot' && snapshots.length > 0) {
          ledger.absorb({table: 'stops', parentId: day.id}, snapshots.shift());
        }
        expect(shown()?.pallets).toBe(expected);
      }
    }),
    {seed: 4, numRuns: 1000},
  );
});

test('a late answer to Submit does not undo the return that followed it', async () => {
  const ledger = await openTestLedger(actor);
  receive(ledger, 'workdays', day);
  await ledger.perform(
    () =>
      accept({
        kind: 'submit',
        writes: update('workdays', day, {status: 'submitted'}),
      }),
    START,
  );
  const [submit] = ledger.changes;
  const stamp = {...ledger.position, seq: submit.seq};
  receive(ledger, 'workdays', {
    ...day,
    status: 'returned',
    stamps: {[stamp.installId]: stamp.seq},
  });
  await ledger.settle([submit], {writes: submit.writes, stamp});

  expect(ledger.view.get('workdays', day.id).status).toBe('returned');
});

test('a callable’s answer yields to a newer revision, and outlasts an older one', async () => {
  const ledger = await openTestLedger(actor);
  const order = anOrder(driver, {revision: 1});
  const answer = fields =>
    ledger.settle([], {writes: update('orders', order, fields), stamp: null});
  receive(ledger, 'orders', order);
  await answer({reference: 'mine', revision: 2});
  receive(ledger, 'orders', order);
  expect(ledger.view.get('orders', order.id).reference).toBe('mine');

  receive(ledger, 'orders', {...order, reference: 'theirs', revision: 4});
  await answer({reference: 'late', revision: 3});
  expect(ledger.view.get('orders', order.id).reference).toBe('theirs');
});

test('a full page removes only what is missing inside it', async () => {
  const ledger = await openTestLedger(actor);
  const orders = [1, 2, 3, 4].map(sequence =>
    anOrder(driver, {id: `o${sequence}`, sequence}),
  );
  receive(ledger, 'orders', ...orders);
  ledger.absorb({table: 'orders', orderBy: [['sequence', 'asc']], limit: 2}, [
    orders[0],
    orders[2],
  ]);

  expect(idsIn(ledger, 'orders')).toEqual(['o1', 'o3', 'o4']);
});

test('records stay while a listener is down, and when they move to another query', async () => {
  const ledger = await openTestLedger(actor);
  const listeners = [];
  setCurrentLedger(ledger);
  setRecordSource({
    listen: (_query, listener) => (listeners.push(listener), () => {}),
  });
  watch({table: 'workdays', where: [['status', '==', 'open']]});
  watch({table: 'workdays'});
  const [open, all] = listeners;
  listeners.forEach(listener => listener.onRecords([day]));

  open.onRecords([]);
  all.onOffline();
  expect(idsIn(ledger, 'workdays')).toEqual([day.id]);
  all.onRecords([]);
  expect(idsIn(ledger, 'workdays')).toEqual([]);
});

test('a status that another phone left wrong is mended, but only once', async () => {
  const ledger = await openTestLedger(actor);
  const mend = liveStatusMender();
  receive(ledger, 'workdays', day);
  expect(await ledger.perform(mend, START)).toMatchObject({change: null});

  receive(ledger, 'stops', aStop(day));
  await ledger.perform(mend, START);
  expect(ledger.view.get('workdays', day.id).live.state).toBe('at_stop');

  await ledger.settle(ledger.changes, {writes: [], stamp: null});
  expect(await ledger.perform(mend, START)).toMatchObject({change: null});
});
