import type {AnyObject, ObjectSchema} from 'yup';
import {insert, update} from '../../changes/writes';
import {plainName} from '../../input/text';
import type {Instant} from '../../records/base';
import type {Query} from '../../records/query';
import type {Tables} from '../../records/tables';
import {Refusal} from '../reasons';
import {
  brandSchema,
  customerSchema,
  trailerSchema,
  vehicleSchema,
} from '../schemas';
import {
  checkIdIsFree,
  ownRecord,
  saveSchema,
  type CallRule,
  type Save,
} from './rule';

/** `1-ABC-123` and `1 abc 123` are one plate. */
const spelling = (label: string): string =>
  plainName(label).replace(/[\s.-]/g, '');

/** Saves a record of an admin's list, in which no two records share `key`. */
function listRule<
  T extends 'vehicles' | 'trailers' | 'customers',
  F extends AnyObject,
>(
  table: T,
  key: 'plate' | 'name',
  schema: ObjectSchema<F>,
  derive?: (fields: Partial<F>, now: Instant) => Partial<Tables[T]>,
): CallRule<Save<F>> {
  return {
    access: 'admin',
    schema: saveSchema(schema),
    reads({id, fields}, companyId) {
      const all: Query = {table, where: [['companyId', '==', companyId]]};
      return fields[key] ? [{table, id}, all] : [{table, id}];
    },
    writes({id, isNew, fields}, context) {
      const {view, companyId, now} = context;
      const label = fields[key];
      const isTwin = (other: Tables[T]): boolean =>
        other.id !== id &&
        spelling(Reflect.get(other, key) as string) === spelling(`${label}`);
      if (label && view.list(table).some(isTwin))
        throw new Refusal(`${key}Taken`);
      const entered: object = {...fields, ...derive?.(fields, now)};
      const values = entered as Tables[T];
      if (!isNew) return update(table, ownRecord(context, table, id), values);
      checkIdIsFree(context, table, id);
      return [insert(table, {...values, id, companyId})];
    },
  };
}

export const saveVehicle = listRule(
  'vehicles',
  'plate',
  vehicleSchema,
  ({lastOdometer}, now) =>
    lastOdometer === undefined ? {} : {lastOdometerAt: now},
);

export const saveTrailer = listRule('trailers', 'plate', trailerSchema);

export const saveCustomer = listRule('customers', 'name', customerSchema);

export const saveBrand: CallRule<{brandColor: string}> = {
  access: 'admin',
  schema: brandSchema.exact(),
  reads: (_, companyId) => [{table: 'companies', id: companyId}],
  writes(brand, {view, companyId}) {
    const company = view.get('companies', companyId);
    if (!company) throw new Refusal('notFound');
    return update('companies', company, brand);
  },
};
