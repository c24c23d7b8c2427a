import {isEqual, pick, pickBy} from 'es-toolkit';
import type {StoredRecord} from '../records/base';
import type {Fields} from '../records/instants';
import type {Shelves} from '../records/shelves';
import {
  pathOf,
  refOf,
  type RecordRef,
  type RecordView,
  type Table,
  type Tables,
} from '../records/tables';

export interface Write extends RecordRef {
  /** An insert sets the whole document, replacing any that exists. */
  op: 'insert' | 'update' | 'delete';
  payload: Fields;
}

export function insert<T extends Table>(table: T, record: Tables[T]): Write {
  const {id: _id, ...payload} = record;
  return {...refOf(table, record), op: 'insert', payload};
}

/** Carries only the fields that differ from the record, and no write if none does. */
export function update<T extends Table>(
  table: T,
  record: Tables[T],
  fields: Partial<Tables[T]>,
): Write[] {
  const payload = pickBy(
    fields as Fields,
    (value, field) =>
      value !== undefined && !isEqual(value, Reflect.get(record, field)),
  );
  return Object.keys(payload).length > 0
    ? [{...refOf(table, record), op: 'update', payload}]
    : [];
}

export function remove<T extends Table>(table: T, record: Tables[T]): Write {
  return {...refOf(table, record), op: 'delete', payload: {}};
}

export function applyWrite(
  record: StoredRecord | undefined,
  {op, id, payload}: Write,
): StoredRecord | undefined {
  if (op === 'insert') return {...payload, id};
  return op === 'update' && record ? {...record, ...payload} : undefined;
}

export function applyWrites(shelves: Shelves, writes: readonly Write[]): void {
  for (const write of writes)
    shelves.put(write, applyWrite(shelves.at(write), write));
}

/** One write per document, with the effect of all of them in order. */
export function mergeWrites(writes: readonly Write[]): Write[] {
  const merged = new Map<string, Write>();
  for (const write of writes) {
    const earlier = merged.get(pathOf(write));
    merged.set(
      pathOf(write),
      earlier && write.op === 'update'
        ? {...earlier, payload: {...earlier.payload, ...write.payload}}
        : write,
    );
  }
  return Array.from(merged.values());
}

/** The writes that take `writes` back, given the view before they were made. */
export function invertWrites(
  before: RecordView,
  writes: readonly Write[],
): Write[] {
  return mergeWrites(writes).map(write => {
    const record = before.get(write.table, write.id, write.parentId);
    if (!record) return {...write, op: 'delete', payload: {}};
    const whole = insert(write.table, record);
    return write.op === 'update'
      ? {...write, payload: pick(whole.payload, Object.keys(write.payload))}
      : whole;
  });
}
