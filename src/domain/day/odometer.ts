import {maxBy, partition, takeWhile} from 'es-toolkit';
import {numberRefusal} from '../input/numbers';
import type {Instant} from '../records/base';
import type {RecordView} from '../records/tables';
import {MAX_SPEED_KMH} from '../track/fixes';
import {HOUR} from './dates';
import {
  compareReadings,
  lastReadingsOf,
  legsOf,
  readingsOf,
  type Reading,
} from './readings';
import type {Sheet} from './records';
import {refuse, type Refusal} from './refusal';
import {sheetOf} from './sheet';
import {horizonOf} from './spans';

/** Odometers show whole kilometres, so this much difference is rounding. */
const ROUNDING_KM = 1;
const GPS_TOLERANCE = {share: 0.1, km: 20};
const UNRECORDED_KM = 2000;

/** Where on a sheet a reading belongs. */
export type OdometerSlot = {
  /** The stop or activity, if it exists already. */
  recordId?: string;
  /** Left out for the present, and for the sheet's end. */
  at?: Instant;
} & (
  | {source: 'stop' | 'refuel' | 'oldTruck' | 'end'}
  | {source: 'start' | 'newTruck'; vehicleId: string}
);

export interface Neighbours {
  at: Instant;
  /** The driver takes the truck over here, so no leg of theirs leads up to it. */
  takesOver: boolean;
  previous: Reading | undefined;
  next: Reading | undefined;
}

/** The office's last reading, or a later one on a sheet whose Submit is still on its way. */
function lastReadingOf(
  view: RecordView,
  vehicleId: string,
): Reading | undefined {
  const vehicle = view.get('vehicles', vehicleId);
  if (!vehicle) return undefined;
  const unsent = view
    .list('workdays')
    .filter(({closedAt, updatedAt}) => (closedAt ?? 0) > (updatedAt ?? 0))
    .flatMap(({id}) => sheetOf(view, id) ?? [])
    .flatMap(lastReadingsOf)
    .filter(reading => reading.vehicleId === vehicleId);
  const {lastOdometerAt: at, lastOdometer: km} = vehicle;
  const office: Reading = {
    source: 'vehicle',
    recordId: vehicleId,
    vehicleId,
    at,
    km,
  };
  return maxBy([office, ...unsent], reading => reading.at);
}

/** The nearest readings of the same truck before and after a slot. No sheet means Start day. */
export function neighboursOf(
  slot: OdometerSlot,
  sheet: Sheet | undefined,
  view: RecordView,
  now: Instant,
): Neighbours {
  const {source} = slot;
  const at = slot.at ?? (sheet ? horizonOf(sheet, now) : now);
  const isOwn = (reading: Reading): boolean =>
    source === 'start' || source === 'end'
      ? reading.source === source
      : reading.recordId === slot.recordId;
  const [before, after] = partition(
    (sheet ? readingsOf(sheet) : []).filter(reading => !isOwn(reading)),
    reading =>
      reading.source === 'start' || compareReadings(reading, {at, source}) <= 0,
  );
  const untilSwap = takeWhile(after, reading => reading.source !== 'newTruck');
  const takesOver = 'vehicleId' in slot;
  const vehicleId = takesOver ? slot.vehicleId : before.at(-1)?.vehicleId;
  const onThisTruck = (reading: Reading): boolean =>
    reading.vehicleId === vehicleId;

  const known = takesOver ? lastReadingOf(view, slot.vehicleId) : undefined;
  const knownEarlier =
    known && known.at <= (slot.at ?? Infinity) ? known : undefined;
  return {
    at,
    takesOver,
    previous: before.filter(onThisTruck).at(-1) ?? knownEarlier,
    next:
      (source === 'oldTruck' ? undefined : untilSwap[0]) ??
      after.slice(untilSwap.length).find(onThisTruck),
  };
}

/** `disputedKm` is the truck's last reading, when the driver reported it as wrong. */
export function odometerRefusal(
  km: number,
  {previous, next}: Neighbours,
  disputedKm: number | null = null,
): Refusal | undefined {
  const invalid = numberRefusal('odometer', km);
  if (invalid) return invalid;
  if (next && km > next.km) return refuse({cause: 'aboveNext', reading: next});
  const isDisputed =
    previous?.source === 'vehicle' && previous.km === disputedKm;
  return previous && km < previous.km && !isDisputed
    ? refuse({cause: 'belowPrevious', reading: previous})
    : undefined;
}

export type OdometerDoubt = {type: 'confirm'; legKm: number} & (
  | {cause: 'differsFromGps'; gpsKm: number}
  | {cause: 'tooFast'; elapsedMs: number}
  | {cause: 'farAboveLast'}
);

/** `gpsKm` is the estimate since the previous reading, or null where there is none. */
export function odometerDoubt(
  km: number,
  {previous, at, takesOver}: Neighbours,
  gpsKm: number | null,
): OdometerDoubt | undefined {
  if (!previous) return undefined;
  const legKm = km - previous.km;
  const type = 'confirm';
  if (takesOver)
    return legKm > UNRECORDED_KM
      ? {type, cause: 'farAboveLast', legKm}
      : undefined;
  if (gpsKm !== null) {
    const allowed = Math.max(
      ROUNDING_KM,
      Math.min(gpsKm * GPS_TOLERANCE.share, GPS_TOLERANCE.km),
    );
    return Math.abs(legKm - gpsKm) > allowed
      ? {type, cause: 'differsFromGps', legKm, gpsKm}
      : undefined;
  }
  const elapsedMs = Math.max(0, at - previous.at);
  return legKm - ROUNDING_KM > (MAX_SPEED_KMH * elapsedMs) / HOUR
    ? {type, cause: 'tooFast', legKm, elapsedMs}
    : undefined;
}

/** Refuses a moved or deleted record that would make an odometer run backwards. */
export function reorderRefusal(
  before: Sheet,
  after: Sheet,
): Refusal | undefined {
  const dropsOf = (sheet: Sheet): Reading[] =>
    legsOf(sheet)
      .filter(({from, to}) => to.km < from.km)
      .map(({to}) => to);
  const known = new Set(dropsOf(before).map(({recordId}) => recordId));
  const reading = dropsOf(after).find(({recordId}) => !known.has(recordId));
  return reading && refuse({cause: 'readingOutOfOrder', reading});
}
