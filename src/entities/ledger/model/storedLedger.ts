import {sortBy} from 'es-toolkit';
import type {PendingChange} from '@/domain/changes/change';
import type {StoredRecord} from '@/domain/records/base';
import {
  keyOf,
  refOf,
  type RecordRef,
  type Table,
} from '@/domain/records/tables';

// The keys of a user's store, in format version 1.

/** The install's cursor as last seen. Its id is made with the store and dies with it. */
export interface Position {
  installId: string;
  seq: number;
}

export interface StoredLedger {
  position: Position | undefined;
  lastSeq: number;
  changes: PendingChange[];
  records: [RecordRef, StoredRecord][];
  notes: Map<string, unknown>;
}

type Entry = [key: string, value: unknown];

export const entryOf = {
  position: (position: Position): Entry => ['position', position],
  lastSeq: (seq: number): Entry => ['lastSeq', seq],
  change: ({secret: _secret, ...change}: PendingChange): Entry => [
    `change/${change.clientId}`,
    change,
  ],
  removedChange: ({clientId}: PendingChange): Entry => [
    `change/${clientId}`,
    null,
  ],
  record: (ref: RecordRef, record: StoredRecord | undefined): Entry => [
    `record/${keyOf(ref)}`,
    record ?? null,
  ],
  note: (key: string, value: unknown): Entry => [`note/${key}`, value],
};

export function readLedger(entries: Map<string, unknown>): StoredLedger {
  const changes: PendingChange[] = [];
  const records: StoredLedger['records'] = [];
  const notes = new Map<string, unknown>();
  for (const [key, value] of entries) {
    const [kind, ...rest] = key.split('/');
    if (kind === 'change') changes.push(value as PendingChange);
    if (kind === 'note') notes.set(rest.join('/'), value);
    if (kind === 'record')
      records.push([
        refOf(rest[0] as Table, value as StoredRecord),
        value as StoredRecord,
      ]);
  }
  return {
    position: entries.get('position') as Position | undefined,
    lastSeq: (entries.get('lastSeq') as number | undefined) ?? 0,
    changes: sortBy(changes, ['seq']),
    records,
    notes,
  };
}
