import {isEqual, pick} from 'es-toolkit';
import type {Change} from '../changes/change';
import {invertWrites, mergeWrites, update, type Write} from '../changes/writes';
import type {Fields} from '../records/instants';
import type {RecordView} from '../records/tables';
import type {Sheet} from './records';
import {refuse} from './refusal';
import {onSheet, type DayCommand} from './sheetCommand';
import {clashOf, spansOf} from './spans';

const recordAt = (
  view: RecordView,
  {table, id, parentId}: Write,
): object | undefined => view.get(table, id, parentId);

function wasOverwritten(write: Write, view: RecordView): boolean {
  const record = {...recordAt(view, write)} as Fields;
  return (
    write.op === 'update' &&
    !isEqual(pick(record, Object.keys(write.payload)), write.payload)
  );
}

/** Whether a record that would run again has been followed by another since. */
function wouldRunIntoLater(
  inverse: readonly Write[],
  sheet: Sheet,
  view: RecordView,
): boolean {
  const touched = new Set(inverse.map(({id}) => id));
  const reopened = new Set(
    inverse
      .filter(
        ({payload}) => payload.departedAt === null || payload.endedAt === null,
      )
      .map(({id}) => id),
  );
  const spans = spansOf(sheet, view);
  return spans
    .filter(({id}) => reopened.has(id))
    .some(span =>
      clashOf(
        {...span, start: span.end ?? span.start, end: null},
        spans.filter(
          other =>
            !touched.has(other.id) &&
            (other.kind === 'stop') === (span.kind === 'stop'),
        ),
      ),
    );
}

/**
 * The command that takes a tap back, given the view before it. Other edits made
 * since then stay. It is refused where it would undo or contradict one of them.
 */
export function undoOf(
  before: RecordView,
  {workdayId = '', writes}: Change,
): DayCommand {
  const inverse = invertWrites(before, writes);
  return onSheet(workdayId, 'undo', (sheet, {view}) => {
    const remaining = inverse.filter(write => recordAt(view, write));
    if (
      sheet.workday.status !== 'open' ||
      mergeWrites(writes).some(write => wasOverwritten(write, view)) ||
      wouldRunIntoLater(remaining, sheet, view)
    )
      return refuse({cause: 'undoOutdated'});

    const removed = new Set(
      remaining.filter(({op}) => op === 'delete').map(({id}) => id),
    );
    const detached = sheet.activities
      .filter(({stopId}) => stopId !== null && removed.has(stopId))
      .flatMap(activity => update('activities', activity, {stopId: null}));
    return mergeWrites([...detached, ...remaining]);
  });
}
