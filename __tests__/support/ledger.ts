import type {Actor} from '@/domain/changes/command';
import {refOf, type Table, type Tables} from '@/domain/records/tables';
import {Ledger} from '@/entities/ledger/model/Ledger';
import type {KeyValueStore} from '@/shared/platform/storage';

/** Stands in for the phone's storage module. `around` may fail or hang before or after a write, as a disk can. */
export function memoryStore(
  data = new Map<string, string>(),
  around = async (write: () => void) => write(),
): KeyValueStore {
  return {
    getAllKeys: async () => [...data.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, data.get(key) ?? null])),
    setMany: entries =>
      around(() =>
        Object.entries(entries).forEach(([key, value]) => data.set(key, value)),
      ),
    removeMany: keys => around(() => keys.forEach(key => data.delete(key))),
    clear: async () => data.clear(),
  };
}

export function openTestLedger(
  actor: Actor,
  store = memoryStore(),
  onStorageFailure = () => {},
) {
  return Ledger.open(actor, store, onStorageFailure);
}

/** Hands the ledger records as a listener would. */
export function receive<T extends Table>(
  ledger: Ledger,
  table: T,
  ...records: Tables[T][]
) {
  records.forEach(record => ledger.absorb(refOf(table, record), [record]));
}
