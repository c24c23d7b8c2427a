import {maxBy, minBy, union} from 'es-toolkit';
import {accept, type CommandContext} from '../changes/command';
import {insert, update, type Write} from '../changes/writes';
import type {Instant} from '../records/base';
import {localDateOf} from './dates';
import {withFields} from './edited';
import {endActivities} from './ending';
import {snapTo} from './fitSpan';
import {neighboursOf, odometerRefusal} from './odometer';
import type {Sheet, Workday} from './records';
import {beside, isRefusal, refuse, type Refusal} from './refusal';
import {openDayOf, openStopOf} from './sheet';
import {onSheet, type DayCommand} from './sheetCommand';
import {
  clashOf,
  latestInstantOf,
  spanOfShift,
  spansOf,
  tapTimeOf,
  type NamedSpan,
} from './spans';

export type DayStart = Pick<
  Workday,
  'vehicleId' | 'trailerId' | 'startOdometer'
> &
  Partial<Pick<Workday, 'disputedOdometer'>>;

/** Fields that are left out keep their value. */
export type DayEdit = Partial<
  DayStart & {startedAt: Instant; closedAt: Instant; endOdometer: number}
>;

export interface DayEnd {
  /** A returned sheet keeps its own when this is null. */
  endOdometer: number | null;
  /** Left out, an open day ends now and a returned sheet keeps its end. */
  closedAt?: Instant;
  /** Asked only of an open day: the phone no longer holds a returned sheet's points. */
  gpsUntil?: (closedAt: Instant) => Pick<Workday, 'gpsKm' | 'gpsCoverage'>;
}

const shiftsOf = ({view, userId}: CommandContext): NamedSpan[] =>
  view
    .list('workdays')
    .filter(({driverId}) => driverId === userId)
    .map(spanOfShift);

const lockDate = ({id: workdayId, companyId, driverId, date}: Workday): Write =>
  insert('dayLocks', {
    id: `${driverId}_${date}`,
    companyId,
    driverId,
    date,
    workdayId,
  });

export function startDay({
  vehicleId,
  trailerId,
  startOdometer,
  disputedOdometer = null,
}: DayStart): DayCommand {
  return ({view, now, newId, userId: driverId, companyId}) => {
    if (openDayOf(view.list('workdays'), driverId))
      return refuse({cause: 'dayAlreadyOpen'});
    if (!view.get('vehicles', vehicleId))
      return refuse({cause: 'vehicleMissing'}, 'vehicleId');
    const neighbours = neighboursOf(
      {source: 'start', vehicleId},
      undefined,
      view,
      now,
    );
    const refusal = beside(
      'startOdometer',
      odometerRefusal(startOdometer, neighbours, disputedOdometer),
    );
    if (refusal) return refusal;

    const workday: Workday = {
      id: newId(),
      companyId,
      driverId,
      date: localDateOf(now),
      vehicleId,
      trailerId,
      startOdometer,
      disputedOdometer,
      endOdometer: null,
      startedAt: now,
      closedAt: null,
      amended: [],
      gpsKm: 0,
      gpsCoverage: 'none',
      status: 'open',
      reviewComment: null,
      reviewedBy: null,
      live: {state: 'driving', since: now, stopName: null, missing: {}},
      updatedAt: null,
    };
    return accept({
      kind: 'startDay',
      workdayId: workday.id,
      writes: [insert('workdays', workday), lockDate(workday)],
    });
  };
}

function moveStart(
  sheet: Sheet,
  typed: Instant | undefined,
  context: CommandContext,
): Workday | Refusal {
  const {workday} = sheet;
  if (typed === undefined || typed === workday.startedAt) return workday;
  const shifts = shiftsOf(context).filter(({id}) => id !== workday.id);
  const startedAt = snapTo(
    typed,
    shifts.map(({end}) => end),
  );
  if (startedAt > tapTimeOf(sheet, context.now))
    return refuse({cause: 'inFuture'}, 'startedAt');
  const first = minBy(spansOf(sheet, context.view), ({start}) => start);
  if (first && first.start < startedAt)
    return refuse({cause: 'leavesRecordOut', other: first}, 'startedAt');
  const other = clashOf(
    {...spanOfShift(workday), start: startedAt, end: workday.startedAt},
    shifts,
  );
  if (other) return refuse({cause: 'overlap', other}, 'startedAt');
  return {
    ...workday,
    startedAt,
    date: localDateOf(startedAt),
    amended: union(workday.amended, ['startedAt']),
  };
}

