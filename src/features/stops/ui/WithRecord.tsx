import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@/shared/ui/EmptyState';

interface Props<R> {
  records: readonly R[];
  /** Left out for a record that is being added. */
  id: string | undefined;
  children: (record: R | undefined) => ReactNode;
}

/** Finds the record that a form edits. Once deleted it stays, so that the leaving form does not change. */
export function WithRecord<R extends {id: string}>({
  records,
  id,
  children,
}: Props<R>): ReactNode {
  const {t} = useTranslation();
  const current = records.find(record => record.id === id);
  const [opened] = useState(current);
  const record = current ?? opened;
  return id && !record ? (
    <EmptyState message={t('day.refusal.gone')} />
  ) : (
    children(record)
  );
}
