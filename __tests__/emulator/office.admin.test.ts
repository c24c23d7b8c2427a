import {randomUUID} from 'node:crypto';
import {omit} from 'es-toolkit';
import {
  auth,
  commitWrites,
  db,
  readRecord,
} from '../../functions/src/lib/admin';
import {foundCompany} from '../../functions/src/office/provision';
import {insert, update} from '../../src/domain/changes/writes';
import {callerFor} from '../support/emulatorClient';
import {createTestCompany, PASSWORD} from '../support/emulatorCompany';
import {aWorkday, SUBMITTED} from '../support/emulatorRecords';
import {
  created,
  edited,
  newAccount,
  newOrder,
  outcomeOf,
  queueOf,
  recordsOf,
} from '../support/officeCalls';

let company, admin;

beforeEach(async () => {
  company = await createTestCompany();
  admin = await queueOf(company.admin);
});

const change = (user, fields, caller = admin, clientId = undefined) =>
  outcomeOf(caller('updateUser', {id: user.id, fields}, clientId));
const signIn = (user, password) => outcomeOf(callerFor(user, password));
const claimsOf = async ({id}) => (await auth().getUser(id)).customClaims;

describe('fleet', () => {
  test('a new plate leaves alone the reading that a sheet brought meanwhile; a correction dates it', async () => {
    const truck = company.truck1;
    await commitWrites(
      update('vehicles', truck, {lastOdometer: 120900, lastOdometerAt: 5}),
    );
    await admin('saveVehicle', edited(truck, {plate: ' 2-new-222 '}));
    expect(await readRecord('vehicles', truck.id)).toMatchObject({
      plate: '2-NEW-222',
      lastOdometer: 120900,
      lastOdometerAt: 5,
    });

    const before = Date.now();
    await admin('saveVehicle', edited(truck, {lastOdometer: 120090}));
    const corrected = await readRecord('vehicles', truck.id);
    expect(corrected).toMatchObject({lastOdometer: 120090, revision: 2});
    expect(corrected.lastOdometerAt).toBeGreaterThanOrEqual(before);
  });

  test('a plate or a name is listed once, however it is spelled', async () => {
    const trailer = created({plate: 'q aaa.111', retired: false});
    expect(await outcomeOf(admin('saveTrailer', trailer))).toBe('plateTaken');
    const rename = edited(company.tankCustomer, {name: 'PLAIN  foods'});
    expect(await outcomeOf(admin('saveCustomer', rename))).toBe('nameTaken');
  });

  test("a new record cannot take the id of another company's", async () => {
    const {trailer1} = await createTestCompany();
    const trailer = {...created({plate: 'X', retired: false}), id: trailer1.id};
    expect(await outcomeOf(admin('saveTrailer', trailer))).toBe(
      'alreadyExists',
    );
    expect(await readRecord('trailers', trailer1.id)).toEqual(trailer1);
  });
});

