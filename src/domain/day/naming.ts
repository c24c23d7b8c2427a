import type {CommandContext} from '../changes/command';
import {insert, update, type Write} from '../changes/writes';
import {routeOf} from '../company/orderProgress';
import type {Order} from '../company/records';
import {cleanText, plainName} from '../input/text';
import type {RecordView} from '../records/tables';
import {metresTo, PLACE_RADIUS_M, placeAt, type Position} from './places';
import {dayLimits, type Place, type Sheet, type Stop} from './records';
import {beside, lengthRefusal, refuse, type Refusal} from './refusal';
import {latestInstantOf} from './spans';

/** Where a stop is: at an order's customer, a known place, or a new one. */
export type PlaceChoice =
  {orderId: string} | {placeId: string} | {label: string};

export interface Naming {
  fields: Partial<Pick<Stop, 'orderId' | 'placeId' | 'customerId' | 'type'>>;
  /** A new place, or one that gains its coordinates. */
  writes: Write[];
}

/** The stop to name, and where the truck stood if that is known. */
export interface Visit {
  sheet: Sheet;
  stop: Stop;
  position: Position | null;
}

export const UNNAMED: Naming = {fields: {}, writes: []};

/** In sequence, the orders that no other stop has taken. */
export function openOrdersFor(
  sheet: Sheet,
  stop: Stop | undefined,
  view: RecordView,
): Order[] {
  const taken = new Set(sheet.stops.map(({orderId}) => orderId));
  return routeOf(
    view,
    sheet.workday.driverId,
    stop?.arrivedAt ?? latestInstantOf(sheet),
  ).filter(
    ({id, status, date}) =>
      id === stop?.orderId ||
      (status === 'planned' &&
        !taken.has(id) &&
        (sheet.workday.status === 'open' || date === sheet.workday.date)),
  );
}

function atKnownPlace(
  place: Place,
  {sheet, stop, position}: Visit,
  {view, userId}: CommandContext,
): Naming {
  const orders = openOrdersFor(sheet, stop, view).filter(
    ({customerId}) => customerId === place.customerId,
  );
  const order =
    orders.find(({address}) => hasAddress(place, address)) ??
    (place.customerId === null ? undefined : orders[0]);
  const gainsPosition =
    position && place.lat === null && place.createdBy === userId;
  return {
    fields: {
      placeId: place.id,
      customerId: place.customerId,
      ...followOrder(stop, order),
    },
    writes: gainsPosition
      ? update('places', place, {lat: position.lat, lng: position.lng})
      : [],
  };
}

const hasAddress = (place: Place, address: string): boolean =>
  place.address !== null && plainName(place.address) === plainName(address);

/** A stop that leaves its order also drops the type that it took from it. */
const followOrder = (stop: Stop, order: Order | undefined): Naming['fields'] =>
  stop.orderId === (order?.id ?? null)
    ? {}
    : {orderId: order?.id ?? null, type: order?.type ?? 'other'};

/** False only when both are located and lie apart. */
const couldBeAt = (place: Place, position: Position | null): boolean =>
  !position || place.lat === null || metresTo(place, position) <= place.radiusM;

function atNewPlace(
  known: Pick<Place, 'label' | 'customerId' | 'address'>,
  visit: Visit,
  context: CommandContext,
): Naming {
  const place: Place = {
    ...known,
    id: context.newId(),
    companyId: context.companyId,
    createdBy: context.userId,
    lat: visit.position?.lat ?? null,
    lng: visit.position?.lng ?? null,
    radiusM: PLACE_RADIUS_M,
    timezone: null,
  };
  return {
    ...atKnownPlace(place, visit, context),
    writes: [insert('places', place)],
  };
}

function atOrder(order: Order, visit: Visit, context: CommandContext): Naming {
  const {customerId, address} = order;
  const {position} = visit;
  const places = context.view
    .list('places')
    .filter(place => place.customerId === customerId);
  const place =
    (position && placeAt(places, position)) ??
    places.find(
      known => hasAddress(known, address) && couldBeAt(known, position),
    );
  const name =
    (customerId && context.view.get('customers', customerId)?.name) || address;
  const {fields, writes} = place
    ? atKnownPlace(place, visit, context)
    : atNewPlace(
        {label: name.slice(0, dayLimits.label), customerId, address},
        visit,
        context,
      );
  return {fields: {...fields, orderId: order.id, type: order.type}, writes};
}

function atLabel(
  typed: string,
  visit: Visit,
  context: CommandContext,
): Naming | Refusal {
  const label = cleanText(typed);
  if (!label) return refuse({cause: 'nameMissing'}, 'placeId');
  const tooLong = beside('placeId', lengthRefusal(label, dayLimits.label));
  if (tooLong) return tooLong;

  const name = plainName(label);
  const place = context.view
    .list('places')
    .find(
      known =>
        plainName(known.label) === name && couldBeAt(known, visit.position),
    );
  if (place) return atKnownPlace(place, visit, context);
  const customer = context.view
    .list('customers')
    .find(known => !known.retired && plainName(known.name) === name);
  return atNewPlace(
    {label, customerId: customer?.id ?? null, address: null},
    visit,
    context,
  );
}

export function nameByChoice(
  choice: PlaceChoice,
  visit: Visit,
  context: CommandContext,
): Naming | Refusal {
  if ('label' in choice) return atLabel(choice.label, visit, context);
  const gone = refuse({cause: 'gone'}, 'placeId');
  if ('orderId' in choice) {
    const order = context.view.get('orders', choice.orderId);
    return order ? atOrder(order, visit, context) : gone;
  }
  const place = context.view.get('places', choice.placeId);
  return place ? atKnownPlace(place, visit, context) : gone;
}

export function nameByPosition(visit: Visit, context: CommandContext): Naming {
  const {view} = context;
  if (!visit.position) return UNNAMED;
  const [next] = openOrdersFor(visit.sheet, visit.stop, view);
  const place = placeAt(view.list('places'), visit.position, next?.customerId);
  return place ? atKnownPlace(place, visit, context) : UNNAMED;
}
