import {
  FIX_INTERVAL_MS,
  GAP_MS,
  isAccurate,
  isJump,
  metresBetween,
  movement,
} from './fixes';
import type {Fix, Stretch} from './records';

/** iOS delivers a fix every second, and Android's five seconds are not exact. */
const MIN_INTERVAL_MS = FIX_INTERVAL_MS * 0.9;
/** After this long, a stray fix can lie far off without implying a jump. */
const SILENCE_MS = 30_000;
const SAME_SPOT_M = 200;
const DRIVEN_STRETCH_MS = 6 * 60_000;
const PARKED_STRETCH_MS = 30 * 60_000;

/** All that counting remembers. It is plain data, and never holds more than one stretch. */
export interface Counter {
  /** The latest accurate fix, kept or not. */
  last: Fix;
  lastKept: Fix;
  /** The stretch that is still growing. */
  tail: Stretch;
  /** The truck may have gone somewhere unseen, so a silence does not mean parked. */
  lostSight: boolean;
  /** The counter before a fix that ended a silence, until the next fix bears it out. */
  beforeSilence: Counter | null;
}

export interface Counted {
  counter: Counter | null;
  /** How the fix follows the one before it. Null if it was too soon or too vague. */
  step: 'steady' | 'jump' | null;
  /** A stretch that this fix completed. */
  sealed: Stretch | null;
}

function startAt(fix: Fix): Counter {
  return {
    last: fix,
    lastKept: fix,
    tail: {fromAt: fix.at, toAt: fix.at, points: [{...fix, metres: 0}]},
    lostSight: false,
    beforeSilence: null,
  };
}

/** Takes back the fix that ended a silence if this one shows that it was stray. */
function withoutStray(counter: Counter, fix: Fix): Counter {
  const {beforeSilence: before, last} = counter;
  if (!before || fix.at <= before.last.at) return counter;
  const cameBack =
    isJump(last, fix) &&
    metresBetween(before.last, fix) < metresBetween(before.last, last);
  return cameBack || fix.at < last.at ? before : counter;
}

const atSameSpot = ({last}: Counter, fix: Fix): boolean =>
  metresBetween(last, fix) <= SAME_SPOT_M;

const endsGap = (counter: Counter, fix: Fix): boolean =>
  fix.at - counter.tail.toAt > GAP_MS &&
  (counter.lostSight || !atSameSpot(counter, fix));

function isComplete({fromAt, toAt, points: [first]}: Stretch): boolean {
  return first
    ? toAt - first.at >= DRIVEN_STRETCH_MS
    : toAt - fromAt >= PARKED_STRETCH_MS;
}

/** Under a roof fixes turn vague. They add no distance, but tell parked from gone. */
function afterVagueFix(counter: Counter, fix: Fix): Counter {
  if (fix.at - counter.tail.toAt < MIN_INTERVAL_MS) return counter;
  return atSameSpot(counter, fix) && !endsGap(counter, fix)
    ? {...counter, tail: {...counter.tail, toAt: fix.at}, lostSight: false}
    : {...counter, lostSight: true};
}

function extend({lastKept, tail}: Counter, fix: Fix, jump: boolean): Counter {
  const metres = jump ? 0 : movement(lastKept, fix);
  const kept = jump || metres > 0;
  return {
    last: fix,
    lastKept: kept ? fix : lastKept,
    tail: {
      fromAt: tail.fromAt,
      toAt: fix.at,
      points: kept ? [...tail.points, {...fix, metres}] : tail.points,
    },
    lostSight: false,
    beforeSilence: null,
  };
}

export function countFix(previous: Counter | null, fix: Fix): Counted {
  const unused = {counter: previous, step: null, sealed: null};
  if (!isAccurate(fix))
    return {...unused, counter: previous && afterVagueFix(previous, fix)};
  if (!previous) return {counter: startAt(fix), step: 'steady', sealed: null};

  const settled = withoutStray(previous, fix);
  const {last, tail} = settled;
  if (fix.at - last.at < MIN_INTERVAL_MS || fix.at <= tail.toAt) return unused;

  const gap = endsGap(settled, fix);
  const jump = isJump(last, fix);
  const seals = gap || isComplete(tail);
  const base: Counter = {
    ...settled,
    tail: seals ? {fromAt: tail.toAt, toAt: tail.toAt, points: []} : tail,
    beforeSilence: null,
  };
  return {
    counter: {
      ...(gap ? startAt(fix) : extend(base, fix, jump)),
      beforeSilence: fix.at - last.at > SILENCE_MS ? base : null,
    },
    step: jump ? 'jump' : 'steady',
    sealed: seals ? tail : null,
  };
}

/** A whole recording, as the tracker would have stored it. */
export function stretchesOf(fixes: Iterable<Fix>): Stretch[] {
  const stretches: Stretch[] = [];
  let counter: Counter | null = null;
  for (const fix of fixes) {
    const counted = countFix(counter, fix);
    if (counted.sealed) stretches.push(counted.sealed);
    counter = counted.counter;
  }
  return counter ? [...stretches, counter.tail] : stretches;
}
