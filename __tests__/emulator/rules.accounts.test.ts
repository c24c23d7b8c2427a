import {randomUUID} from 'node:crypto';
import {range} from 'es-toolkit';
import {commitWrites, readRecord} from '../../functions/src/lib/admin';
import {insert, update} from '@/domain/changes/writes';
import {createTestCompany, createTestUser} from '../support/emulatorCompany';
import {aCursor, aPlace} from '../support/emulatorRecords';
import {rulesFor} from '../support/emulatorRules';

let company, driver, rules;

beforeAll(async () => {
  company = await createTestCompany();
});

beforeEach(async () => {
  driver = await createTestUser(company.id);
  rules = rulesFor(driver);
});

describe('roles', () => {
  test.each([
    {role: 'manager'},
    {isAdmin: true},
    {displayName: 'Admin'},
    {email: 'a@test.example'},
    {language: 'de'},
  ])('a driver cannot give themselves %j', async fields => {
    expect(await rules.commit(update('users', driver, fields))).toBe('denied');
  });

  test('an admin changes a role through the server only', async () => {
    expect(
      await rulesFor(company.admin).commit(
        update('users', driver, {role: 'manager'}),
      ),
    ).toBe('denied');
  });

  test('a deactivated user can neither come back nor read a colleague', async () => {
    const former = await createTestUser(company.id, {active: false});
    expect(
      await rulesFor(former).commit(update('users', former, {active: true})),
    ).toBe('denied');
    expect(await rulesFor(former).get(`users/${driver.id}`)).toBe('denied');
  });

  test('a self-registered account cannot write itself a profile', async () => {
    const id = randomUUID();
    expect(
      await rulesFor({id}).commit([
        insert('users', {...driver, id, authSubject: id}),
      ]),
    ).toBe('denied');
  });

  test("a demoted manager's token opens nothing of the office", async () => {
    const {planner2} = company;
    const listSheets = () =>
      rulesFor(planner2).list('workdays', [['companyId', '==', company.id]]);
    expect(await listSheets()).toBe('allowed');
    await commitWrites(update('users', planner2, {role: 'driver'}));
    expect(await listSheets()).toBe('denied');
  });

  test("a token's company counts only when the user's document agrees", async () => {
    const other = await createTestCompany();
    expect(
      await rulesFor({...driver, companyId: other.id}).get(
        `vehicles/${other.truck1.id}`,
      ),
    ).toBe('denied');
  });
});

describe("the queue's cursor", () => {
  const move = (prev, seq, fields = {}) =>
    insert('cursors', {...aCursor(driver, prev, seq), ...fields});

  test('starts at zero, and moves on only from where it is', async () => {
    for (const [prev, seq, verdict] of [
      [1, 2, 'denied'],
      [0, 0, 'denied'],
      [0, 3, 'allowed'],
      [0, 3, 'denied'],
      [0, 5, 'denied'],
      [4, 5, 'denied'],
      [3, 2, 'denied'],
      [3, 5, 'allowed'],
    ])
      expect([prev, seq, await rules.commit([move(prev, seq)])]).toEqual([
        prev,
        seq,
        verdict,
      ]);
  });

  test('denies a late batch whole', async () => {
    const place = aPlace(driver, {label: 'Newer'});
    await rules.commit([move(0, 2), insert('places', place)]);
    expect(
      await rules.commit([
        move(0, 1),
        insert('places', {...place, label: 'Older'}),
      ]),
    ).toBe('denied');
    expect(await readRecord('places', place.id)).toMatchObject({
      label: 'Newer',
    });
  });

  test.each([
    [0, 'denied'],
    [100, 'allowed'],
    [101, 'denied'],
  ])('a batch of %i changes is %s', async (count, verdict) => {
    expect(
      await rules.commit([move(0, 200, {changeIds: range(count).map(String)})]),
    ).toBe(verdict);
  });

  test('can be read before it exists, until the account is blocked', async () => {
    const path = `cursors/${aCursor(driver, 0, 1).id}`;
    expect(await rules.get(path)).toBe('allowed');
    await commitWrites(update('users', driver, {active: false}));
    expect(await rules.get(path)).toBe('denied');
  });

  test("cannot be planted under a colleague's id", async () => {
    const {id} = aCursor(company.driver2, 0, 1);
    expect(await rules.commit([move(0, 1, {id})])).toBe('denied');
  });
});
