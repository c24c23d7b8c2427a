import {isUndefined, omitBy} from 'es-toolkit';

/** The record with the given fields. Those that are undefined keep their value. */
export function withFields<R extends object>(
  record: R,
  fields: Partial<NoInfer<R>>,
): R {
  return {...record, ...omitBy(fields, isUndefined)};
}

/** The list with the record added, or in place of its old self. */
export function withRecord<R extends {id: string}>(
  records: readonly R[],
  record: R,
): R[] {
  return [...records.filter(({id}) => id !== record.id), record];
}
