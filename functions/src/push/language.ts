import type {Language} from '../../../src/domain/records/base';
import {readRecord} from '../lib/admin';

/** The user's own choice, else the company's default, else English. */
export async function languageOf(userId: string): Promise<Language> {
  const user = await readRecord('users', userId);
  if (user?.language) return user.language;
  const company = user && (await readRecord('companies', user.companyId));
  return company?.defaultLanguage ?? 'en';
}
