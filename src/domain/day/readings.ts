import {maxBy, sortBy, sumBy, uniqBy} from 'es-toolkit';
import type {Instant} from '../records/base';
import type {Activity, Sheet} from './records';

/** In the order in which readings of one instant were taken. */
const readingSources = [
  'vehicle',
  'start',
  'stop',
  'refuel',
  'oldTruck',
  'newTruck',
  'end',
] as const;
export type ReadingSource = (typeof readingSources)[number];

export interface Reading {
  /** `vehicle` is the truck's last reading from before this sheet. */
  source: ReadingSource;
  /** The stop, activity, workday or vehicle that holds it. */
  recordId: string;
  vehicleId: string;
  at: Instant;
  km: number;
}

type Placed = Pick<Reading, 'at' | 'source'>;

export function compareReadings(a: Placed, b: Placed): number {
  return (
    a.at - b.at ||
    readingSources.indexOf(a.source) - readingSources.indexOf(b.source)
  );
}

/** Every odometer reading on the sheet in time order, each with its truck. */
export function readingsOf({workday, stops, activities}: Sheet): Reading[] {
  const taken: (Omit<Reading, 'vehicleId'> & {truck?: string | null})[] = [];
  const take = (
    source: ReadingSource,
    recordId: string,
    at: Instant | null,
    km: number | null,
    truck?: string | null,
  ): void => {
    if (km !== null && at !== null)
      taken.push({source, recordId, at, km, truck});
  };
  take('start', workday.id, workday.startedAt, workday.startOdometer);
  take('end', workday.id, workday.closedAt, workday.endOdometer);
  for (const stop of stops)
    take('stop', stop.id, stop.arrivedAt, stop.odometer);
  for (const {
    id,
    kind,
    startedAt,
    odometer,
    newOdometer,
    newVehicleId,
  } of activities) {
    take(kind === 'refuel' ? 'refuel' : 'oldTruck', id, startedAt, odometer);
    take('newTruck', id, startedAt, newOdometer, newVehicleId);
  }

  let {vehicleId} = workday;
  return taken
    .sort((a, b) => compareReadings(a, b) || a.km - b.km)
    .map(({source, recordId, at, km, truck}) => {
      vehicleId = truck ?? vehicleId;
      return {source, recordId, vehicleId, at, km};
    });
}

/** Each pair of consecutive readings with no truck swap between them. */
export function legsOf(sheet: Sheet): {from: Reading; to: Reading}[] {
  return readingsOf(sheet).flatMap((to, index, readings) => {
    const from = readings[index - 1];
    return from && to.source !== 'newTruck' ? [{from, to}] : [];
  });
}

/** Summed per truck, up to the last reading so far. */
export function odometerKmOf(sheet: Sheet): number {
  return Math.max(
    0,
    sumBy(legsOf(sheet), ({from, to}) => to.km - from.km),
  );
}

/** The last reading of each truck on the sheet. */
export function lastReadingsOf(sheet: Sheet): Reading[] {
  return sortBy(
    uniqBy(readingsOf(sheet).reverse(), reading => reading.vehicleId),
    ['at'],
  );
}

/** The truck and trailer in use at a time, or after the last swap. */
export function rigOf(
  {workday, activities}: Sheet,
  at: Instant = Infinity,
): {vehicleId: string; trailerId: string | null} {
  const lastSwap = (kind: Activity['kind']): Activity | undefined =>
    maxBy(
      activities.filter(swap => swap.kind === kind && swap.startedAt <= at),
      swap => swap.startedAt,
    );
  const trailerSwap = lastSwap('trailer_swap');
  return {
    vehicleId: lastSwap('truck_swap')?.newVehicleId ?? workday.vehicleId,
    trailerId: trailerSwap ? trailerSwap.newTrailerId : workday.trailerId,
  };
}
