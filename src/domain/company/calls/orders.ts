import {uniq} from 'es-toolkit';
import {array, object, string, type InferType} from 'yup';
import {insert, remove, update, type Write} from '../../changes/writes';
import {runQuery, type Query} from '../../records/query';
import {recordId} from '../fields';
import {inSequence} from '../orderProgress';
import {Refusal} from '../reasons';
import {isActiveDriver, type Order} from '../records';
import {dateSchema, orderSchema} from '../schemas';
import {
  checkIdIsFree,
  ownRecord,
  saveSchema,
  type CallContext,
  type CallRule,
  type Save,
} from './rule';

export const MAX_ORDERS_PER_DAY = 100;

/** One driver's orders of one date. */
type Column = Pick<Order, 'driverId' | 'date'>;

const columnShape = {driverId: recordId, date: dateSchema};

const columnQuery = ({driverId, date}: Column, companyId: string): Query => ({
  table: 'orders',
  where: [
    ['companyId', '==', companyId],
    ['driverId', '==', driverId],
    ['date', '==', date],
  ],
});

const ordersIn = (column: Column, {view, companyId}: CallContext): Order[] =>
  inSequence(runQuery(columnQuery(column, companyId), view.list('orders')));

const plannedSchema = orderSchema.shape({
  ...columnShape,
  /** The other statuses follow the driver's stops. */
  status: string().oneOf(['cancelled'] as const),
});
type Planned = InferType<typeof plannedSchema>;

function addOrder(id: string, fields: Planned, context: CallContext): Write {
  checkIdIsFree(context, 'orders', id);
  const driver = ownRecord(context, 'users', fields.driverId, 'notADriver');
  if (!isActiveDriver(driver)) throw new Refusal('notADriver');
  const column = ordersIn(fields, context);
  if (column.length >= MAX_ORDERS_PER_DAY) throw new Refusal('tooManyOrders');
  return insert('orders', {
    ...fields,
    id,
    companyId: context.companyId,
    sequence: (column.at(-1)?.sequence ?? 0) + 1,
    lat: null,
    lng: null,
    status: 'planned',
  });
}

export const saveOrder: CallRule<Save<Planned>> = {
  access: 'manager',
  schema: saveSchema(plannedSchema),
  reads({id, isNew, fields}, companyId) {
    const queries: Query[] = [{table: 'orders', id}];
    if (fields.customerId)
      queries.push({table: 'customers', id: fields.customerId});
    if (isNew)
      queries.push(
        {table: 'users', id: fields.driverId},
        columnQuery(fields, companyId),
      );
    return queries;
  },
  writes({id, isNew, fields}, context) {
    if (fields.customerId)
      ownRecord(context, 'customers', fields.customerId, 'unknownCustomer');
    if (isNew) return [addOrder(id, fields, context)];
    if (fields.driverId || fields.date)
      throw new Refusal('invalidInput', 'an order keeps its driver and date');
    // Navigate prefers coordinates, and they belong to the old address.
    const position = fields.address ? {lat: null, lng: null} : {};
    return update('orders', ownRecord(context, 'orders', id), {
      ...fields,
      ...position,
    });
  },
};

export const deleteOrder: CallRule<{id: string}> = {
  access: 'manager',
  schema: object({id: recordId}).exact(),
  reads: ({id}) => [{table: 'orders', id}],
  writes: ({id}, context) =>
    context.view.get('orders', id)
      ? [remove('orders', ownRecord(context, 'orders', id))]
      : [],
};

/** Orders that a colleague added meanwhile keep their place; deleted ones are skipped. */
export const reorderOrders: CallRule<Column & {orderIds: string[]}> = {
  access: 'manager',
  schema: object({
    ...columnShape,
    orderIds: array(recordId).required().max(MAX_ORDERS_PER_DAY).strict(),
  }).exact(),
  reads: (column, companyId) => [
    {table: 'users', id: column.driverId},
    columnQuery(column, companyId),
  ],
  writes({orderIds, ...column}, context) {
    ownRecord(context, 'users', column.driverId, 'notADriver');
    const current = ordersIn(column, context);
    const wanted = uniq(orderIds).flatMap(
      id => current.find(order => order.id === id) ?? [],
    );
    return current
      .flatMap(order =>
        orderIds.includes(order.id) ? wanted.splice(0, 1) : order,
      )
      .flatMap((order, i) => update('orders', order, {sequence: i + 1}));
  },
};
