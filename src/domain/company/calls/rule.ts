import {isEqual, pickBy} from 'es-toolkit';
import {lazy, object, type AnyObject, type ObjectSchema} from 'yup';
import type {CommandContext} from '../../changes/command';
import type {Write} from '../../changes/writes';
import type {Query} from '../../records/query';
import type {Table, Tables} from '../../records/tables';
import {flag, recordId} from '../fields';
import {Refusal, type Reason} from '../reasons';
import type {User} from '../records';

export type CallContext = Omit<CommandContext, 'newId'>;

interface Parser<I> {
  validateSync(input: unknown): I;
}

/**
 * What one callable does. The phone runs it on its own copy to show the result
 * at once; the server runs it again in a transaction, and that result counts.
 */
export interface CallRule<I> {
  access: 'manager' | 'admin';
  schema: Parser<I>;
  /** What `writes` looks at. The server loads it into the view. */
  reads(input: I, companyId: string): Query[];
  /** Throws a Refusal. */
  writes(input: I, context: CallContext): Write[];
}

/** A new record has every field. An edit has only those that the user changed. */
export type Save<F> = {id: string} & (
  {isNew: true; fields: F} | {isNew: false; fields: Partial<F>}
);

export function saveSchema<F extends AnyObject>(
  fields: ObjectSchema<F>,
): Parser<Save<F>> {
  return lazy(input =>
    object({
      id: recordId,
      isNew: flag.strict(),
      fields: (input?.isNew === false ? fields.partial() : fields).exact(),
    }).exact(),
  ) as Parser<unknown> as Parser<Save<F>>;
}

/** The fields that differ from what the form opened with. */
export function changedFields<F extends AnyObject>(
  opened: F,
  saved: F,
): Partial<F> {
  return pickBy(saved, (value, field) => !isEqual(value, opened[field]));
}

export function parseInput<I>(schema: Parser<I>, input: unknown): I {
  try {
    return schema.validateSync(input);
  } catch (error) {
    // yup's own message quotes the value, which may be a password.
    throw new Refusal('invalidInput', (error as {path?: string}).path);
  }
}

export function checkAccess(
  access: CallRule<unknown>['access'],
  caller: User | undefined,
): asserts caller is User {
  if (!caller?.active) throw new Refusal('accountBlocked');
  if (caller.role !== 'manager') throw new Refusal('managersOnly');
  if (access === 'admin' && !caller.isAdmin) throw new Refusal('adminsOnly');
}

/** Another company's record is refused as if it did not exist. */
export function ownRecord<T extends Exclude<Table, 'companies'>>(
  {view, companyId}: CallContext,
  table: T,
  id: string,
  reason: Reason = 'notFound',
): Tables[T] {
  const record = view.get(table, id);
  if (!record || record.companyId !== companyId) throw new Refusal(reason);
  return record;
}

export function checkIdIsFree(
  {view}: CallContext,
  table: Table,
  id: string,
): void {
  if (view.get(table, id)) throw new Refusal('alreadyExists');
}
