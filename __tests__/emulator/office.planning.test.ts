import {randomUUID} from 'node:crypto';
import {range} from 'es-toolkit';
import {commitWrites, readRecord} from '../../functions/src/lib/admin';
import {insert, update} from '../../src/domain/changes/writes';
import {inSequence} from '../../src/domain/company/orderProgress';
import {eventually} from '../support/emulatorClient';
import {createTestCompany} from '../support/emulatorCompany';
import {
  anOrder,
  aStop,
  aWorkday,
  START,
  SUBMITTED,
} from '../support/emulatorRecords';
import {
  decided,
  edited,
  newOrder,
  outcomeOf,
  queueOf,
  recordsOf,
} from '../support/officeCalls';

let company, driver, one, two;

beforeEach(async () => {
  company = await createTestCompany({defaultLanguage: 'nl'});
  driver = company.driver1;
  [one, two] = await Promise.all(
    [company.planner1, company.planner2].map(queueOf),
  );
});

const column = async () => inSequence(await recordsOf(company, 'orders'));
const notifications = () => recordsOf(company, 'notifications');

async function planned(...references) {
  const orders = references.map((reference, i) =>
    anOrder(driver, {reference, sequence: i + 1, lat: 51, lng: 4}),
  );
  await commitWrites(orders.map(order => insert('orders', order)));
  return orders;
}

describe('planning', () => {
  test("a new order goes last and notifies once, in the driver's language", async () => {
    await planned('A');
    const [order, clientId] = [
      newOrder(driver, {reference: ' B '}),
      randomUUID(),
    ];
    await Promise.all([
      one('saveOrder', order, clientId),
      one('saveOrder', order, clientId),
    ]);
    expect(await column()).toMatchObject([
      {reference: 'A'},
      {reference: 'B', sequence: 2, status: 'planned'},
    ]);
    expect(await notifications()).toMatchObject([
      {
        userId: driver.id,
        title: 'Nieuwe opdracht',
        body: 'ma. 2 mrt · Kaai 1, Gent',
        target: {screen: 'orders'},
      },
    ]);
  });

  test('two planners adding at once lose no order and share no place', async () => {
    await Promise.all(
      [one, two].map(async planner => {
        for (const i of range(3))
          await planner('saveOrder', newOrder(driver, {reference: `R${i}`}));
      }),
    );
    expect((await column()).map(order => order.sequence)).toEqual(range(1, 7));
  });

  test("a reorder from a stale screen keeps a colleague's new order, skips a deleted one and notifies once", async () => {
    const [a, b, c] = await planned('A', 'B', 'C');
    await two('saveOrder', newOrder(driver, {reference: 'D'}));
    await two('deleteOrder', {id: b.id});
    await one('reorderOrders', {
      driverId: driver.id,
      date: a.date,
      orderIds: [c.id, b.id, a.id],
    });
    expect(
      (await column()).map(order => order.sequence + order.reference),
    ).toEqual(['1C', '2A', '3D']);
    expect((await notifications()).map(({title}) => title).sort()).toEqual([
      'Je opdrachten hebben een nieuwe volgorde',
      'Nieuwe opdracht',
      'Opdracht verwijderd',
    ]);
  });

  test('edits of different fields at once both stay, and a new address drops the old position', async () => {
    const [order] = await planned('A');
    await Promise.all([
      one('saveOrder', edited(order, {address: 'Dok 9, Antwerpen'})),
      two('saveOrder', edited(order, {notes: 'Gate 4'})),
    ]);
    expect(await column()).toEqual([
      {
        ...order,
        address: 'Dok 9, Antwerpen',
        notes: 'Gate 4',
        lat: null,
        lng: null,
        revision: 2,
      },
    ]);
  });

  test('neither an edit nor a late repeat brings a deleted order back', async () => {
    const [order, clientId] = [newOrder(driver), randomUUID()];
    await one('saveOrder', order, clientId);
    await two('deleteOrder', {id: order.id});
    await one('saveOrder', order, clientId);
    expect(await outcomeOf(one('saveOrder', edited(order, {notes: 'x'})))).toBe(
      'notFound',
    );
    expect(await one('deleteOrder', {id: order.id})).toEqual({writes: []});
    expect(await column()).toEqual([]);
  });

  test("refuses an order for a manager, or at another company's customer", async () => {
    const {customer} = await createTestCompany();
    expect(await outcomeOf(one('saveOrder', newOrder(company.planner2)))).toBe(
      'notADriver',
    );
    expect(
      await outcomeOf(
        one('saveOrder', newOrder(driver, {customerId: customer.id})),
      ),
    ).toBe('unknownCustomer');
  });

  test("a driver's progress notifies nobody, and a stop outlives its cancelled and deleted order", async () => {
    const [order] = await planned('A');
    const day = aWorkday(driver);
    const stop = aStop(day, {orderId: order.id});
    await commitWrites([insert('workdays', day), insert('stops', stop)]);
    await eventually(async () =>
      expect(await column()).toMatchObject([{status: 'in_progress'}]),
    );
    expect(await notifications()).toEqual([]);

    await one('saveOrder', edited(order, {status: 'cancelled'}));
    expect(await column()).toMatchObject([{status: 'cancelled'}]);
    expect(await notifications()).toMatchObject([
      {title: 'Opdracht geannuleerd'},
    ]);
    await one('deleteOrder', {id: order.id});
    expect(await readRecord('stops', stop.id)).toEqual(stop);
  });
});

