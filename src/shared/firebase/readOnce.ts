import {withTimeout} from 'es-toolkit';
import * as sdk from 'firebase/firestore/lite';
import type {StoredRecord} from '@/domain/records/base';
import {decodeRecord} from '@/domain/records/instants';
import type {Query} from '@/domain/records/query';
import {pathOf} from '@/domain/records/tables';
import type {Backend} from './backend';
import {buildQuery} from './buildQuery';

export const REQUEST_TIMEOUT_MS = 10_000;

export function readOnce(
  {lite}: Backend,
  query: Query,
): Promise<StoredRecord[]> {
  const {table, id, parentId = ''} = query;
  return withTimeout(async () => {
    const docs = id
      ? [await sdk.getDoc(sdk.doc(lite, pathOf({table, id, parentId})))]
      : (await sdk.getDocs(buildQuery(sdk, lite, query))).docs;
    return docs.flatMap(found =>
      found.exists()
        ? [decodeRecord<StoredRecord>(found.id, found.data())]
        : [],
    );
  }, REQUEST_TIMEOUT_MS);
}
