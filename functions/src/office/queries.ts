import type {Query} from '../../../src/domain/records/query';

export function companyByCode(code: string): Query<'companies'> {
  return {table: 'companies', where: [['code', '==', code]], limit: 1};
}
