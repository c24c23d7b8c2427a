import {randomUUID} from 'node:crypto';
import {mapValues} from 'es-toolkit';
import {commitWrites} from '../../functions/src/lib/admin';
import {insert, remove} from '@/domain/changes/writes';
import {groupIdOf} from '@/domain/chat/conversationId';
import {collectionOf, pathOf} from '@/domain/records/tables';
import {createTestCompany, createTestUser} from '../support/emulatorCompany';
import * as records from '../support/emulatorRecords';
import {rulesFor} from '../support/emulatorRules';

const NOBODY = [];
const OWNER = ['owner'];
const OWNER_AND_OFFICE = ['owner', 'manager', 'admin'];
const EVERYONE = [...OWNER_AND_OFFICE, 'anotherDriver'];

const read = who => ({get: who, list: who});
const write = who => ({create: who, update: who, delete: who});
const owned = ({companyId}, fields) => ({
  id: randomUUID(),
  companyId,
  ...fields,
});
const byDriver = owner => [['driverId', '==', owner.id]];

// Per collection: a record of a driver with an open day, a change to it, the
// filters of a list beside the company, and who may do what. The rest is denied.
const collections = {
  companies: {
    record: owner => ({id: owner.companyId, name: 'Test Transport'}),
    change: {name: 'Mine'},
    allowed: {get: EVERYONE},
  },
  users: {
    record: owner => owner,
    change: {language: 'fr'},
    allowed: {
      get: [...EVERYONE, 'deactivatedOwner'],
      list: EVERYONE,
      update: OWNER,
    },
  },
  vehicles: {
    record: owner => owned(owner, {plate: 'A', lastOdometer: 5}),
    change: {lastOdometer: 1},
    allowed: read(EVERYONE),
  },
  trailers: {
    record: owner => owned(owner, {plate: 'A'}),
    change: {plate: 'B'},
    allowed: read(EVERYONE),
  },
  customers: {
    record: owner => owned(owner, {name: 'A', tankCleaningEnabled: false}),
    change: {tankCleaningEnabled: true},
    allowed: read(EVERYONE),
  },
  orders: {
    record: owner => records.anOrder(owner),
    change: {status: 'done'},
    filters: byDriver,
    allowed: read(OWNER_AND_OFFICE),
  },
  places: {
    record: owner => records.aPlace(owner),
    change: {lat: 50},
    allowed: {...read(EVERYONE), ...write(OWNER)},
  },
  workdays: {
    record: owner => records.aWorkday(owner),
    createdWith: day => [insert('dayLocks', records.aLock(day))],
    change: {startOdometer: 120460},
    filters: byDriver,
    allowed: {...read(OWNER_AND_OFFICE), create: OWNER, update: OWNER},
  },
  dayLocks: {
    record: (_, day) => records.aLock(day),
    change: {},
    filters: byDriver,
    allowed: {get: OWNER, create: OWNER, update: OWNER},
  },
  stops: {
    record: (_, day) => records.aStop(day),
    change: {pallets: 2},
    filters: byDriver,
    allowed: {...read(OWNER_AND_OFFICE), ...write(OWNER)},
  },
  activities: {
    record: (_, day) => records.anActivity(day),
    change: {kind: 'traffic'},
    filters: byDriver,
    allowed: {...read(OWNER_AND_OFFICE), ...write(OWNER)},
  },
  locationPoints: {
    record: (_, day) => records.aChunk(day),
    change: {},
    filters: byDriver,
    allowed: {...read(OWNER_AND_OFFICE), create: OWNER, update: OWNER},
  },
  conversations: {
    record: owner =>
      owned(owner, {
        id: groupIdOf(owner.id),
        memberIds: [owner.id, company.planner1.id, company.admin.id],
      }),
    change: {memberIds: []},
    filters: (_, asker) => [['memberIds', 'array-contains', asker?.id ?? '']],
    allowed: {get: OWNER_AND_OFFICE, list: EVERYONE},
  },
  messages: {
    record: owner => records.aMessage(owner, groupIdOf(owner.id)),
    change: {text: 'Something else'},
    allowed: {...read(OWNER_AND_OFFICE), create: OWNER},
  },
  readMarkers: {
    record: owner => records.aMarker(owner, groupIdOf(owner.id)),
    change: {readUpToAt: records.START + 1},
    filters: owner => [['conversationId', '==', groupIdOf(owner.id)]],
    allowed: {...read(OWNER_AND_OFFICE), create: OWNER, update: OWNER},
  },
  notifications: {
    record: owner => owned(owner, {userId: owner.id, title: 'New order'}),
    change: {title: 'Day off'},
    filters: owner => [['userId', '==', owner.id]],
    allowed: read(OWNER),
  },
  cursors: {
    record: owner => records.aCursor(owner, 0, 1),
    change: {prev: 1, seq: 2},
    filters: owner => [['userId', '==', owner.id]],
    allowed: {get: OWNER, create: OWNER, update: OWNER},
  },
  ...Object.fromEntries(
    ['receipts', 'odometerUpdates', 'subscriptions'].map(name => [
      name,
      {
        record: owner => owned(owner, {userId: owner.id}),
        change: {},
        allowed: {},
      },
    ]),
  ),
};

