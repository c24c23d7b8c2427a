import {useShallow} from 'zustand/react/shallow';
import {Shelves} from '@/domain/records/shelves';
import type {RecordView, Table, Tables} from '@/domain/records/tables';
import {useLedgerStore} from './ledgerStore';

const EMPTY_VIEW: RecordView = new Shelves();

/** Runs on every change of the ledger. Its result is compared shallowly. */
export function useView<T>(select: (view: RecordView) => T): T {
  return useLedgerStore(
    useShallow(({ledger}) => select(ledger?.view ?? EMPTY_VIEW)),
  );
}

export function useRecords<T extends Table>(
  table: T,
  parentId?: string,
): readonly Tables[T][] {
  return useView(view => view.list(table, parentId));
}

export function useRecord<T extends Table>(
  table: T,
  id: string | null | undefined,
  parentId?: string,
): Tables[T] | undefined {
  return useView(view => (id ? view.get(table, id, parentId) : undefined));
}
