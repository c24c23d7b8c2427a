import {remove, update} from '../../../src/domain/changes/writes';
import type {Instant} from '../../../src/domain/records/base';
import {cutAt, totalsBetween} from '../../../src/domain/track/distance';
import {
  commitWrites,
  db,
  readQuery,
  readRecord,
  stageWrites,
} from '../lib/admin';
import {pointsAfter, recordsOfDay} from './queries';

/** Nothing is kept of where a driver went after the day's end. */
export async function erasePointsAfter(
  workdayId: string,
  closedAt: Instant,
): Promise<void> {
  const late = await readQuery(pointsAfter(workdayId, closedAt));
  if (late.length === 0) return;
  await commitWrites(
    late.flatMap(chunk => {
      const kept = cutAt(chunk, closedAt);
      return kept
        ? update('locationPoints', chunk, kept)
        : remove('locationPoints', chunk);
    }),
  );
  await erasePointsAfter(workdayId, closedAt);
}

/** A returned sheet's times may have moved, and the phone no longer holds its points. */
export function refreshGpsTotals(workdayId: string): Promise<void> {
  return db().runTransaction(async transaction => {
    const workday = await readRecord('workdays', workdayId, transaction);
    const chunks = await readQuery(recordsOfDay('locationPoints', workdayId));
    if (!workday?.closedAt) return;
    const totals = totalsBetween(chunks, workday.startedAt, workday.closedAt);
    stageWrites(transaction, update('workdays', workday, totals));
  });
}
