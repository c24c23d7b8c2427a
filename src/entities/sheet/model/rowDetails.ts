import {compact} from 'es-toolkit';
import type {Activity, Place, Stop, Workday} from '@/domain/day/records';
import {useView} from '@/entities/ledger/model/useRecords';
import {formatNumber} from '@/shared/i18n/format';
import {t} from '@/shared/i18n/i18n';

type Part = string | false | null | undefined;

const line = (...parts: Part[]): string => compact(parts).join(' · ');

export const formatKm = (km: number): string => `${formatNumber(km)}\u00a0km`;

const reading = (km: number | null): Part => km !== null && formatKm(km);

/** What a record's ids stand for. */
interface Names {
  place: Place | undefined;
  truck: string | undefined;
  /** Null when driving without one. */
  trailer: string | null | undefined;
}

export function useNames({
  placeId,
  vehicleId,
  trailerId,
}: Partial<
  Record<'placeId' | 'vehicleId' | 'trailerId', string | null>
>): Names {
  return useView(view => ({
    place: view.get('places', placeId ?? ''),
    truck: view.get('vehicles', vehicleId ?? '')?.plate,
    trailer: trailerId && view.get('trailers', trailerId)?.plate,
  }));
}

const trailerOf = ({trailer}: Names): Part =>
  trailer === null ? t('sheet.noTrailer') : trailer;

// Each of these gives the lines under a row's title.

export function startDetails(workday: Workday, names: Names): string[] {
  return [line(names.truck, trailerOf(names)), formatKm(workday.startOdometer)];
}

export function stopDetails(
  stop: Stop,
  name: string | null,
  {place}: Names,
): string[] {
  const {type, consignmentNo, pallets, rollContainers} = stop;
  return compact([
    line(...[place?.label, place?.address].filter(part => part !== name)),
    line(type !== 'other' && t(`orders.types.${type}`), reading(stop.odometer)),
    line(
      consignmentNo && t('sheet.consignmentNo', {number: consignmentNo}),
      pallets !== null && t('sheet.pallets', {count: pallets}),
      rollContainers !== null &&
        t('sheet.rollContainers', {count: rollContainers}),
    ),
    stop.notes,
  ]);
}

export function activityDetails(activity: Activity, names: Names): string[] {
  const {kind, litres, odometer, newOdometer} = activity;
  if (kind === 'trailer_swap') return compact([trailerOf(names)]);
  if (kind === 'truck_swap')
    return [
      t('sheet.oldTruck', {details: line(reading(odometer))}),
      t('sheet.newTruck', {details: line(names.truck, reading(newOdometer))}),
    ];
  return compact([
    line(
      litres !== null && `${formatNumber(litres, 2)}\u00a0L`,
      reading(odometer),
    ),
  ]);
}
