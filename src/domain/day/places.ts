import {sortBy} from 'es-toolkit';
import {metresBetween} from '../track/fixes';
import type {Place} from './records';

export const PLACE_RADIUS_M = 150;

export interface Position {
  lat: number;
  lng: number;
}

/** Infinite for a place without coordinates. */
export function metresTo({lat, lng}: Place, position: Position): number {
  return lat === null || lng === null
    ? Infinity
    : metresBetween({lat, lng}, position);
}

/** The places whose radius holds the position, nearest first. */
function placesInRange(places: readonly Place[], position: Position): Place[] {
  return sortBy(
    places.filter(place => metresTo(place, position) <= place.radiusM),
    [place => metresTo(place, position)],
  );
}

/** Of the places in range, the expected customer's, or else the nearest. */
export function placeAt(
  places: readonly Place[],
  position: Position,
  expectedCustomerId?: string | null,
): Place | undefined {
  const inRange = placesInRange(places, position);
  return (
    inRange.find(
      ({customerId}) =>
        customerId !== null && customerId === expectedCustomerId,
    ) ?? inRange[0]
  );
}
