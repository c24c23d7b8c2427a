import type * as Lite from 'firebase/firestore/lite';
import {encodeField} from '@/domain/records/instants';
import {filtersOf, type Query} from '@/domain/records/query';
import {collectionOf} from '@/domain/records/tables';

/** The lite and the full SDK have the same builders, but each takes only its own objects. */
export type QuerySdk = Pick<
  typeof Lite,
  | 'collection'
  | 'documentId'
  | 'limit'
  | 'orderBy'
  | 'query'
  | 'startAfter'
  | 'Timestamp'
  | 'where'
>;

export function buildQuery(
  sdk: QuerySdk,
  db: Lite.Firestore,
  query: Query,
): Lite.Query {
  const {table, parentId = '', orderBy = [], after, limit} = query;
  const path = (field: string) => (field === 'id' ? sdk.documentId() : field);
  return sdk.query(
    sdk.collection(db, collectionOf(table, parentId)),
    ...filtersOf(query).map(([field, op, value]) =>
      sdk.where(path(field), op, encodeField(field, value, sdk.Timestamp)),
    ),
    ...orderBy.map(([field, direction]) => sdk.orderBy(path(field), direction)),
    ...(after
      ? [
          sdk.startAfter(
            ...after.map((value, i) =>
              encodeField(orderBy[i]?.[0] ?? 'id', value, sdk.Timestamp),
            ),
          ),
        ]
      : []),
    ...(limit ? [sdk.limit(limit)] : []),
  );
}
