import {maxBy} from 'es-toolkit';
import {nextOpenOrder} from '../company/orderProgress';
import {MINUTE} from '../day/dates';
import {metresTo, placeAt} from '../day/places';
import type {Place, Sheet, Stop} from '../day/records';
import {openStopOf} from '../day/sheet';
import type {Instant} from '../records/base';
import type {RecordView} from '../records/tables';
import type {Fix} from './records';

const ARRIVAL_AFTER_MS = 3 * MINUTE;
const DEPARTURE_BEYOND_M = 200;
/** After this long without a fix, being at the same place may be a second visit. */
const STAY_FORGOTTEN_MS = 30 * MINUTE;

export interface Visits {
  last: Fix;
  /** By place id: since when the truck has been within that place's radius. */
  stays: Record<string, Instant>;
  /** When the truck left the place of a stop that is still open. */
  left: {stopId: string; at: Instant} | null;
}

export interface Suggestion {
  kind: 'arrival' | 'departure';
  place: Place;
  /** When it really happened. */
  at: Instant;
}

/** A stop's place, if it has coordinates. */
export function locatedPlaceOf(
  stop: Stop | undefined,
  view: RecordView,
): Place | undefined {
  const place = stop?.placeId ? view.get('places', stop.placeId) : undefined;
  return place?.lat === null ? undefined : place;
}

function staysAfter(
  stays: Visits['stays'],
  fix: Fix,
  places: readonly Place[],
): Visits['stays'] {
  const next: Visits['stays'] = {};
  for (const place of places) {
    const since = stays[place.id];
    // Fixes that hop over the edge of the radius do not start the wait anew.
    const slack = since === undefined ? 0 : fix.accuracyM;
    if (metresTo(place, fix) <= place.radiusM + slack)
      next[place.id] = since ?? fix.at;
  }
  return next;
}

/** A jump may be a stray fix, so it ends no stay and is no departure. */
export function followVisits(
  visits: Visits | null,
  fix: Fix,
  {jump, sheet, view}: {jump: boolean; sheet: Sheet; view: RecordView},
): Visits {
  const known =
    visits && fix.at - visits.last.at <= STAY_FORGOTTEN_MS ? visits.stays : {};
  const stays = staysAfter(known, fix, view.list('places'));
  const left = visits?.left ?? null;
  if (jump) return {last: fix, stays: {...stays, ...known}, left};

  const stop = openStopOf(sheet);
  const place = locatedPlaceOf(stop, view);
  const isAway =
    place && metresTo(place, fix) > Math.max(DEPARTURE_BEYOND_M, place.radiusM);
  if (!stop || !isAway) return {last: fix, stays, left: null};
  return {
    last: fix,
    stays,
    left: left?.stopId === stop.id ? left : {stopId: stop.id, at: fix.at},
  };
}

function arrivalOf(
  {last, stays}: Visits,
  {workday, stops}: Sheet,
  view: RecordView,
  waitMs: number,
): Suggestion | null {
  const previous = maxBy(stops, stop => stop.departedAt ?? 0);
  const departedAt = previous?.departedAt ?? 0;
  const hasNotDrivenOff =
    (stays[previous?.placeId ?? ''] ?? Infinity) <= departedAt;
  if (hasNotDrivenOff) return null;

  const candidates = Object.entries(stays).flatMap(([placeId, since]) => {
    const place = view.get('places', placeId);
    const at = Math.max(since, departedAt);
    return place && last.at - at >= waitMs
      ? [{kind: 'arrival' as const, place, at}]
      : [];
  });
  if (candidates.length <= 1) return candidates[0] ?? null;
  const preferred = placeAt(
    candidates.map(({place}) => ({...place, radiusM: Infinity})),
    last,
    nextOpenOrder(view, workday.driverId, last.at)?.customerId,
  );
  return candidates.find(({place}) => place.id === preferred?.id) ?? null;
}

export function suggestionOf(
  visits: Visits,
  sheet: Sheet,
  view: RecordView,
  waitMs = ARRIVAL_AFTER_MS,
): Suggestion | null {
  const stop = openStopOf(sheet);
  if (!stop) return arrivalOf(visits, sheet, view, waitMs);
  const place = locatedPlaceOf(stop, view);
  return place && visits.left?.stopId === stop.id
    ? {kind: 'departure', place, at: visits.left.at}
    : null;
}
