import {
  doc,
  getDoc,
  serverTimestamp,
  Timestamp,
  writeBatch,
} from 'firebase/firestore/lite';
import {httpsCallable} from 'firebase/functions';
import type {CallAnswer, CallRequest, Cursor} from '@/domain/changes/change';
import type {ChangeSink} from '@/domain/changes/server';
import type {Write} from '@/domain/changes/writes';
import {encodeRecord, type Fields} from '@/domain/records/instants';
import {pathOf, type Table} from '@/domain/records/tables';
import type {Backend} from './backend';
import {classifyCallableError, classifyFirestoreError} from './errors';

const serverTimeFields: Partial<Record<Table, string>> = {
  workdays: 'updatedAt',
  messages: 'sentAt',
};

function fieldsOf({table, payload}: Write): Fields {
  const serverTimeField = serverTimeFields[table];
  return {
    ...encodeRecord(payload, Timestamp),
    ...(serverTimeField && {[serverTimeField]: serverTimestamp()}),
  };
}

export function createChangeSink(
  {auth, lite, functions}: Backend,
  userId: string,
): ChangeSink {
  const cursorRef = (installId: string) =>
    doc(lite, 'cursors', `${userId}_${installId}`);

  /** Without this user's token the server would refuse changes that are fine. */
  async function asUser<T>(
    request: () => Promise<T>,
    classify = classifyFirestoreError,
  ): Promise<T> {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== userId) throw new Error('Not signed in');
    try {
      return await request();
    } catch (error) {
      throw classify(error);
    }
  }

  return {
    commit: (writes, {installId, seq}, cursor) =>
      asUser(() => {
        const batch = writeBatch(lite);
        if (cursor) batch.set(cursorRef(installId), cursor);
        for (const write of writes) {
          const ref = doc(lite, pathOf(write));
          if (write.op === 'delete') batch.delete(ref);
          else if (write.op === 'update')
            batch.update(ref, {
              ...fieldsOf(write),
              [`stamps.${installId}`]: seq,
            });
          else
            batch.set(ref, {
              ...fieldsOf(write),
              stamps: {...(write.payload.stamps as Fields), [installId]: seq},
            });
        }
        return batch.commit();
      }),

    readCursor: installId =>
      asUser(
        async () =>
          (await getDoc(cursorRef(installId))).data() as Cursor | undefined,
      ),

    call: (name, request) =>
      asUser(
        async () =>
          (
            await httpsCallable<CallRequest, CallAnswer>(
              functions,
              name,
            )(request)
          ).data,
        classifyCallableError,
      ),
  };
}
