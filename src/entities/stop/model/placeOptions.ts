import {compact, sortBy, uniq} from 'es-toolkit';
import {byName} from '@/domain/company/byName';
import type {Order} from '@/domain/company/records';
import {openOrdersFor, type PlaceChoice} from '@/domain/day/naming';
import {metresTo} from '@/domain/day/places';
import type {Sheet, Stop} from '@/domain/day/records';
import type {RecordView} from '@/domain/records/tables';
import {arrivalPositionOf} from '@/entities/workday/model/dayActions';

export interface PlaceOption {
  id: string;
  choice: PlaceChoice;
  title: string;
  subtitle: string;
}

const customerNameOf = (
  {customerId}: {customerId: string | null},
  view: RecordView,
): string | undefined => view.get('customers', customerId ?? '')?.name;

function optionOf(
  id: string,
  choice: PlaceChoice,
  words: (string | null | undefined)[],
): PlaceOption {
  const [title = '', ...rest] = uniq(compact(words));
  return {id, choice, title, subtitle: rest.join(' · ')};
}

export function orderNameOf(order: Order, view: RecordView): string {
  return customerNameOf(order, view) ?? order.address;
}

export function orderOptions(
  sheet: Sheet,
  stop: Stop | undefined,
  view: RecordView,
): PlaceOption[] {
  return openOrdersFor(sheet, stop, view).map(order =>
    optionOf(order.id, {orderId: order.id}, [
      orderNameOf(order, view),
      order.address,
      order.reference,
    ]),
  );
}

/** Nearest first where the stop's position is known, and otherwise by name. */
export function knownPlaceOptions(
  stop: Stop | undefined,
  view: RecordView,
): PlaceOption[] {
  const position = arrivalPositionOf(stop?.id);
  const places = byName(view.list('places'), ({label}) => label).map(place => ({
    place,
    metres: position ? metresTo(place, position) : 0,
  }));
  return sortBy(places, ['metres']).map(({place}) =>
    optionOf(place.id, {placeId: place.id}, [
      place.label,
      customerNameOf(place, view),
      place.address,
    ]),
  );
}

export function choiceNameOf(
  choice: PlaceChoice,
  view: RecordView,
): string | undefined {
  if ('label' in choice) return choice.label;
  if ('placeId' in choice) return view.get('places', choice.placeId)?.label;
  const order = view.get('orders', choice.orderId);
  return order && orderNameOf(order, view);
}
