import {refOf} from '@/domain/records/tables';
import {Ledger} from '@/entities/ledger/model/Ledger';

/** Stands in for the phone's storage module. `beforeWrite` may throw or hang, as a disk can. */
export function memoryStore(data = new Map(), beforeWrite = async () => {}) {
  return {
    data,
    getAllKeys: async () => [...data.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, data.get(key) ?? null])),
    async setMany(entries) {
      await beforeWrite();
      Object.entries(entries).forEach(([key, value]) => data.set(key, value));
    },
    async removeMany(keys) {
      await beforeWrite();
      keys.forEach(key => data.delete(key));
    },
    clear: async () => data.clear(),
  };
}

export function openTestLedger(
  actor,
  store = memoryStore(),
  onStorageFailure = () => {},
) {
  return Ledger.open(actor, store, onStorageFailure);
}

/** Hands the ledger records as a listener would. */
export function receive(ledger, table, ...records) {
  records.forEach(record => ledger.absorb(refOf(table, record), [record]));
}