describe('review', () => {
  let day;
  const stored = () => readRecord('workdays', day.id);

  beforeEach(async () => {
    day = aWorkday(driver, {...SUBMITTED, updatedAt: START + 0.123});
    await commitWrites([insert('workdays', day)]);
  });

  test.each([null, '', ' \n '])(
    'a return needs a comment, not %j',
    async comment => {
      expect(
        await outcomeOf(one('reviewSheet', decided(day, 'returned', comment))),
      ).toBe('commentRequired');
      expect(await stored()).toEqual(day);
    },
  );

  test('a return tells the driver why', async () => {
    await one('reviewSheet', decided(day, 'returned', ' CMR ontbreekt '));
    expect(await stored()).toMatchObject({
      status: 'returned',
      reviewComment: 'CMR ontbreekt',
      reviewedBy: company.planner1.id,
    });
    expect(await notifications()).toMatchObject([
      {
        userId: driver.id,
        body: 'ma. 2 mrt · CMR ontbreekt',
        target: {screen: 'sheet', workdayId: day.id},
      },
    ]);
  });

  test('of two managers deciding at once, one wins and the other is told', async () => {
    const outcomes = await Promise.all([
      outcomeOf(one('reviewSheet', decided(day, 'approved'))),
      outcomeOf(two('reviewSheet', decided(day, 'returned', 'Check'))),
    ]);
    expect([...outcomes].sort()).toEqual(['accepted', 'alreadyDecided']);
    const approved = outcomes[0] === 'accepted';
    expect((await stored()).status).toBe(approved ? 'approved' : 'returned');
    expect(await notifications()).toHaveLength(approved ? 0 : 1);
  });

  test('a decision on an earlier submission does not apply to the resubmitted sheet', async () => {
    await one('reviewSheet', decided(day, 'returned', 'Check'));
    await commitWrites(
      update('workdays', await stored(), {
        status: 'submitted',
        updatedAt: Date.now(),
      }),
    );
    expect(await outcomeOf(two('reviewSheet', decided(day, 'approved')))).toBe(
      'sheetChanged',
    );

    await two('reviewSheet', decided(await stored(), 'approved'));
    expect(await stored()).toMatchObject({
      status: 'approved',
      reviewComment: null,
      reviewedBy: company.planner2.id,
    });
  });

  test('an open day cannot be decided', async () => {
    const open = aWorkday(company.driver2);
    await commitWrites([insert('workdays', open)]);
    expect(await outcomeOf(one('reviewSheet', decided(open, 'approved')))).toBe(
      'sheetChanged',
    );
  });
});
