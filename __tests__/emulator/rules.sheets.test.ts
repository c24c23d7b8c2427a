import {range} from 'es-toolkit';
import {commitWrites} from '../../functions/src/lib/admin';
import {insert, remove, update} from '@/domain/changes/writes';
import {stopTypes} from '@/domain/company/records';
import {activityKinds, dayLimits} from '@/domain/day/records';
import {eventually} from '../support/emulatorClient';
import {createTestCompany, createTestUser} from '../support/emulatorCompany';
import {
  aChunk,
  aCursor,
  aLock,
  anActivity,
  aPlace,
  aStop,
  aWorkday,
  START,
  SUBMITTED,
} from '../support/emulatorRecords';
import {rulesFor} from '../support/emulatorRules';

let company, driver, rules;

beforeAll(async () => {
  company = await createTestCompany();
});

beforeEach(async () => {
  driver = await createTestUser(company.id);
  rules = rulesFor(driver);
});

const start = day => [insert('workdays', day), insert('dayLocks', aLock(day))];

async function sheetIn(status, owner = driver) {
  const day = aWorkday(owner, status === 'open' ? {} : {...SUBMITTED, status});
  const [stop, activity] = [aStop(day), anActivity(day)];
  await commitWrites([
    ...start(day),
    insert('stops', stop),
    insert('activities', activity),
  ]);
  return {day, stop, activity};
}

describe('starting a day', () => {
  test('one batch holds the day, its lock and a hundred records', async () => {
    const day = aWorkday(driver);
    const entries = range(50).flatMap(() => [
      insert('places', aPlace(driver)),
      insert('stops', aStop(day)),
      insert('activities', anActivity(day)),
    ]);
    expect(await rules.get(`workdays/${day.id}`)).toBe('allowed');
    expect(
      await rules.commit([
        insert('cursors', aCursor(driver, 0, 100)),
        ...start(day),
        ...entries,
      ]),
    ).toBe('allowed');
  });

  test('needs its lock', async () => {
    expect(await rules.commit([insert('workdays', aWorkday(driver))])).toBe(
      'denied',
    );
  });

  test('a second open day on one date is denied until the first is submitted', async () => {
    const {day} = await sheetIn('open');
    const second = aWorkday(driver);
    expect(await rules.commit(start(second))).toBe('denied');
    expect(await rules.commit(update('workdays', day, SUBMITTED))).toBe(
      'allowed',
    );
    expect(await rules.commit(start(second))).toBe('allowed');
  });

  test('of two phones that start at once, one wins', async () => {
    // The emulator may abort both, which the queue answers by sending again.
    const send = day => eventually(() => rules.commit(start(day)));
    const verdicts = await Promise.all(
      [aWorkday(driver), aWorkday(driver)].map(send),
    );
    expect(verdicts.sort()).toEqual(['allowed', 'denied']);
  });

  test("an open day moves to another date only with that date's lock, and frees its own", async () => {
    const {day} = await sheetIn('open');
    const moved = {...day, date: '2026-03-01'};
    const move = update('workdays', day, moved);
    expect(await rules.commit(move)).toBe('denied');
    expect(
      await rules.commit([...move, insert('dayLocks', aLock(moved))]),
    ).toBe('allowed');
    expect(await rules.commit(start(aWorkday(driver)))).toBe('allowed');
  });

  test('the lock of an open day cannot be pointed at an older sheet', async () => {
    const {day: older} = await sheetIn('submitted');
    await sheetIn('open');
    expect(await rules.commit([insert('dayLocks', aLock(older))])).toBe(
      'denied',
    );
  });

  test('a manager has no day', async () => {
    expect(
      await rulesFor(company.admin).commit(start(aWorkday(company.admin))),
    ).toBe('denied');
  });

  test.each([
    SUBMITTED,
    {...SUBMITTED, status: 'approved'},
    {reviewedBy: 'someone'},
    {reviewComment: 'Fine'},
    {closedAt: START},
    {date: 'Monday'},
    {vehicleId: 'vehicles/1'},
    {startOdometer: dayLimits.odometer + 1},
    {startOdometer: '120450'},
    {gpsKm: -1},
    {
      live: {
        state: 'driving',
        since: START,
        stopName: null,
        missing: {place: {}},
      },
    },
    {
      live: {
        state: 'driving',
        since: START,
        stopName: null,
        missing: {},
        plan: 'pro',
      },
    },
  ])('not with %j', async fields => {
    expect(await rules.commit(start(aWorkday(driver, fields)))).toBe('denied');
  });

  test("the last update is the server's time", async () => {
    expect(await rules.commit(start(aWorkday(driver)), {ownClock: true})).toBe(
      'denied',
    );
  });
});

