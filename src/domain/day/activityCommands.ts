import {sortBy} from 'es-toolkit';
import type {CommandContext} from '../changes/command';
import {insert, remove, update, type Write} from '../changes/writes';
import type {RecordView} from '../records/tables';
import {
  detailsRefusal,
  withOwnDetails,
  type ActivityDetails,
} from './activityDetails';
import {blankActivity} from './blanks';
import {withFields} from './edited';
import {endActivities} from './ending';
import {fitSpan, snapTo} from './fitSpan';
import {isFormKind, type FormKind} from './kinds';
import {reorderRefusal} from './odometer';
import type {Activity, Sheet, Stop} from './records';
import {isRefusal, refuse, type Refusal} from './refusal';
import {offersTankCleaning, openStopOf} from './sheet';
import {onOpenDay, onSheet, type DayCommand} from './sheetCommand';
import {
  spanOfActivity,
  spanOfStop,
  tapTimeOf,
  touches,
  type NamedSpan,
} from './spans';

/** Fields that are left out keep their value. The stop follows from the times. */
export type ActivityEdit = ActivityDetails &
  Partial<Pick<Activity, 'kind' | 'startedAt' | 'endedAt'>>;

/** A refuel or swap at this moment. It ends whatever runs. */
export function logActivity(
  kind: FormKind,
  details: ActivityDetails,
): DayCommand {
  return onOpenDay('addActivity', (sheet, context) => {
    const at = tapTimeOf(sheet, context.now);
    const activity = withOwnDetails({
      ...withFields(
        blankActivity(context.newId(), sheet.workday, kind, at),
        details,
      ),
      endedAt: at,
      stopId: openStopOf(sheet)?.id ?? null,
    });
    return (
      detailsRefusal(activity, undefined, sheet, context) ?? [
        ...endActivities(sheet.activities, at),
        insert('activities', activity),
      ]
    );
  });
}

/** The stop that it had if their times still meet, or else the last one that does. */
function stopAround(
  activity: Activity,
  {stops}: Sheet,
  view: RecordView,
): Stop | undefined {
  if (activity.kind === 'traffic') return undefined;
  const span = spanOfActivity(activity);
  const around = stops.filter(stop => touches(span, spanOfStop(stop, view)));
  return (
    around.find(({id}) => id === activity.stopId) ??
    sortBy(around, ['arrivedAt']).at(-1)
  );
}

/** A typed start moves up to an arrival in the same minute. A refuel or swap never runs on. */
function wantedSpanOf(
  edited: Activity,
  current: Activity | undefined,
  {stops}: Sheet,
): NamedSpan {
  const {startedAt, endedAt} = edited;
  const arrivals = stops
    .map(stop => stop.arrivedAt)
    .filter(at => endedAt === null || endedAt === startedAt || at <= endedAt);
  const start =
    startedAt === current?.startedAt ? startedAt : snapTo(startedAt, arrivals);
  const staysMoment =
    current?.startedAt === endedAt && current.endedAt === endedAt;
  const isMoment =
    isFormKind(edited.kind) &&
    (endedAt === null || endedAt === startedAt || staysMoment);
  return {...spanOfActivity(edited), start, end: isMoment ? start : endedAt};
}

function saveActivity(
  edited: Activity,
  sheet: Sheet,
  context: CommandContext,
): Write[] | Refusal {
  const {view, now} = context;
  const current = view.get('activities', edited.id, edited.workdayId);
  const times = fitSpan(
    {
      wanted: wantedSpanOf(edited, current, sheet),
      current: current && {
        ...spanOfActivity(current),
        amended: current.amended,
      },
      lane: sheet.activities.map(spanOfActivity),
      fields: ['startedAt', 'endedAt'],
    },
    sheet,
    now,
  );
  if (isRefusal(times)) return times;
  const timed = {
    ...edited,
    startedAt: times.start,
    endedAt: times.end,
    amended: times.amended,
  };
  const stop = stopAround(timed, sheet, view);
  const activity = withOwnDetails({...timed, stopId: stop?.id ?? null});

  const meantFor = !current && sheet.stops.find(({id}) => id === edited.stopId);
  if (meantFor && meantFor !== stop && activity.kind !== 'traffic')
    return refuse(
      {cause: 'outsideStop', other: spanOfStop(meantFor, view)},
      'startedAt',
    );
  const isRelocated =
    current?.kind !== activity.kind || current.stopId !== activity.stopId;
  if (
    activity.kind === 'tank_cleaning' &&
    isRelocated &&
    !offersTankCleaning(stop, view)
  )
    return refuse({cause: 'noTankCleaning'}, 'kind');
  return (
    detailsRefusal(activity, current, sheet, context) ??
    (current
      ? update('activities', current, activity)
      : [insert('activities', activity)])
  );
}

/** A forgotten activity. With a `stopId`, its times must meet that stop's. */
export function addActivity(
  workdayId: string,
  edit: ActivityEdit & Pick<Activity, 'kind' | 'startedAt'> & {stopId?: string},
): DayCommand {
  return onSheet(workdayId, 'addActivity', (sheet, context) => {
    const blank = blankActivity(
      context.newId(),
      sheet.workday,
      edit.kind,
      edit.startedAt,
    );
    return saveActivity(withFields(blank, edit), sheet, context);
  });
}

export function editActivity(
  workdayId: string,
  activityId: string,
  edit: ActivityEdit,
): DayCommand {
  return onSheet(workdayId, 'editActivity', (sheet, context) => {
    const activity = context.view.get('activities', activityId, workdayId);
    return activity
      ? saveActivity(withFields(activity, edit), sheet, context)
      : refuse({cause: 'gone'});
  });
}

export function deleteActivity(
  workdayId: string,
  activityId: string,
): DayCommand {
  return onSheet(workdayId, 'deleteActivity', (sheet, {view}) => {
    const activity = view.get('activities', activityId, workdayId);
    if (!activity) return [];
    const activities = sheet.activities.filter(({id}) => id !== activityId);
    const refusal =
      activity.kind === 'truck_swap'
        ? reorderRefusal(sheet, {...sheet, activities})
        : undefined;
    return refusal ?? [remove('activities', activity)];
  });
}
