import {isEqual} from 'es-toolkit';
import type {Stamp} from '@/domain/changes/server';
import {applyWrite, type Write} from '@/domain/changes/writes';
import type {StoredRecord} from '@/domain/records/base';
import {runQuery, type Query} from '@/domain/records/query';
import {Shelves} from '@/domain/records/shelves';
import {pathOf, refOf, type RecordRef} from '@/domain/records/tables';

type Shows = (record: StoredRecord | undefined) => boolean;

export const bearsStamp = (
  record: StoredRecord | undefined,
  {installId, seq}: Stamp,
): boolean => (record?.stamps?.[installId] ?? 0) >= seq;

/** Tells whether a version of the record was read after the write. */
function showsWrite({op, payload}: Write, stamp: Stamp | null): Shows {
  if (stamp) return record => bearsStamp(record, stamp);
  return record =>
    op !== 'delete' &&
    record !== undefined &&
    (record.revision ?? 0) >= Number(payload.revision ?? 0);
}

/**
 * The newest known version of each server record. Answers to writes and
 * snapshots travel separately, so either can overtake the other.
 */
export class ServerCopy extends Shelves {
  /** Acknowledged writes that no snapshot has shown yet. */
  private readonly awaited = new Map<string, Shows>();

  /** Takes in acknowledged writes: a batch's with its stamp, a callable's without. */
  fold(writes: readonly Write[], stamp: Stamp | null): void {
    for (const write of writes) {
      const shows = showsWrite(write, stamp);
      if (shows(this.at(write))) continue;
      this.awaited.set(pathOf(write), shows);
      const record = applyWrite(this.at(write), write);
      this.put(
        write,
        record && stamp
          ? {
              ...record,
              stamps: {...record.stamps, [stamp.installId]: stamp.seq},
            }
          : record,
      );
    }
  }

  /** Takes in a query's whole result and returns what changed. */
  absorb(
    query: Query,
    records: readonly StoredRecord[],
    isWatched: (ref: RecordRef) => boolean,
  ): RecordRef[] {
    const changed: RecordRef[] = [];
    const take = (ref: RecordRef, record: StoredRecord | undefined): void => {
      if (this.awaited.get(pathOf(ref))?.(record) === false) return;
      this.awaited.delete(pathOf(ref));
      if (!isEqual(this.at(ref), record)) changed.push(ref);
      // Also when equal: the next snapshot then compares by identity.
      if (this.at(ref) !== record) this.put(ref, record);
    };
    records.forEach(record => take(refOf(query.table, record), record));
    this.absentFrom(query, records)
      .filter(ref => !isWatched(ref))
      .forEach(ref => take(ref, undefined));
    return changed;
  }

  /** Snapshots on a new connection are newer than every write acknowledged before it. */
  trustNextSnapshots(): void {
    this.awaited.clear();
  }

  /** Records that the result would hold if the server still had them as we do. */
  private absentFrom(
    query: Query,
    records: readonly StoredRecord[],
  ): RecordRef[] {
    const ids = new Set(records.map(({id}) => id));
    const others = this.list(query.table, query.parentId).filter(
      ({id}) => !ids.has(id),
    );
    const last = records.length === query.limit ? records.slice(-1) : [];
    const matching = runQuery<StoredRecord>({...query, limit: undefined}, [
      ...others,
      ...last,
    ]);
    const within = last[0]
      ? matching.slice(0, Math.max(0, matching.indexOf(last[0])))
      : matching;
    return within.map(record => refOf(query.table, record));
  }
}
