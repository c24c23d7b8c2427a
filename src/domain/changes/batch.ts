import {liveStatusOf} from '../day/liveStatus';
import {sheetOf} from '../day/sheet';
import type {Instant} from '../records/base';
import {Shelves} from '../records/shelves';
import type {RecordView} from '../records/tables';
import {isCall, type Change, type PendingChange} from './change';
import {applyWrites, insert, mergeWrites, type Write} from './writes';

/** The cursor covers `main`. `background` goes only when `main` is empty. */
export type LineName = 'main' | 'calls' | 'background';

export const batchLimits: Record<LineName, number> = {
  main: 100,
  calls: 1,
  background: 10,
};

/** Rules may look up 20 documents a batch, and each conversation costs one. */
const MAX_PARENTS = 15;

export function lineOf(change: Change): LineName {
  if (isCall(change)) return 'calls';
  return change.kind === 'points' || change.kind === 'markRead'
    ? 'background'
    : 'main';
}

/** The head of a line: at most `limit` changes of one workday, or a Submit alone. */
export function nextBatch(
  changes: readonly PendingChange[],
  line: LineName,
  limit: number,
): PendingChange[] {
  const batch: PendingChange[] = [];
  const parents = new Set<string>();
  let workdayId: string | undefined;
  for (const change of changes) {
    if (change.hold || lineOf(change) !== line) continue;
    if (change.kind === 'submit') return batch.length > 0 ? batch : [change];
    workdayId ??= change.workdayId;
    if (change.workdayId && change.workdayId !== workdayId) break;
    change.writes.forEach(({parentId}) => parents.add(parentId));
    if (batch.push(change) >= limit || parents.size >= MAX_PARENTS) break;
  }
  return batch;
}

interface Records {
  /** What the server holds before the batch. */
  stored: RecordView;
  /** Names the stop's customer or place, which may be queued itself. */
  view: RecordView;
}

function liveStatusWrite(
  workdayId: string,
  writes: readonly Write[],
  {stored, view}: Records,
  now: Instant,
): Write[] {
  const before = sheetOf(stored, workdayId);
  const after = new Shelves();
  if (before) {
    applyWrites(after, [
      insert('workdays', before.workday),
      ...before.stops.map(stop => insert('stops', stop)),
      ...before.activities.map(activity => insert('activities', activity)),
    ]);
  }
  applyWrites(after, writes);
  const sheet = sheetOf(after, workdayId);
  if (!sheet) return [];
  return [
    {
      table: 'workdays',
      id: workdayId,
      parentId: '',
      op: 'update',
      payload: {live: liveStatusOf(sheet, view), updatedAt: now},
    },
  ];
}

/** A batch as one write per document, with the live status that its sheet has afterwards. */
export function writesOf(
  batch: readonly Change[],
  records: Records,
  now: Instant,
): Write[] {
  const writes = batch.flatMap(change => change.writes);
  const workdayIds = new Set(
    batch.flatMap(
      change => (lineOf(change) === 'main' && change.workdayId) || [],
    ),
  );
  return mergeWrites([
    ...writes,
    ...Array.from(workdayIds).flatMap(id =>
      liveStatusWrite(id, writes, records, now),
    ),
  ]);
}
