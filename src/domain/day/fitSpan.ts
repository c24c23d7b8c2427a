import {union} from 'es-toolkit';
import type {Instant} from '../records/base';
import {floorToMinute} from './dates';
import type {Sheet} from './records';
import {refuse, type Refusal, type RefusedField} from './refusal';
import {clashOf, horizonOf, type NamedSpan, type Span} from './spans';

/**
 * Typed times have no seconds and tapped ones do. A typed 10:30 moves up to a
 * bound of 10:30:40, so that two times which read the same never conflict.
 */
export function snapTo(
  typed: Instant,
  bounds: readonly (Instant | null)[],
): Instant {
  return bounds.reduce<Instant>(
    (at, bound) =>
      bound !== null && floorToMinute(bound) === floorToMinute(typed)
        ? Math.max(at, bound)
        : at,
    typed,
  );
}

interface Fitting<F> {
  wanted: NamedSpan;
  /** The record as it is, unless it is new. */
  current: (NamedSpan & {amended: readonly F[]}) | undefined;
  /** The records that it may not overlap. */
  lane: readonly NamedSpan[];
  fields: readonly [start: F, end: F];
}

/** Places edited times on the sheet, or says why they do not fit. Untouched times always fit. */
export function fitSpan<F extends RefusedField>(
  {wanted, current, lane, fields: [startField, endField]}: Fitting<F>,
  sheet: Sheet,
  now: Instant,
): (Span & {amended: readonly F[]}) | Refusal {
  const startMoved = wanted.start !== current?.start;
  const endMoved = wanted.end !== (current?.end ?? null);
  if (current?.kind === wanted.kind && !startMoved && !endMoved) return current;

  const {startedAt, closedAt} = sheet.workday;
  const otherEnds = lane
    .filter(({id}) => id !== wanted.id)
    .map(other => other.end);
  const start = startMoved
    ? snapTo(wanted.start, [startedAt, ...otherEnds])
    : wanted.start;
  const end =
    wanted.end === null ? null : snapTo(wanted.end, endMoved ? [start] : []);
  const horizon = horizonOf(sheet, now);
  const tooLate = (field: F): Refusal =>
    refuse(
      closedAt === null
        ? {cause: 'inFuture'}
        : {cause: 'afterDayEnd', at: closedAt},
      field,
    );

  if (startMoved && start < startedAt)
    return refuse({cause: 'beforeDayStart', at: startedAt}, startField);
  if (start > horizon) return tooLate(startField);
  if (end === null && closedAt !== null)
    return refuse({cause: 'endMissing'}, endField);
  if (end !== null && end < start)
    return refuse({cause: 'endBeforeStart', at: start}, endField);
  if (end !== null && end > horizon) return tooLate(endField);
  const other = clashOf({...wanted, start, end}, lane);
  if (other)
    return refuse(
      {cause: 'overlap', other},
      startMoved && (!endMoved || other.start <= start) ? startField : endField,
    );

  const moved = [
    ...(startMoved ? [startField] : []),
    ...(endMoved ? [endField] : []),
  ];
  const amended = union(current?.amended ?? [], moved).filter(
    field => end !== null || field !== endField,
  );
  return {start, end, amended};
}
