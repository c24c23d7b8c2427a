import type {Instant} from '../records/base';
import {HOUR, localDateOf} from './dates';
import type {Sheet, Workday} from './records';
import {coveredTime, horizonOf, spanOfActivity} from './spans';

/** Milliseconds since the last break or the start, less traffic, waiting and stops. */
export function drivingSinceBreak(sheet: Sheet, now: Instant): number {
  const {workday, stops, activities} = sheet;
  const to = horizonOf(sheet, now);
  const from = activities
    .filter(({kind}) => kind === 'break')
    .reduce(
      (latest, {endedAt}) => Math.max(latest, endedAt ?? to),
      workday.startedAt,
    );
  const standing = [
    ...stops.map(stop => ({start: stop.arrivedAt, end: stop.departedAt})),
    ...activities
      .filter(({kind}) => kind === 'traffic' || kind === 'wait')
      .map(spanOfActivity),
  ];
  return Math.max(0, to - from - coveredTime(standing, from, to));
}

export const LONG_DAY_HOURS = 15;

/** A night shift is not forgotten: that takes an earlier date and a long day. */
export function dayAgeOf(
  {status, startedAt, date}: Workday,
  now: Instant,
): 'usual' | 'long' | 'forgotten' {
  if (status !== 'open' || now - startedAt < LONG_DAY_HOURS * HOUR)
    return 'usual';
  return date < localDateOf(now) ? 'forgotten' : 'long';
}
