import type {Sheet} from '@/domain/day/records';
import type {Span} from '@/domain/day/spans';
import {
  spanFromTimes,
  timeOfDayOf,
  type TimeOfDay,
} from '@/domain/day/timeOfDay';

/** A span as a form holds it. */
export interface Times {
  start: TimeOfDay | null;
  end: TimeOfDay | null;
}

export function timesOf(span: Span | undefined): Times {
  return {
    start: span ? timeOfDayOf(span.start) : null,
    end: span?.end ? timeOfDayOf(span.end) : null,
  };
}

/** Undefined without a start. A time that was left alone keeps its instant. */
export function spanOfTimes(
  {start, end}: Times,
  sheet: Sheet,
  saved: Span | undefined,
): Span | undefined {
  return start === null
    ? undefined
    : spanFromTimes({start, end}, sheet, Date.now(), saved);
}
