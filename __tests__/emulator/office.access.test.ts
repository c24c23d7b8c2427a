import {randomUUID} from 'node:crypto';
import {auth, commitWrites, readRecord} from '../../functions/src/lib/admin';
import {callKinds} from '../../src/domain/changes/change';
import {insert, update} from '../../src/domain/changes/writes';
import {callerFor} from '../support/emulatorClient';
import {
  createTestCompany,
  createTestUser,
  PASSWORD,
} from '../support/emulatorCompany';
import {anOrder, aWorkday, SUBMITTED} from '../support/emulatorRecords';
import {
  decided,
  edited,
  newAccount,
  newOrder,
  outcomeOf,
  queueOf,
  recordsOf,
} from '../support/officeCalls';

let company, orders, day;
const as = {};

beforeAll(async () => {
  company = await createTestCompany();
  orders = [1, 2, 3].map(sequence => anOrder(company.driver1, {sequence}));
  day = aWorkday(company.driver1, SUBMITTED);
  const leaver = await createTestUser(company.id, {
    role: 'manager',
    isAdmin: true,
  });
  const stranger = {email: `${randomUUID()}@test.example`, password: PASSWORD};
  await auth().createUser(stranger);
  for (const [name, user] of Object.entries({
    nobody: null,
    stranger,
    leaver,
    driver: company.driver1,
    planner: company.planner1,
    admin: company.admin,
    outsider: (await createTestCompany()).admin,
  }))
    as[name] = await queueOf(user);
  await commitWrites([
    ...orders.map(order => insert('orders', order)),
    insert('workdays', day),
    // After signing in, so that the token is still good.
    ...update('users', leaver, {active: false}),
  ]);
});

const everything = () =>
  Promise.all([
    readRecord('companies', company.id),
    auth()
      .getUser(company.driver2.id)
      .then(login => login.passwordHash),
    ...['users', 'vehicles', 'trailers', 'customers', 'orders', 'workdays'].map(
      table => recordsOf(company, table),
    ),
  ]);

async function refusalsOf(kind, attempts) {
  const before = await everything();
  const outcomes = [];
  for (const [caller, input] of attempts)
    outcomes.push(await outcomeOf(as[caller](kind, input)));
  expect(await everything()).toEqual(before);
  return outcomes;
}

/** Per callable: a valid input, and what makes it or its fields malformed. */
const calls = {
  saveOrder: {
    input: () => newOrder(company.driver1),
    badFields: [
      {address: '  '},
      {address: 'x'.repeat(301)},
      {address: {street: 'Kaai'}},
      {date: '2026-02-30'},
      {type: 'lunch'},
      {status: 'done'},
      {sequence: 1},
    ],
  },
  deleteOrder: {
    input: () => ({id: orders[2].id}),
    bad: [{id: 'a/b'}, {id: '__id__'}],
  },
  reorderOrders: {
    input: () => ({
      driverId: company.driver1.id,
      date: day.date,
      orderIds: [orders[1].id, orders[0].id],
    }),
    bad: [{orderIds: 'all'}, {orderIds: Array(101).fill('a')}, {date: 'today'}],
  },
  reviewSheet: {
    input: () => decided(day, 'approved'),
    bad: [{decision: 'open'}, {comment: 'x'.repeat(1001)}],
  },
  saveVehicle: {
    adminOnly: true,
    input: () => edited(company.truck1, {lastOdometer: 5}),
    badFields: [
      {lastOdometer: -1},
      {lastOdometer: 1.5},
      {lastOdometer: 1e7},
      {lastOdometerAt: 1},
    ],
  },
  saveTrailer: {
    adminOnly: true,
    input: () => edited(company.trailer1, {retired: true}),
    badFields: [{plate: ''}, {retired: 'maybe'}],
  },
  saveCustomer: {
    adminOnly: true,
    input: () => edited(company.customer, {tankCleaningEnabled: true}),
    badFields: [{name: null}, {companyId: 'other'}],
  },
  createUser: {
    adminOnly: true,
    input: newAccount,
    foreign: () => [{...newAccount(), id: company.driver1.id}, 'alreadyExists'],
    bad: [{password: 'short'}, {id: 'notAUuid'}],
    badFields: [{email: 'nobody'}, {role: 'owner'}, {companyId: 'other'}],
  },
  updateUser: {
    adminOnly: true,
    input: () => ({id: company.planner2.id, fields: {isAdmin: true}}),
    badFields: [
      {email: 'a@test.example'},
      {companyId: 'other'},
      {active: null},
    ],
  },
  setPassword: {
    adminOnly: true,
    input: () => ({id: company.driver2.id, password: 'another-password'}),
    bad: [{password: 'short'}],
  },
  saveBrand: {
    adminOnly: true,
    input: () => ({brandColor: '#ffcc00'}),
    foreign: () => [{brandColor: '#ffcc00', id: company.id}, 'invalidInput'],
    bad: [
      {brandColor: 'yellowish'},
      {brandColor: '#ffcc0080'},
      {code: 'OTHER'},
    ],
  },
};

