import {once} from 'es-toolkit';
import {initializeApp} from 'firebase-admin/app';
import {getAuth, type Auth} from 'firebase-admin/auth';
import {
  FieldPath,
  getFirestore,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query as FirestoreQuery,
  type Transaction,
} from 'firebase-admin/firestore';
import type {Write} from '../../../src/domain/changes/writes';
import {
  decodeRecord,
  encodeField,
  encodeRecord,
  type Fields,
} from '../../../src/domain/records/instants';
import {filtersOf, type Query} from '../../../src/domain/records/query';
import {
  collectionOf,
  pathOf,
  type Table,
  type Tables,
} from '../../../src/domain/records/tables';

export const REGION = 'europe-west1';

// Made on first use: loading the functions must not touch the network.
const app = once(() => initializeApp());

export const db = (): Firestore => getFirestore(app());

export const auth = (): Auth => getAuth(app());

export function docOf(
  table: Table,
  id: string,
  parentId = '',
): DocumentReference {
  return db().doc(pathOf({table, id, parentId}));
}

export function recordOf<T extends Table>(
  snapshot: DocumentSnapshot | undefined,
): Tables[T] | undefined {
  const stored = snapshot?.data();
  return snapshot && stored && decodeRecord<Tables[T]>(snapshot.id, stored);
}

export async function readRecord<T extends Exclude<Table, 'messages'>>(
  table: T,
  id: string,
  transaction?: Transaction,
): Promise<Tables[T] | undefined> {
  const ref = docOf(table, id);
  return recordOf<T>(await (transaction ? transaction.get(ref) : ref.get()));
}

const fieldOf = (field: string): string | FieldPath =>
  field === 'id' ? FieldPath.documentId() : field;

function toFirestoreQuery(query: Query<Table, string>): FirestoreQuery {
  const {table, parentId = '', id, orderBy = [], after, limit} = query;
  let built: FirestoreQuery = db().collection(collectionOf(table, parentId));
  if (id) built = built.where(fieldOf('id'), '==', id);
  // Unlike a phone, the server may search across parents.
  for (const [field, op, value] of parentId
    ? filtersOf(query)
    : (query.where ?? []))
    built = built.where(
      fieldOf(field),
      op,
      encodeField(field, value, Timestamp),
    );
  for (const [field, direction] of orderBy)
    built = built.orderBy(fieldOf(field), direction);
  if (after)
    built = built.startAfter(
      ...orderBy.map(([field], i) => encodeField(field, after[i], Timestamp)),
    );
  return limit ? built.limit(limit) : built;
}

export async function readQuery<T extends Table>(
  query: Query<T, string>,
  transaction?: Transaction,
): Promise<Tables[T][]> {
  const built = toFirestoreQuery(query);
  const {docs} = await (transaction ? transaction.get(built) : built.get());
  return docs.map(doc => decodeRecord<Tables[T]>(doc.id, doc.data()));
}

export async function countQuery(query: Query): Promise<number> {
  return (await toFirestoreQuery(query).count().get()).data().count;
}

/** A transaction or a batch. */
interface Writer {
  set(ref: DocumentReference, fields: Fields): unknown;
  update(ref: DocumentReference, fields: Fields): unknown;
  delete(ref: DocumentReference): unknown;
}

export function stageWrites(writer: Writer, writes: readonly Write[]): void {
  for (const {op, table, id, parentId, payload} of writes) {
    const ref = docOf(table, id, parentId);
    const fields = encodeRecord(payload, Timestamp);
    if (op === 'insert') writer.set(ref, fields);
    else if (op === 'update') writer.update(ref, fields);
    else writer.delete(ref);
  }
}

export async function commitWrites(writes: readonly Write[]): Promise<void> {
  const batch = db().batch();
  stageWrites(batch, writes);
  await batch.commit();
}
