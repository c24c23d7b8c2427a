import {getDistance} from 'geolib';
import type {Fix} from './records';

export const FIX_INTERVAL_MS = 5000;
export const MAX_SPEED_KMH = 130;
/** A shorter silence, such as a tunnel, is bridged by a straight line. */
export const GAP_MS = 2 * 60_000;

const MAX_ACCURACY_M = 50;
const MIN_STEP_M = 10;

export type Coordinates = Pick<Fix, 'lat' | 'lng'>;

export function metresBetween(a: Coordinates, b: Coordinates): number {
  return getDistance(a, b, 0.01);
}

/** iOS marks an invalid fix with a negative accuracy. */
export function isAccurate({accuracyM}: Fix): boolean {
  return accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

export function isJump(from: Fix, to: Fix): boolean {
  return metresBetween(from, to) * 3600 > MAX_SPEED_KMH * (to.at - from.at);
}

/** The distance between two fixes, or 0 where their inaccuracy explains it. */
export function movement(from: Fix, to: Fix): number {
  const metres = metresBetween(from, to);
  return metres >= Math.max(MIN_STEP_M, from.accuracyM + to.accuracyM)
    ? metres
    : 0;
}
