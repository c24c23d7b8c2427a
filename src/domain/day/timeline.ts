import {sortBy, sumBy} from 'es-toolkit';
import type {Instant} from '../records/base';
import type {RecordView} from '../records/tables';
import {floorToMinute} from './dates';
import {missingOfActivity, missingOfStop} from './missing';
import {odometerKmOf} from './readings';
import type {
  Activity,
  ActivityKind,
  MissingField,
  Sheet,
  Stop,
} from './records';
import {
  horizonOf,
  spanOfActivity,
  spanOfShift,
  spanOfStop,
  type NamedSpan,
  type Span,
} from './spans';

export type TimelineRow = NamedSpan & {
  durationMs: number;
  missing: MissingField[];
} & ({kind: 'stop'; stop: Stop} | {kind: ActivityKind; activity: Activity});

export interface Totals {
  shiftMs: number;
  breakMs: number;
  trafficMs: number;
  waitMs: number;
  odometerKm: number;
}

/** Between the clock times that the sheet shows, so that a reader's own sums agree. */
function durationOf({start, end}: Span, now: Instant): number {
  return Math.max(0, floorToMinute(end ?? now) - floorToMinute(start));
}

/** In time order. A stop comes before the activities that start with it. */
export function timelineOf(
  sheet: Sheet,
  view: RecordView,
  now: Instant,
): TimelineRow[] {
  const horizon = horizonOf(sheet, now);
  const timed = (span: NamedSpan): NamedSpan & {durationMs: number} => ({
    ...span,
    durationMs: durationOf(span, horizon),
  });
  return sortBy<TimelineRow>(
    [
      ...sheet.stops.map(stop => ({
        ...timed(spanOfStop(stop, view)),
        kind: 'stop' as const,
        stop,
        missing: missingOfStop(stop),
      })),
      ...sheet.activities.map(activity => ({
        ...timed(spanOfActivity(activity)),
        kind: activity.kind,
        activity,
        missing: missingOfActivity(activity),
      })),
    ],
    [
      'start',
      row => (row.kind === 'stop' ? 0 : 1),
      row => row.end ?? horizon,
      'id',
    ],
  );
}

export function totalsOf(sheet: Sheet, now: Instant): Totals {
  const horizon = horizonOf(sheet, now);
  const totalOf = (kind: ActivityKind): number =>
    sumBy(
      sheet.activities.filter(activity => activity.kind === kind),
      activity => durationOf(spanOfActivity(activity), horizon),
    );
  return {
    shiftMs: durationOf(spanOfShift(sheet.workday), horizon),
    breakMs: totalOf('break'),
    trafficMs: totalOf('traffic'),
    waitMs: totalOf('wait'),
    odometerKm: odometerKmOf(sheet),
  };
}
