import {randomUUID} from 'node:crypto';
import {initializeApp} from 'firebase/app';
import * as lite from 'firebase/firestore/lite';
import {emulatorAddress, PROJECT_ID} from '../../scripts/lib/emulatorAccess';
import type {Write} from '../../src/domain/changes/writes';
import type {User} from '../../src/domain/company/records';
import {encodeField, encodeRecord} from '../../src/domain/records/instants';
import type {Filter} from '../../src/domain/records/query';
import {pathOf} from '../../src/domain/records/tables';

lite.setLogLevel('silent');

export type Verdict = 'allowed' | 'denied';

const verdictOn = (request: Promise<unknown>): Promise<Verdict> =>
  request.then(
    () => 'allowed',
    error => {
      if (error.code !== 'permission-denied') throw error;
      return 'denied';
    },
  );

const serverTimes: Record<string, object> = {
  workdays: {updatedAt: lite.serverTimestamp()},
  messages: {sentAt: lite.serverTimestamp()},
};

/** Asks the rules for their verdict on requests that carry this user's claims. */
export function rulesFor(user: (Partial<User> & {id: string}) | null) {
  const {host, firestorePort} = emulatorAddress();
  const db = lite.getFirestore(
    initializeApp({projectId: PROJECT_ID}, randomUUID()),
  );
  const {id, companyId, role, isAdmin} = user ?? {};
  lite.connectFirestoreEmulator(db, host, firestorePort, {
    mockUserToken: id && {sub: id, companyId, role, isAdmin},
  });

  return {
    get: (path: string) => verdictOn(lite.getDoc(lite.doc(db, path))),

    list(path: string, filters: readonly Filter[]) {
      const constraints = filters.map(([field, op, value]) =>
        lite.where(field, op, encodeField(field, value, lite.Timestamp)),
      );
      return verdictOn(
        lite.getDocs(lite.query(lite.collection(db, path), ...constraints)),
      );
    },

    /** One batch, with the stamps and server times that the queue adds. */
    commit(writes: readonly Write[], {ownClock = false} = {}) {
      const batch = lite.writeBatch(db);
      for (const write of writes) {
        const ref = lite.doc(db, pathOf(write));
        const fields = {
          ...(ref.parent.id !== 'cursors' && {stamps: {install: 1}}),
          ...encodeRecord(write.payload, lite.Timestamp),
          ...(!ownClock && serverTimes[write.table]),
        };
        if (write.op === 'insert') batch.set(ref, fields);
        else if (write.op === 'update') batch.update(ref, fields);
        else batch.delete(ref);
      }
      return verdictOn(batch.commit());
    },
  };
}
