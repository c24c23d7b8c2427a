import type {CommandContext} from '../changes/command';
import {insert, remove, update, type Write} from '../changes/writes';
import {numberRefusal} from '../input/numbers';
import {cleanText} from '../input/text';
import {blankStop} from './blanks';
import {withFields, withRecord} from './edited';
import {endsOnDeparture, settleActivities} from './ending';
import {fitSpan} from './fitSpan';
import {isFormKind} from './kinds';
import {nameByChoice, UNNAMED, type PlaceChoice} from './naming';
import {neighboursOf, odometerRefusal, reorderRefusal} from './odometer';
import type {Position} from './places';
import {dayLimits, type Sheet, type Stop} from './records';
import {
  beside,
  isRefusal,
  lengthRefusal,
  refuse,
  type Refusal,
} from './refusal';
import {onSheet, type DayCommand} from './sheetCommand';
import {spanOfStop} from './spans';

/** Fields that are left out keep their value. */
export interface StopEdit extends Partial<
  Pick<
    Stop,
    | 'arrivedAt'
    | 'departedAt'
    | 'customerId'
    | 'odometer'
    | 'type'
    | 'consignmentNo'
    | 'pallets'
    | 'rollContainers'
    | 'notes'
  >
> {
  /** Also sets the order, and the customer and type unless those are given. */
  place?: PlaceChoice;
  /** Where the truck stood, for a place that has no coordinates yet. */
  position?: Position | null;
}

function valueRefusal(stop: Stop): Refusal | undefined {
  return (
    beside('pallets', numberRefusal('count', stop.pallets)) ??
    beside('rollContainers', numberRefusal('count', stop.rollContainers)) ??
    beside(
      'consignmentNo',
      lengthRefusal(stop.consignmentNo, dayLimits.consignmentNo),
    ) ??
    beside('notes', lengthRefusal(stop.notes, dayLimits.notes))
  );
}

function readingRefusal(
  stop: Stop,
  current: Stop | undefined,
  sheet: Sheet,
  {view, now}: CommandContext,
): Refusal | undefined {
  if (stop.odometer === null) return undefined;
  if (stop.odometer !== current?.odometer) {
    const slot = {
      source: 'stop',
      recordId: stop.id,
      at: stop.arrivedAt,
    } as const;
    return beside(
      'odometer',
      odometerRefusal(stop.odometer, neighboursOf(slot, sheet, view, now)),
    );
  }
  return stop.arrivedAt === current.arrivedAt
    ? undefined
    : beside(
        'arrivedAt',
        reorderRefusal(sheet, {...sheet, stops: withRecord(sheet.stops, stop)}),
      );
}

function saveStop(
  base: Stop,
  {place, position = null, ...fields}: StopEdit,
  sheet: Sheet,
  context: CommandContext,
): Write[] | Refusal {
  const {view, now} = context;
  const current = view.get('stops', base.id, base.workdayId);
  const given = {
    ...fields,
    consignmentNo: cleanText(fields.consignmentNo),
    notes: cleanText(fields.notes),
  };
  const times = fitSpan(
    {
      wanted: spanOfStop(withFields(base, given), view),
      current: current && {
        ...spanOfStop(current, view),
        amended: current.amended,
      },
      lane: sheet.stops.map(other => spanOfStop(other, view)),
      fields: ['arrivedAt', 'departedAt'],
    },
    sheet,
    now,
  );
  if (isRefusal(times)) return times;
  const timed = {
    ...base,
    arrivedAt: times.start,
    departedAt: times.end,
    amended: times.amended,
  };
  const naming = place
    ? nameByChoice(place, {sheet, stop: timed, position}, context)
    : UNNAMED;
  if (isRefusal(naming)) return naming;

  const stop = {
    ...withFields({...timed, ...naming.fields}, given),
    arrivedAt: times.start,
    departedAt: times.end,
  };
  const ends =
    current?.departedAt === null && times.end !== null
      ? endsOnDeparture(sheet, times.end)
      : undefined;
  return (
    valueRefusal(stop) ??
    readingRefusal(stop, current, sheet, context) ?? [
      ...naming.writes,
      ...(current ? update('stops', current, stop) : [insert('stops', stop)]),
      ...settleActivities(sheet, stop, ends),
    ]
  );
}

/** A forgotten stop. Without a departure it becomes the open stop. */
export function addStop(
  workdayId: string,
  edit: StopEdit & Pick<Stop, 'arrivedAt'>,
): DayCommand {
  return onSheet(workdayId, 'addStop', (sheet, context) =>
    saveStop(
      blankStop(context.newId(), sheet.workday, edit.arrivedAt),
      edit,
      sheet,
      context,
    ),
  );
}

export function editStop(
  workdayId: string,
  stopId: string,
  edit: StopEdit,
): DayCommand {
  return onSheet(workdayId, 'editStop', (sheet, context) => {
    const stop = context.view.get('stops', stopId, workdayId);
    return stop
      ? saveStop(stop, edit, sheet, context)
      : refuse({cause: 'gone'});
  });
}

/** The work done at the stop goes with it. Breaks, refuels and swaps stay on the sheet. */
export function deleteStop(workdayId: string, stopId: string): DayCommand {
  return onSheet(workdayId, 'deleteStop', ({activities}, {view}) => {
    const stop = view.get('stops', stopId, workdayId);
    if (!stop) return [];
    return [
      ...activities
        .filter(activity => activity.stopId === stopId)
        .flatMap(activity =>
          activity.kind === 'break' || isFormKind(activity.kind)
            ? update('activities', activity, {stopId: null})
            : remove('activities', activity),
        ),
      remove('stops', stop),
    ];
  });
}