describe.each(callKinds)('%s', kind => {
  const {input, adminOnly, foreign, bad = [], badFields = []} = calls[kind];

  test('refuses the signed out, the self-registered, the deactivated and the wrong role', async () => {
    const expected = {
      nobody: 'functions/unauthenticated',
      stranger: 'accountBlocked',
      leaver: 'accountBlocked',
      driver: 'managersOnly',
      ...(adminOnly && {planner: 'adminsOnly'}),
    };
    const attempts = Object.keys(expected).map(caller => [caller, input()]);
    expect(await refusalsOf(kind, attempts)).toEqual(Object.values(expected));
  });

  test("refuses another company's admin", async () => {
    const [sent, reason] = foreign?.() ?? [
      input(),
      expect.stringMatching(/^(notFound|notADriver)$/),
    ];
    expect(await refusalsOf(kind, [['outsider', sent]])).toEqual([reason]);
  });

  test('refuses malformed input', async () => {
    const valid = input();
    const inputs = [
      null,
      'text',
      [],
      {},
      ...[{plan: 'premium'}, ...bad].map(part => ({...valid, ...part})),
      ...badFields.map(part => ({
        ...valid,
        fields: {...valid.fields, ...part},
      })),
    ];
    expect(
      await refusalsOf(
        kind,
        inputs.map(each => ['admin', each]),
      ),
    ).toEqual(inputs.map(() => 'invalidInput'));
  });

  test('answers with what it wrote, and gives a repeat that answer again', async () => {
    const [sent, clientId] = [input(), randomUUID()];
    const before = await everything();
    const answer = await as.admin(kind, sent, clientId);
    const after = await everything();
    expect(after).not.toEqual(before);
    for (const {op, table, id, payload} of answer.writes) {
      const earlier = before.flat().find(record => record.id === id);
      expect(payload.revision).toBe((earlier?.revision ?? 0) + 1);
      expect(await readRecord(table, id)).toEqual(
        op === 'delete' ? undefined : expect.objectContaining(payload),
      );
    }

    expect(await as.admin(kind, sent, clientId)).toEqual(answer);
    expect(await everything()).toEqual(after);
  });
});

describe('lookUpCompany', () => {
  test('gives only the name, colour and language, however the code is typed', async () => {
    const {code} = await createTestCompany();
    const call = await callerFor(null);
    expect(
      await call('lookUpCompany', {code: ` ${code.toLowerCase()} `}),
    ).toEqual({
      name: 'Test Transport',
      brandColor: '#0b5cad',
      defaultLanguage: 'en',
    });
  });

  test.each([{code: 'NOSUCHCODE'}, {code: 'a/b'}, {code: {}}, {}, null])(
    'finds nothing for %j',
    async data => {
      const call = await callerFor(null);
      expect(await outcomeOf(call('lookUpCompany', data))).toBe(
        'functions/not-found',
      );
    },
  );
});
