import {randomBytes, randomUUID} from 'node:crypto';
import {auth, commitWrites} from '../../functions/src/lib/admin';
import {aimAdminAtEmulators} from '../../scripts/lib/emulatorAccess';
import {insert} from '../../src/domain/changes/writes';
import type {
  Company,
  CompanyBrand,
  User,
} from '../../src/domain/company/records';
import {FORMAT_VERSION} from '../../src/domain/records/tables';

aimAdminAtEmulators();

export const PASSWORD = 'test-password';

export const unusedCode = (): string =>
  randomBytes(6).toString('hex').toUpperCase();

export async function createTestUser(
  companyId: string,
  fields: Partial<User> = {},
): Promise<User> {
  const id = fields.id ?? randomUUID();
  const user: User = {
    id,
    companyId,
    authSubject: id,
    email: `${id}@test.example`,
    displayName: 'Extra User',
    role: 'driver',
    isAdmin: false,
    language: null,
    active: true,
    ...fields,
  };
  const {email, role, isAdmin} = user;
  await auth().createUser({uid: id, email, password: PASSWORD});
  await auth().setCustomUserClaims(id, {companyId, role, isAdmin});
  await commitWrites([insert('users', user)]);
  return user;
}

/** A company of its own for each test, so that tests share the emulators without clearing them. */
export async function createTestCompany(brand: Partial<CompanyBrand> = {}) {
  const company: Company = {
    id: randomUUID(),
    code: unusedCode(),
    name: 'Test Transport',
    brandColor: '#0b5cad',
    defaultLanguage: 'en',
    formatVersion: FORMAT_VERSION,
    ...brand,
  };
  const owned = <F>(fields: F) => ({
    id: randomUUID() as string,
    companyId: company.id,
    retired: false,
    ...fields,
  });
  const vehicle = (plate: string) =>
    owned({plate, lastOdometer: 120400, lastOdometerAt: 0});
  const fleet = {
    truck1: vehicle('1-AAA-111'),
    truck2: vehicle('1-BBB-222'),
    trailer1: owned({plate: 'Q-AAA-111'}),
    trailer2: owned({plate: 'Q-BBB-222'}),
    customer: owned({name: 'Plain Foods', tankCleaningEnabled: false}),
    tankCustomer: owned({name: 'Tank Chemicals', tankCleaningEnabled: true}),
  };
  const user = (displayName: string, fields?: Partial<User>) =>
    createTestUser(company.id, {displayName, ...fields});
  const [driver1, driver2, planner1, planner2, admin] = await Promise.all([
    user('Driver One'),
    user('Driver Two'),
    user('Planner One', {role: 'manager'}),
    user('Planner Two', {role: 'manager'}),
    user('Admin', {role: 'manager', isAdmin: true}),
    commitWrites([
      insert('companies', company),
      insert('vehicles', fleet.truck1),
      insert('vehicles', fleet.truck2),
      insert('trailers', fleet.trailer1),
      insert('trailers', fleet.trailer2),
      insert('customers', fleet.customer),
      insert('customers', fleet.tankCustomer),
    ]),
  ]);
  return {...company, ...fleet, driver1, driver2, planner1, planner2, admin};
}

export type TestCompany = Awaited<ReturnType<typeof createTestCompany>>;