function moveEnd(
  sheet: Sheet,
  typed: Instant | undefined,
  context: CommandContext,
): Workday | Refusal {
  const {workday} = sheet;
  if (typed === undefined || typed === workday.closedAt) return workday;
  const closedAt = snapTo(typed, [latestInstantOf(sheet)]);
  if (closedAt > tapTimeOf(sheet, context.now))
    return refuse({cause: 'inFuture'}, 'closedAt');
  const last = maxBy(
    spansOf(sheet, context.view),
    ({start, end}) => end ?? start,
  );
  if (last && (last.end ?? last.start) > closedAt)
    return refuse({cause: 'leavesRecordOut', other: last}, 'closedAt');
  const other =
    workday.closedAt &&
    clashOf(
      {...spanOfShift(workday), start: workday.closedAt, end: closedAt},
      shiftsOf(context),
    );
  if (other) return refuse({cause: 'overlap', other}, 'closedAt');
  return {...workday, closedAt, amended: union(workday.amended, ['closedAt'])};
}

function readingsRefusal(
  current: Workday,
  sheet: Sheet,
  {view, now}: CommandContext,
): Refusal | undefined {
  const {vehicleId, startedAt, startOdometer, disputedOdometer, endOdometer} =
    sheet.workday;
  const atStart =
    vehicleId !== current.vehicleId || startOdometer !== current.startOdometer
      ? odometerRefusal(
          startOdometer,
          neighboursOf(
            {source: 'start', vehicleId, at: startedAt},
            sheet,
            view,
            now,
          ),
          disputedOdometer,
        )
      : undefined;
  const atEnd =
    endOdometer !== null && endOdometer !== current.endOdometer
      ? odometerRefusal(
          endOdometer,
          neighboursOf({source: 'end'}, sheet, view, now),
        )
      : undefined;
  return beside('startOdometer', atStart) ?? beside('endOdometer', atEnd);
}

function editedDay(
  sheet: Sheet,
  {startedAt, closedAt, ...values}: DayEdit,
  context: CommandContext,
): Workday | Refusal {
  const started = moveStart(sheet, startedAt, context);
  if (isRefusal(started)) return started;
  const timed = moveEnd({...sheet, workday: started}, closedAt, context);
  if (isRefusal(timed)) return timed;
  if (timed.closedAt !== null && timed.closedAt < timed.startedAt)
    return refuse({cause: 'endBeforeStart', at: timed.startedAt}, 'closedAt');
  const workday = withFields(timed, values);
  return (
    readingsRefusal(sheet.workday, {...sheet, workday}, context) ?? workday
  );
}

/** An open day has no end to edit: Submit gives it one. */
export function editDay(workdayId: string, edit: DayEdit): DayCommand {
  return onSheet(workdayId, 'editDay', (sheet, context) => {
    const allowed =
      sheet.workday.status === 'open'
        ? {...edit, closedAt: undefined, endOdometer: undefined}
        : edit;
    const workday = editedDay(sheet, allowed, context);
    if (isRefusal(workday)) return workday;
    const needsLock =
      workday.status === 'open' && workday.date !== sheet.workday.date;
    return [
      ...update('workdays', sheet.workday, workday),
      ...(needsLock ? [lockDate(workday)] : []),
    ];
  });
}

/** Closes an open day, or sends a returned sheet back. It ends whatever still runs. */
export function submitDay(workdayId: string, end: DayEnd): DayCommand {
  return onSheet(workdayId, 'submit', (sheet, context) => {
    if (openStopOf(sheet)) return refuse({cause: 'stopOpen'});
    const endOdometer = end.endOdometer ?? sheet.workday.endOdometer;
    if (endOdometer === null)
      return refuse({cause: 'endOdometerMissing'}, 'endOdometer');
    const workday = editedDay(
      sheet,
      {closedAt: end.closedAt, endOdometer},
      context,
    );
    if (isRefusal(workday)) return workday;

    const closedAt = workday.closedAt ?? tapTimeOf(sheet, context.now);
    const gps =
      workday.status === 'open' ? end.gpsUntil?.(closedAt) : undefined;
    return [
      ...endActivities(sheet.activities, closedAt),
      ...update('workdays', sheet.workday, {
        ...workday,
        ...gps,
        closedAt,
        status: 'submitted',
      }),
    ];
  });
}
