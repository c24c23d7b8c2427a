import {memoize} from 'es-toolkit';
import * as sdk from 'firebase/firestore';
import type {QueryListener, RecordSource} from '@/domain/changes/server';
import type {StoredRecord} from '@/domain/records/base';
import {decodeRecord} from '@/domain/records/instants';
import type {Query} from '@/domain/records/query';
import {pathOf} from '@/domain/records/tables';
import type {Backend} from './backend';
import {buildQuery} from './buildQuery';
import {classifyFirestoreError} from './errors';
import {readOnce} from './readOnce';

/** The full SDK only listens. */
const listenerDb = memoize(({app, emulators}: Backend): sdk.Firestore => {
  const db = sdk.getFirestore(app);
  if (emulators)
    sdk.connectFirestoreEmulator(db, emulators.host, emulators.firestorePort);
  return db;
});

const decode = (found: sdk.QueryDocumentSnapshot): StoredRecord =>
  decodeRecord(found.id, found.data());

function listen(
  db: sdk.Firestore,
  query: Query,
  listener: QueryListener,
): () => void {
  const {table, id, parentId = ''} = query;
  const options = {includeMetadataChanges: true};
  const onError = (error: unknown): void =>
    listener.onError(classifyFirestoreError(error));
  // The SDK's cache starts empty, so what comes from it says nothing about the server.
  const report = (
    {fromCache}: sdk.SnapshotMetadata,
    records: StoredRecord[],
  ): void => (fromCache ? listener.onOffline() : listener.onRecords(records));

  if (id) {
    const ref = sdk.doc(db, pathOf({table, id, parentId}));
    return sdk.onSnapshot(
      ref,
      options,
      found => report(found.metadata, found.exists() ? [decode(found)] : []),
      onError,
    );
  }
  const records: StoredRecord[] = [];
  return sdk.onSnapshot(
    buildQuery(sdk, db, query),
    options,
    snapshot => {
      for (const {doc, oldIndex, newIndex} of snapshot.docChanges()) {
        if (oldIndex >= 0) records.splice(oldIndex, 1);
        if (newIndex >= 0) records.splice(newIndex, 0, decode(doc));
      }
      report(snapshot.metadata, records);
    },
    onError,
  );
}

export function createRecordSource(backend: Backend): RecordSource {
  return {
    listen: (query, listener) => listen(listenerDb(backend), query, listener),
    fetch: query => readOnce(backend, query),
  };
}

/** Left alone, the SDK's back-off keeps listeners down for up to a minute after an outage. */
export async function reconnectListeners(backend: Backend): Promise<void> {
  await sdk.disableNetwork(listenerDb(backend));
  await sdk.enableNetwork(listenerDb(backend));
}
