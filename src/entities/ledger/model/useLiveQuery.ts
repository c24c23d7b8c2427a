import {useEffect, useMemo, useState} from 'react';
import {runQuery, type Query} from '@/domain/records/query';
import type {Table, Tables} from '@/domain/records/tables';
import {useView} from './useRecords';
import {watch, type WatchStatus} from './watch';

export interface LiveResult<T extends Table> {
  records: readonly Tables[T][];
  status: WatchStatus;
}

/** Listens while mounted. The records come from the phone, so they are there offline too. */
export function useLiveQuery<T extends Table>(
  wanted: Query<T> | null,
): LiveResult<T> {
  const key = JSON.stringify(wanted);
  const query = useMemo(() => JSON.parse(key) as Query | null, [key]);
  const [reported, setReported] = useState<{
    query: Query;
    status: WatchStatus;
  }>();
  useEffect(
    () =>
      query ? watch(query, status => setReported({query, status})) : undefined,
    [query],
  );

  const shelf = useView(
    view => query && view.list(query.table, query.parentId),
  );
  const records = useMemo(
    () => (query && shelf ? (runQuery(query, shelf) as Tables[T][]) : []),
    [query, shelf],
  );
  return {
    records,
    status: reported?.query === query ? reported.status : 'loading',
  };
}
