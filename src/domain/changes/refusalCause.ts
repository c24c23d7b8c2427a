import type {Workday} from '../day/records';
import type {RecordView} from '../records/tables';
import type {Change} from './change';

export type RefusalCause =
  | 'sheetApproved'
  | 'sheetSubmitted'
  | 'otherDayOpen'
  | 'recordDeleted'
  | 'notInConversation'
  | 'notAllowed';

interface Records {
  stored: RecordView;
  view: RecordView;
}

/** For a refused Start day: the driver's day of that date that the office already has open. */
export function rivalDayOf(
  {kind, workdayId = ''}: Change,
  {view}: Pick<Records, 'view'>,
): {lost: Workday; winner: Workday} | undefined {
  const lost =
    kind === 'startDay' ? view.get('workdays', workdayId) : undefined;
  const winner = view
    .list('workdays')
    .find(
      day =>
        day.id !== workdayId &&
        day.driverId === lost?.driverId &&
        day.date === lost.date &&
        day.status === 'open' &&
        day.updatedAt !== null,
    );
  return lost && winner && {lost, winner};
}

/** Security rules give no reason, so it is read from what the server holds now. */
export function refusalCauseOf(change: Change, records: Records): RefusalCause {
  const {stored} = records;
  const status = stored.get('workdays', change.workdayId ?? '')?.status;
  if (status === 'approved') return 'sheetApproved';
  if (status === 'submitted') return 'sheetSubmitted';
  if (rivalDayOf(change, records)) return 'otherDayOpen';
  if (
    change.writes.some(
      ({op, table, id, parentId}) =>
        op === 'update' && !stored.get(table, id, parentId),
    )
  )
    return 'recordDeleted';
  return change.kind === 'message' ? 'notInConversation' : 'notAllowed';
}