describe.each([
  ['open', 'allowed'],
  ['returned', 'allowed'],
  ['submitted', 'denied'],
  ['approved', 'denied'],
])('on a sheet that is %s', (status, verdict) => {
  test(`every edit is ${verdict}`, async () => {
    const {day, stop, activity} = await sheetIn(status);
    const touch = update('workdays', day, {startOdometer: 120460});
    const edits = [
      insert('stops', aStop(day)),
      insert('stops', stop),
      ...update('stops', stop, {pallets: 3}),
      remove('stops', stop),
      insert('activities', anActivity(day)),
      ...update('activities', activity, {kind: 'wait'}),
      remove('activities', activity),
    ];
    for (const batch of [
      touch,
      ...edits.flatMap(edit => [[edit], [edit, ...touch]]),
    ])
      expect([batch, await rules.commit(batch)]).toEqual([batch, verdict]);
  });

  test('the driver neither reviews nor reopens it', async () => {
    const {day} = await sheetIn(status);
    for (const write of [
      {...SUBMITTED, status: 'approved'},
      {...SUBMITTED, status: 'returned'},
      {status: 'open', closedAt: null, endOdometer: null},
      {reviewComment: 'Fine'},
      {reviewedBy: driver.id},
    ].flatMap(fields => update('workdays', day, fields)))
      expect([write, await rules.commit([write])]).toEqual([write, 'denied']);
  });
});

describe('submitting', () => {
  test('ends a running activity in the same batch', async () => {
    const {day, activity} = await sheetIn('open');
    expect(
      await rules.commit([
        ...update('activities', activity, {endedAt: SUBMITTED.closedAt}),
        ...update('workdays', day, SUBMITTED),
      ]),
    ).toBe('allowed');
  });

  test.each([{endOdometer: null}, {closedAt: null}, {closedAt: START - 1}])(
    'not with %j',
    async fields => {
      const {day} = await sheetIn('open');
      expect(
        await rules.commit(update('workdays', day, {...SUBMITTED, ...fields})),
      ).toBe('denied');
    },
  );

  test("a returned sheet's end can be corrected and sent again", async () => {
    const {day} = await sheetIn('returned');
    await commitWrites(
      update('workdays', day, {
        revision: 1,
        reviewComment: 'Check the end',
        reviewedBy: company.admin.id,
      }),
    );
    expect(
      await rules.commit(
        update('workdays', day, {
          closedAt: day.closedAt - 1,
          endOdometer: 120690,
        }),
      ),
    ).toBe('allowed');
    expect(
      await rules.commit(update('workdays', day, {status: 'submitted'})),
    ).toBe('allowed');
  });
});

describe.each([
  ['stops', aStop],
  ['activities', anActivity],
  ['locationPoints', aChunk],
])('%s', (table, make) => {
  test("go under nobody else's day, and under no day that is missing", async () => {
    const {day} = await sheetIn('open', company.driver2);
    for (const parent of [{...day, driverId: driver.id}, aWorkday(driver)])
      expect(await rules.commit([insert(table, make(parent))])).toBe('denied');
  });

  test("cannot take over another driver's record", async () => {
    const theirs = make((await sheetIn('open', company.driver2)).day);
    await commitWrites([insert(table, theirs)]);
    const {day} = await sheetIn('open');
    expect(
      await rules.commit([insert(table, {...make(day), id: theirs.id})]),
    ).toBe('denied');
  });
});

test('Undo deletes records that never arrived', async () => {
  const day = aWorkday(driver);
  expect(
    await rules.commit([
      remove('stops', aStop(day)),
      remove('activities', anActivity(day)),
      remove('places', aPlace(driver)),
    ]),
  ).toBe('allowed');
});

