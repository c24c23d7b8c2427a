import {randomUUID} from 'node:crypto';
import type {InferType} from 'yup';
import {insert, remove} from '../../../src/domain/changes/writes';
import {newUser} from '../../../src/domain/company/calls/users';
import {Refusal} from '../../../src/domain/company/reasons';
import type {Company, User} from '../../../src/domain/company/records';
import {companySchema, loginSchema} from '../../../src/domain/company/schemas';
import {FORMAT_VERSION} from '../../../src/domain/records/tables';
import {commitWrites, db, readQuery, stageWrites} from '../lib/admin';
import {createLogin} from './logins';
import {companyByCode} from './queries';

// For whoever holds the project's credentials. No callable leads here.
// Each function throws yup's ValidationError or a Refusal.

type NewCompany = InferType<typeof companySchema> & {id?: string};
type NewAccount = InferType<typeof loginSchema> & {
  id?: string;
  companyId: string;
};

export async function createCompany({
  id = randomUUID(),
  ...fields
}: NewCompany): Promise<Company> {
  const company = {
    ...companySchema.validateSync(fields, {stripUnknown: true}),
    id,
    formatVersion: FORMAT_VERSION,
  };
  // A throw in here is rolled back unawaited, so a script would exit with the lock held.
  const holder = await db().runTransaction(async transaction => {
    const [found] = await readQuery(companyByCode(company.code), transaction);
    if (!found) stageWrites(transaction, [insert('companies', company)]);
    return found;
  });
  if (holder) throw new Refusal('alreadyExists', company.code);
  return company;
}

export async function createAccount({
  id = randomUUID(),
  companyId,
  ...fields
}: NewAccount): Promise<User> {
  const account = loginSchema.validateSync(fields);
  const user = newUser(id, companyId, account);
  await createLogin(user, account.password);
  await commitWrites([insert('users', user)]);
  return user;
}

/** A company with its first admin, or neither. */
export async function foundCompany(
  fields: NewCompany,
  login: Pick<NewAccount, 'email' | 'password' | 'displayName'>,
): Promise<{company: Company; admin: User}> {
  const company = await createCompany(fields);
  try {
    const admin = await createAccount({
      ...login,
      companyId: company.id,
      role: 'manager',
      isAdmin: true,
    });
    return {company, admin};
  } catch (error) {
    await commitWrites([remove('companies', company)]);
    throw error;
  }
}
