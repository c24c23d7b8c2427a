import type {Workday} from '../day/records';
import type {PendingChange} from './change';
import {update, type Write} from './writes';

/**
 * Two phones each started the day, and the office took `winner`. Moves the held
 * entries of `lost` onto it. The earlier start counts. What was said about the
 * lost day as a whole, its Submit included, does not hold for the joined one.
 */
export function moveEntries(
  held: readonly PendingChange[],
  lost: Workday,
  winner: Workday,
): PendingChange[] {
  const earlierStart =
    lost.startedAt < winner.startedAt
      ? update('workdays', winner, {
          startedAt: lost.startedAt,
          startOdometer:
            lost.vehicleId === winner.vehicleId
              ? Math.min(lost.startOdometer, winner.startOdometer)
              : undefined,
        })
      : [];
  const move = (write: Write): Write =>
    write.parentId === lost.id
      ? {
          ...write,
          parentId: winner.id,
          payload:
            write.op === 'insert'
              ? {...write.payload, workdayId: winner.id}
              : write.payload,
        }
      : write;

  return held.flatMap(change => {
    if (change.workdayId !== lost.id) return [change];
    const moved: PendingChange =
      change.kind === 'startDay'
        ? {...change, kind: 'editDay', writes: earlierStart}
        : {
            ...change,
            writes: change.writes
              .filter(({table}) => table !== 'workdays')
              .map(move),
          };
    return moved.writes.length > 0
      ? [{...moved, workdayId: winner.id, hold: null}]
      : [];
  });
}