let company;
let others;

beforeAll(async () => {
  company = await createTestCompany();
  others = {
    signedOut: null,
    selfRegistered: {id: randomUUID()},
    anotherDriver: company.driver2,
    manager: company.planner1,
    admin: company.admin,
    deactivatedAdmin: await createTestUser(company.id, {
      role: 'manager',
      isAdmin: true,
      active: false,
    }),
    anotherCompanysAdmin: (await createTestCompany()).admin,
  };
});

/** A new driver's record. It is on the server unless the test is to create it. */
async function arrange(table, operation, ownerFields = {}) {
  const owner = await createTestUser(company.id, ownerFields);
  const day = records.aWorkday(owner);
  const record = collections[table].record(owner, day);
  const existsAlready = ['companies', 'users'].includes(table);
  await commitWrites([
    insert('workdays', day),
    ...(operation === 'create' ? [] : [insert(table, record)]),
  ]);
  return {
    owner,
    record:
      operation === 'create' && existsAlready
        ? {...record, id: randomUUID()}
        : record,
  };
}

function attempt(asker, table, operation, {owner, record}, extra = {}) {
  const {change, filters, createdWith} = collections[table];
  const rules = rulesFor(asker);
  const whole = insert(table, {...record, ...extra});
  return {
    get: () => rules.get(pathOf(whole)),
    list: () =>
      rules.list(collectionOf(table, whole.parentId), [
        ['companyId', '==', company.id],
        ...(filters?.(owner, asker) ?? []),
      ]),
    create: () => rules.commit([whole, ...(createdWith?.(record) ?? [])]),
    update: () =>
      rules.commit([{...whole, op: 'update', payload: {...change, ...extra}}]),
    delete: () => rules.commit([remove(table, record)]),
  }[operation]();
}

describe.each(Object.keys(collections))('%s', table => {
  const {allowed} = collections[table];

  test.each(['get', 'list', 'create', 'update', 'delete'])(
    'who may %s',
    async operation => {
      const target = await arrange(table, operation);
      const former = await arrange(table, operation, {active: false});
      const verdicts = {
        deactivatedOwner: await attempt(former.owner, table, operation, former),
      };
      for (const [name, asker] of Object.entries({
        ...others,
        owner: target.owner,
      }))
        verdicts[name] = await attempt(asker, table, operation, target);

      expect(verdicts).toEqual(
        mapValues(verdicts, (_, name) =>
          (allowed[operation] ?? NOBODY).includes(name) ? 'allowed' : 'denied',
        ),
      );
    },
  );

  for (const operation of ['create', 'update'].filter(each => allowed[each]))
    test(`the owner's ${operation} cannot add a field, or name another owner or company`, async () => {
      const target = await arrange(table, operation);
      const ownerField = [
        'driverId',
        'createdBy',
        'senderId',
        'userId',
        'authSubject',
      ].find(field => field in target.record);
      for (const extra of [
        {plan: 'pro'},
        {entitlements: ['all']},
        {revision: 9},
        {stamps: 'pro'},
        {[ownerField]: company.driver2.id},
        {companyId: others.anotherCompanysAdmin.companyId},
      ])
        expect([
          extra,
          await attempt(target.owner, table, operation, target, extra),
        ]).toEqual([extra, 'denied']);
    });
});
