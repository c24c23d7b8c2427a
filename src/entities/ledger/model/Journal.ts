import {chunk} from 'es-toolkit';
import {FORMAT_VERSION} from '@/domain/records/tables';
import type {KeyValueStore} from '@/shared/platform/storage';
import {inTurn} from './inTurn';

/** Null removes the key. */
export type Entries = Iterable<readonly [key: string, value: unknown]>;

export class StorageFailure extends Error {}

/** SQLite on older Android phones takes at most 999 keys a call. */
const KEYS_PER_CALL = 900;

/**
 * JSON values on disk, written atomically and in order. The store cannot set
 * and remove in one step, so a removal is written as null and swept at the next start.
 */
export class Journal {
  private readonly unsaved = new Map<string, unknown>();
  private readonly inTurn = inTurn();
  private closed = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  /** Throws unless everything could be read: a failed read is not an empty store. */
  async load(): Promise<Map<string, unknown>> {
    const entries = new Map<string, unknown>();
    for (const keys of chunk(await this.store.getAllKeys(), KEYS_PER_CALL)) {
      const texts = await this.store.getMany(keys);
      for (const key of keys) {
        const value: unknown = JSON.parse(texts[key] ?? 'null');
        if (value !== null) entries.set(key, value);
      }
      const removed = keys.filter(key => !entries.has(key));
      if (removed.length > 0)
        this.inTurn(() => this.store.removeMany(removed)).catch(this.onFailure);
    }
    const format = entries.get('format') ?? FORMAT_VERSION;
    if (format !== FORMAT_VERSION)
      throw new Error(`Stored data has format ${String(format)}`);
    this.unsaved.set('format', FORMAT_VERSION);
    return entries;
  }

  /** For what counts only once it is on disk. Throws if it is not. */
  commit(entries: Entries): Promise<void> {
    return this.inTurn(async () => {
      if (this.closed) throw new StorageFailure('The store is closed');
      const carried = Array.from(this.unsaved);
      const all = [...carried, ...entries];
      if (all.length === 0) return;
      await this.store
        .setMany(
          Object.fromEntries(
            all.map(([key, value]) => [key, JSON.stringify(value)]),
          ),
        )
        .catch(cause => {
          throw new StorageFailure('The store refused a write', {cause});
        });
      for (const [key, value] of carried) {
        if (this.unsaved.get(key) === value) this.unsaved.delete(key);
      }
    });
  }

  /** For what is already true. If the disk refuses it, it goes along with the next write. */
  async save(entries: Entries): Promise<void> {
    for (const [key, value] of entries) this.unsaved.set(key, value);
    await this.commit([]).catch(error => this.closed || this.onFailure(error));
  }

  close({erase}: {erase: boolean}): Promise<void> {
    return this.inTurn(async () => {
      this.closed = true;
      if (erase) await this.store.clear();
    });
  }
}
