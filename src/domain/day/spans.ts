import {sortBy} from 'es-toolkit';
import type {Instant} from '../records/base';
import type {RecordView} from '../records/tables';
import {isFormKind} from './kinds';
import type {Activity, ActivityKind, Sheet, Stop, Workday} from './records';
import {stopNameOf} from './sheet';

export interface Span {
  start: Instant;
  /** Null while it runs. */
  end: Instant | null;
}

/** A stop, an activity or a whole shift, with enough to name it in a message. */
export interface NamedSpan extends Span {
  id: string;
  kind: ActivityKind | 'stop' | 'shift';
  /** A stop's customer or place. */
  name: string | null;
}

export function spanOfStop(stop: Stop, view: RecordView): NamedSpan {
  const {id, arrivedAt: start, departedAt: end} = stop;
  return {id, kind: 'stop', name: stopNameOf(stop, view), start, end};
}

export function spanOfActivity(activity: Activity): NamedSpan {
  const {id, kind, startedAt: start, endedAt: end} = activity;
  return {id, kind, name: null, start, end};
}

export function spanOfShift({id, startedAt, closedAt}: Workday): NamedSpan {
  return {id, kind: 'shift', name: null, start: startedAt, end: closedAt};
}

export function spansOf(
  {stops, activities}: Sheet,
  view: RecordView,
): NamedSpan[] {
  return [
    ...stops.map(stop => spanOfStop(stop, view)),
    ...activities.map(spanOfActivity),
  ];
}

function overlaps(a: Span, b: Span): boolean {
  return a.start < (b.end ?? Infinity) && b.start < (a.end ?? Infinity);
}

/** Like `overlaps`, but a span of no length also counts on the edge of `outer`. */
export function touches(inner: Span, outer: Span): boolean {
  return (
    overlaps(inner, outer) ||
    (inner.start >= outer.start &&
      (inner.end ?? Infinity) <= (outer.end ?? Infinity))
  );
}

const isMoment = ({kind, start, end}: NamedSpan): boolean =>
  start === end && kind !== 'stop' && kind !== 'shift' && isFormKind(kind);

/** A refuel or swap that takes no time clashes with nothing. */
export function clashOf(
  span: NamedSpan,
  others: readonly NamedSpan[],
): NamedSpan | undefined {
  return isMoment(span)
    ? undefined
    : others.find(
        other =>
          other.id !== span.id && overlaps(span, other) && !isMoment(other),
      );
}

/** The time between `from` and `to` that at least one span covers. */
export function coveredTime(
  spans: readonly Span[],
  from: Instant,
  to: Instant,
): number {
  let covered = 0;
  let reached = from;
  const relevant = spans.filter(({end}) => (end ?? to) > from);
  for (const span of sortBy(relevant, ['start'])) {
    const end = Math.min(span.end ?? to, to);
    covered += Math.max(0, end - Math.max(span.start, reached));
    reached = Math.max(reached, end);
  }
  return covered;
}

/** The last time on the sheet, its end aside. */
export function latestInstantOf({workday, stops, activities}: Sheet): Instant {
  return [
    ...stops.map(stop => stop.departedAt ?? stop.arrivedAt),
    ...activities.map(activity => activity.endedAt ?? activity.startedAt),
  ].reduce((a, b) => Math.max(a, b), workday.startedAt);
}

/** The clock, unless it was set back: a tap always comes after what is recorded. */
export function tapTimeOf(sheet: Sheet, now: Instant): Instant {
  const latest = latestInstantOf(sheet);
  return now >= latest ? now : latest + 1;
}

/** The sheet's end, or the present while it is open. */
export function horizonOf(sheet: Sheet, now: Instant): Instant {
  return sheet.workday.closedAt ?? tapTimeOf(sheet, now);
}
