import type {StoredRecord} from './base';
import type {RecordRef, RecordView, Table, Tables} from './tables';

const NONE: readonly never[] = [];

interface Shelf {
  table: Table;
  records: Map<string, StoredRecord>;
  listed: readonly StoredRecord[] | null;
}

const shelfKey = (table: Table, parentId = ''): string =>
  `${table}/${parentId}`;

/** Records in memory, on one shelf per table and parent. */
export class Shelves implements RecordView {
  private readonly shelves = new Map<string, Shelf>();

  get<T extends Table>(
    table: T,
    id: string,
    parentId?: string,
  ): Tables[T] | undefined {
    return this.shelves.get(shelfKey(table, parentId))?.records.get(id) as
      Tables[T] | undefined;
  }

  list<T extends Table>(table: T, parentId?: string): readonly Tables[T][] {
    const shelf = this.shelves.get(shelfKey(table, parentId));
    if (!shelf) return NONE;
    shelf.listed ??= Array.from(shelf.records.values());
    return shelf.listed as readonly Tables[T][];
  }

  at({table, id, parentId}: RecordRef): StoredRecord | undefined {
    return this.get(table, id, parentId);
  }

  /** Stores a record, or removes it when given none. */
  put(
    {table, id, parentId}: RecordRef,
    record: StoredRecord | undefined,
  ): void {
    const key = shelfKey(table, parentId);
    const shelf: Shelf = this.shelves.get(key) ?? {
      table,
      records: new Map(),
      listed: null,
    };
    shelf.listed = null;
    if (record) shelf.records.set(id, record);
    else shelf.records.delete(id);
    if (shelf.records.size > 0) this.shelves.set(key, shelf);
    else this.shelves.delete(key);
  }

  /** A table's records across all parents. */
  all<T extends Table>(table: T): Tables[T][] {
    return Array.from(this.shelves.values())
      .filter(shelf => shelf.table === table)
      .flatMap(shelf => Array.from(shelf.records.values()) as Tables[T][]);
  }
}