describe('users', () => {
  test('a new user can sign in and has claims; a driver is never an admin', async () => {
    const email = `${randomUUID()}@test.example`;
    const account = newAccount({
      email: ` ${email.toUpperCase()} `,
      isAdmin: true,
    });
    await admin('createUser', account);
    const claims = {companyId: company.id, role: 'driver', isAdmin: false};
    expect(await claimsOf(account)).toEqual(claims);
    expect(await readRecord('users', account.id)).toMatchObject({
      ...claims,
      email,
      authSubject: account.id,
      active: true,
    });
    expect(await signIn({email}, account.password)).toBe('accepted');
  });

  test('no receipt holds a password, and a repeat without it gets the first answer', async () => {
    const [account, clientId] = [newAccount(), randomUUID()];
    const answer = await admin('createUser', account, clientId);
    const receipt = await db()
      .doc(`receipts/${company.admin.id}_createUser_${clientId}`)
      .get();
    expect(JSON.stringify(receipt.data())).toContain(account.fields.email);
    expect(JSON.stringify(receipt.data())).not.toContain(account.password);
    expect(
      await admin('createUser', omit(account, ['password']), clientId),
    ).toEqual(answer);
  });

  test('a call that lost its password in a restart is refused for that', async () => {
    const account = omit(newAccount(), ['password']);
    expect(await outcomeOf(admin('createUser', account))).toBe('passwordLost');
    expect(await readRecord('users', account.id)).toBeUndefined();
    expect(
      await outcomeOf(admin('setPassword', {id: company.driver1.id})),
    ).toBe('passwordLost');
  });

  test('a creation that stopped after making the login is finished by the retry', async () => {
    const {password, ...account} = newAccount();
    await auth().createUser({
      uid: account.id,
      email: account.fields.email,
      password,
    });
    await admin('createUser', account);
    expect(await claimsOf(account)).toMatchObject({companyId: company.id});
  });

  test('an email that any company uses is refused', async () => {
    const account = newAccount({
      email: (await createTestCompany()).driver1.email,
    });
    expect(await outcomeOf(admin('createUser', account))).toBe('emailTaken');
    expect(await readRecord('users', account.id)).toBeUndefined();
  });

  test('a new password replaces the old, and a late repeat does not undo a newer one', async () => {
    const {id} = company.driver1;
    const [first, clientId] = [{id, password: 'first-password'}, randomUUID()];
    await admin('setPassword', first, clientId);
    await admin('setPassword', {id, password: 'second-password'});
    await admin('setPassword', first, clientId);
    expect(await signIn(company.driver1, PASSWORD)).toBe('auth/wrong-password');
    expect(await signIn(company.driver1, 'second-password')).toBe('accepted');
  });

  test('deactivation blocks sign-in until it is undone', async () => {
    await change(company.driver1, {active: false});
    expect(await signIn(company.driver1, PASSWORD)).toBe('auth/user-disabled');
    await change(company.driver1, {active: true});
    expect(await signIn(company.driver1, PASSWORD)).toBe('accepted');
  });

  test('a demoted manager is refused at once, on the old token too', async () => {
    const planner = await queueOf(company.planner1);
    await change(company.planner1, {role: 'driver'});
    expect(await claimsOf(company.planner1)).toMatchObject({role: 'driver'});
    expect(
      await outcomeOf(planner('saveOrder', newOrder(company.driver1))),
    ).toBe('managersOnly');
  });

  test('a driver becomes a manager only once their day is submitted', async () => {
    const day = aWorkday(company.driver1);
    await commitWrites([insert('workdays', day)]);
    expect(await change(company.driver1, {role: 'manager'})).toBe(
      'dayStillOpen',
    );
    await commitWrites(update('workdays', day, SUBMITTED));
    expect(await change(company.driver1, {role: 'manager'})).toBe('accepted');
  });

  test('the last admin cannot be removed in any way', async () => {
    for (const fields of [{isAdmin: false}, {active: false}, {role: 'driver'}])
      expect(await change(company.admin, fields)).toBe('lastAdmin');
  });

  test('two admins stepping down at once leave one', async () => {
    await change(company.planner1, {isAdmin: true});
    const second = await queueOf(company.planner1);
    const outcomes = await Promise.all([
      change(company.admin, {isAdmin: false}),
      change(company.planner1, {isAdmin: false}, second),
    ]);
    expect(outcomes.sort()).toEqual(['accepted', 'lastAdmin']);
    expect(
      (await recordsOf(company, 'users')).filter(user => user.isAdmin),
    ).toHaveLength(1);
  });

  test('an admin who stepped down still gets the answer that was lost', async () => {
    await change(company.planner1, {isAdmin: true});
    const stepDown = [company.admin, {isAdmin: false}, admin, randomUUID()];
    expect([await change(...stepDown), await change(...stepDown)]).toEqual([
      'accepted',
      'accepted',
    ]);
  });
});

test('founding a company refuses a used code, and a refused admin leaves the code free', async () => {
  const fields = {
    code: `N${company.code.slice(1)}`,
    name: 'New Haulage',
    brandColor: 'FC0',
    defaultLanguage: 'fr',
  };
  const login = {
    email: `${randomUUID()}@test.example`,
    password: PASSWORD,
    displayName: 'First Admin',
  };
  await expect(
    foundCompany({...fields, code: company.code}, login),
  ).rejects.toMatchObject({reason: 'alreadyExists'});
  await expect(
    foundCompany(fields, {...login, email: company.admin.email}),
  ).rejects.toMatchObject({reason: 'emailTaken'});

  const founded = await foundCompany(fields, login);
  expect(await readRecord('companies', founded.company.id)).toMatchObject({
    code: fields.code,
    brandColor: '#ffcc00',
  });
  expect(await claimsOf(founded.admin)).toEqual({
    companyId: founded.company.id,
    role: 'manager',
    isAdmin: true,
  });
});