test('a stop cannot be moved off an approved sheet', async () => {
  const {stop} = await sheetIn('approved');
  const {day} = await sheetIn('open');
  expect(await rules.commit(update('stops', stop, {workdayId: day.id}))).toBe(
    'denied',
  );
});

test.each(['workdays', 'stops', 'activities', 'locationPoints', 'orders'])(
  "a driver cannot list the whole company's %s",
  async table => {
    expect(await rules.list(table, [['companyId', '==', company.id]])).toBe(
      'denied',
    );
  },
);

describe('values', () => {
  const text = length => 'é'.repeat(length);
  const make = {
    stops: aStop,
    activities: anActivity,
    places: (_, fields) => aPlace(driver, fields),
  };

  test.each([
    ['stops', 'odometer', dayLimits.odometer, dayLimits.odometer + 1],
    ['stops', 'pallets', dayLimits.count, dayLimits.count + 1],
    ['stops', 'pallets', 0, -1],
    ['stops', 'rollContainers', dayLimits.count, 1.5],
    [
      'stops',
      'consignmentNo',
      text(dayLimits.consignmentNo),
      text(dayLimits.consignmentNo + 1),
    ],
    ['stops', 'notes', text(dayLimits.notes), text(dayLimits.notes + 1)],
    ['stops', 'departedAt', SUBMITTED.closedAt, START],
    ['stops', 'amended', ['arrivedAt'], ['plan']],
    ['stops', 'type', 'pickup', 'picnic'],
    ['activities', 'litres', dayLimits.litres, dayLimits.litres + 0.5],
    ['activities', 'litres', 412.5, 0],
    ['activities', 'endedAt', SUBMITTED.closedAt, START],
    ['activities', 'kind', 'wash', 'nap'],
    ['places', 'label', text(dayLimits.label), text(dayLimits.label + 1)],
    ['places', 'lat', -90, 91],
    ['places', 'lng', 180, null],
  ])('%s.%s has its limit', async (table, field, good, bad) => {
    const {day} = await sheetIn('open');
    const save = value =>
      rules.commit([insert(table, make[table](day, {[field]: value}))]);
    expect([await save(good), await save(bad)]).toEqual(['allowed', 'denied']);
  });

  test('every kind and type that the app knows is accepted', async () => {
    const {day} = await sheetIn('open');
    expect(
      await rules.commit([
        ...activityKinds.map(kind =>
          insert('activities', anActivity(day, {kind})),
        ),
        ...stopTypes.map(type => insert('stops', aStop(day, {type}))),
        insert('places', aPlace(driver, {lat: null, lng: null})),
      ]),
    ).toBe('allowed');
  });

  test('no field may be left out', async () => {
    const {day} = await sheetIn('open');
    const {notes: _, ...incomplete} = aStop(day);
    expect(await rules.commit([insert('stops', incomplete)])).toBe('denied');
  });
});

describe('points', () => {
  test.each(['open', 'submitted', 'returned', 'approved'])(
    'inside a day that is %s arrive, also twice',
    async status => {
      const {day} = await sheetIn(status);
      const writes = [
        insert('locationPoints', aChunk(day, [START, SUBMITTED.closedAt])),
      ];
      expect([await rules.commit(writes), await rules.commit(writes)]).toEqual([
        'allowed',
        'allowed',
      ]);
    },
  );

  test.each([
    ['before the start', [START - 2, START - 1]],
    ['after the end', [START, SUBMITTED.closedAt + 1]],
    ['over 200 to a document', range(START, START + 201)],
  ])('%s are denied', async (_, times) => {
    const {day} = await sheetIn('submitted');
    expect(
      await rules.commit([insert('locationPoints', aChunk(day, times))]),
    ).toBe('denied');
  });

  test('arrive when the start was moved into their chunk', async () => {
    const {day} = await sheetIn('open');
    expect(
      await rules.commit([
        insert('locationPoints', aChunk(day, [START - 1, START])),
      ]),
    ).toBe('allowed');
  });

  test('are never rewritten', async () => {
    const chunk = aChunk((await sheetIn('open')).day);
    await commitWrites([insert('locationPoints', chunk)]);
    expect(
      await rules.commit(update('locationPoints', chunk, {points: []})),
    ).toBe('denied');
  });
});
