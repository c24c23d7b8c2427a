import {round, sortBy, sumBy} from 'es-toolkit';
import type {Workday} from '../day/records';
import type {Instant} from '../records/base';
import {GAP_MS, isJump, movement} from './fixes';
import type {Fix, Stretch} from './records';

export type GpsTotals = Pick<Workday, 'gpsKm' | 'gpsCoverage'>;

/** The part of a stretch up to a time, or null if it began later. */
export function cutAt<S extends Stretch>(stretch: S, end: Instant): S | null {
  if (stretch.fromAt > end) return null;
  if (stretch.toAt <= end) return stretch;
  const points = stretch.points.filter(({at}) => at <= end);
  return {...stretch, toAt: end, points};
}

/**
 * The distance driven between two times, and how much of that time was tracked.
 * Where stretches overlap, as from two phones in one cab, one of them counts.
 * A gap counts as a straight line.
 */
export function totalsBetween(
  stretches: readonly Stretch[],
  from: Instant,
  to: Instant,
): GpsTotals {
  const relevant = sortBy(
    stretches
      .filter(({toAt}) => toAt >= from)
      .flatMap(stretch => cutAt(stretch, to) ?? []),
    ['fromAt'],
  );
  if (relevant.length === 0) return {gpsKm: 0, gpsCoverage: 'none'};

  let metres = 0;
  let countedUntil = from;
  let longestHole = 0;
  let position: Fix | undefined;
  for (const {fromAt, toAt, points} of relevant) {
    const [first] = points;
    if (position && first && fromAt > countedUntil) {
      const lastSeen = {...position, at: countedUntil};
      if (!isJump(lastSeen, first)) metres += movement(lastSeen, first);
    }
    metres += sumBy(points, point =>
      point.at > countedUntil ? point.metres : 0,
    );
    longestHole = Math.max(longestHole, fromAt - countedUntil);
    if (toAt >= countedUntil) {
      countedUntil = toAt;
      position = points.at(-1) ?? position;
    }
  }
  return {
    gpsKm: round(metres / 1000, 3),
    gpsCoverage:
      Math.max(longestHole, to - countedUntil) > GAP_MS ? 'partial' : 'full',
  };
}

/** The estimate for the odometer check. A leg with a gap has none. */
export function legKm(
  stretches: readonly Stretch[],
  from: Instant,
  to: Instant,
): number | null {
  const {gpsKm, gpsCoverage} = totalsBetween(stretches, from, to);
  return gpsCoverage === 'full' ? gpsKm : null;
}
