import type {ChangeKind} from '../changes/change';
import {accept, type Command, type CommandContext} from '../changes/command';
import type {Write} from '../changes/writes';
import type {Sheet} from './records';
import {isRefusal, refuse, type Refusal} from './refusal';
import {isEditable, openDayOf, sheetOf} from './sheet';

export type DayCommand = Command<Refusal>;

type Rule = (sheet: Sheet, context: CommandContext) => Write[] | Refusal;

/** A command on one of the driver's own sheets, while it is open or returned. */
export function onSheet(
  workdayId: string,
  kind: ChangeKind,
  rule: Rule,
): DayCommand {
  return context => {
    const sheet = sheetOf(context.view, workdayId);
    if (!sheet) return refuse({cause: 'gone'});
    if (sheet.workday.driverId !== context.userId || !isEditable(sheet.workday))
      return refuse({cause: 'sheetLocked'});
    const writes = rule(sheet, context);
    return isRefusal(writes) ? writes : accept({kind, workdayId, writes});
  };
}

export function onOpenDay(kind: ChangeKind, rule: Rule): DayCommand {
  return context => {
    const day = openDayOf(context.view.list('workdays'), context.userId);
    return day
      ? onSheet(day.id, kind, rule)(context)
      : refuse({cause: 'noOpenDay'});
  };
}
