import {clamp} from 'es-toolkit';
import {insert, update} from '../changes/writes';
import type {Instant} from '../records/base';
import {blankActivity, blankStop} from './blanks';
import {
  endActivities,
  endsOf,
  endsOnDeparture,
  settleActivities,
} from './ending';
import {isBreakOrTraffic, type TimedKind} from './kinds';
import {nameByChoice, nameByPosition} from './naming';
import type {Position} from './places';
import {isRefusal, refuse} from './refusal';
import {offersTankCleaning, openStopOf, runningActivityOf} from './sheet';
import {onOpenDay, type DayCommand} from './sheetCommand';
import {spanOfActivity, spanOfStop, tapTimeOf} from './spans';

export interface Arrival {
  /** When the truck really arrived, for a confirmed suggestion. */
  at?: Instant;
  placeId?: string;
  position?: Position | null;
}

export function arriveAtStop({
  at,
  placeId,
  position = null,
}: Arrival = {}): DayCommand {
  return onOpenDay('arrive', (sheet, context) => {
    if (openStopOf(sheet)) return refuse({cause: 'stopOpen'});
    const tapTime = tapTimeOf(sheet, context.now);
    const earliest = sheet.stops.reduce(
      (latest, {departedAt}) => Math.max(latest, departedAt ?? latest),
      sheet.workday.startedAt,
    );
    const stop = blankStop(
      context.newId(),
      sheet.workday,
      clamp(at ?? tapTime, earliest, tapTime),
    );
    const visit = {sheet, stop, position};
    const naming = placeId
      ? nameByChoice({placeId}, visit, context)
      : nameByPosition(visit, context);
    if (isRefusal(naming)) return naming;

    const pauses = sheet.activities.filter(({kind}) => isBreakOrTraffic(kind));
    return [
      ...naming.writes,
      insert('stops', {...stop, ...naming.fields}),
      ...settleActivities(
        sheet,
        stop,
        endsOf(pauses.map(spanOfActivity), stop.arrivedAt),
      ),
    ];
  });
}

/** Uses a position that came in after the tap on Arrive. It never replaces the driver's choice. */
export function locateStop(stopId: string, position: Position): DayCommand {
  return onOpenDay('editStop', (sheet, context) => {
    const stop = openStopOf(sheet);
    if (stop?.id !== stopId) return [];
    const visit = {sheet, stop, position};
    if (stop.placeId) {
      const naming = nameByChoice({placeId: stop.placeId}, visit, context);
      return isRefusal(naming) ? [] : naming.writes;
    }
    return stop.customerId
      ? []
      : update('stops', stop, nameByPosition(visit, context).fields);
  });
}

/** `at` is when the truck really left, for a confirmed suggestion. */
export function departFromStop(at?: Instant): DayCommand {
  return onOpenDay('depart', (sheet, {view, now}) => {
    const stop = openStopOf(sheet);
    if (!stop) return [];
    const tapTime = tapTimeOf(sheet, now);
    const departedAt = clamp(at ?? tapTime, stop.arrivedAt, tapTime);
    const open = sheet.stops.filter(each => each.departedAt === null);
    const ends = endsOf(
      open.map(each => spanOfStop(each, view)),
      departedAt,
    );
    return [
      ...open.flatMap(each =>
        update('stops', each, {departedAt: ends.get(each.id)}),
      ),
      ...settleActivities(
        sheet,
        {...stop, departedAt},
        endsOnDeparture(sheet, departedAt),
      ),
    ];
  });
}

/** Ends whatever runs. Starting what already runs changes nothing. */
export function startActivity(kind: TimedKind): DayCommand {
  return onOpenDay('startActivity', (sheet, {view, now, newId}) => {
    if (runningActivityOf(sheet)?.kind === kind) return [];
    const stop = kind === 'traffic' ? undefined : openStopOf(sheet);
    if (kind === 'tank_cleaning' && !offersTankCleaning(stop, view))
      return refuse({cause: 'noTankCleaning'});
    const at = tapTimeOf(sheet, now);
    return [
      ...endActivities(sheet.activities, at),
      insert('activities', {
        ...blankActivity(newId(), sheet.workday, kind, at),
        stopId: stop?.id ?? null,
      }),
    ];
  });
}

export function endActivity(kind: TimedKind): DayCommand {
  return onOpenDay('endActivity', (sheet, {now}) =>
    runningActivityOf(sheet)?.kind === kind
      ? endActivities(sheet.activities, tapTimeOf(sheet, now))
      : [],
  );
}
