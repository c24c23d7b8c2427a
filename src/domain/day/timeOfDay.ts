import dayjs from 'dayjs';
import {clamp, sortBy} from 'es-toolkit';
import type {Instant} from '../records/base';
import {addDays, floorToMinute, HOUR, localDateOf} from './dates';
import type {Sheet} from './records';
import {horizonOf, latestInstantOf, tapTimeOf, type Span} from './spans';

/** A time on the clock as HH:mm. */
export type TimeOfDay = string;

export function timeOfDayOf(at: Instant): TimeOfDay {
  return dayjs(at).format('HH:mm');
}

/** Twice in the night when summer time ends. A time that is skipped in spring moves an hour on. */
function occurrencesOf(time: TimeOfDay, date: string): Instant[] {
  const at = dayjs(`${date}T${time}`).valueOf();
  return [
    at,
    ...[at - HOUR, at + HOUR].filter(twin => timeOfDayOf(twin) === time),
  ];
}

interface Search {
  /** Kept as it is when the time shown for it was left alone. */
  current: Instant | null | undefined;
  from: Instant;
  to: Instant;
  near: Instant;
}

/** The nearest occurrence within the bounds, or else the one that misses them least. */
function instantOf(
  time: TimeOfDay,
  {current, from, to, near}: Search,
): Instant {
  if (current && timeOfDayOf(current) === time) return current;
  const candidates = [-1, 0, 1]
    .flatMap(days => occurrencesOf(time, addDays(localDateOf(near), days)))
    .map(at => ({
      at,
      miss: Math.abs(at - clamp(at, floorToMinute(from), Math.max(from, to))),
      distance: Math.abs(at - near),
    }));
  return sortBy(candidates, ['miss', 'distance'])[0]?.at ?? near;
}

/** A record this long was left running overnight, so its end is no clue to the date meant. */
const LEFT_RUNNING_MS = 12 * HOUR;

/** The instants that a stop's or activity's clock times stand for. */
export function spanFromTimes(
  times: {start: TimeOfDay; end: TimeOfDay | null},
  sheet: Sheet,
  now: Instant,
  current?: Span,
): Span {
  const from = sheet.workday.startedAt;
  const to = horizonOf(sheet, now);
  const start = instantOf(times.start, {
    current: current?.start,
    from,
    to,
    near: current?.start ?? from,
  });
  const near =
    current?.end && current.end - start < LEFT_RUNNING_MS ? current.end : start;
  return {
    start,
    end: times.end
      ? instantOf(times.end, {current: current?.end, from: start, to, near})
      : null,
  };
}

/** The start nearest to the present one, which may lie before midnight. */
export function dayStartFromTime(time: TimeOfDay, {workday}: Sheet): Instant {
  const current = workday.startedAt;
  return instantOf(time, {current, from: current, to: current, near: current});
}

/** The end nearest to the last record, however long ago the day was left open. */
export function dayEndFromTime(
  time: TimeOfDay,
  sheet: Sheet,
  now: Instant,
): Instant {
  const {startedAt, closedAt} = sheet.workday;
  const latest = latestInstantOf(sheet);
  const near =
    closedAt && closedAt - latest < LEFT_RUNNING_MS ? closedAt : latest;
  return instantOf(time, {
    current: closedAt,
    from: startedAt,
    to: tapTimeOf(sheet, now),
    near,
  });
}
