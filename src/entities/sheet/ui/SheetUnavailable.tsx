import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {WatchStatus} from '@/entities/ledger/model/watch';
import {EmptyState} from '@/shared/ui/EmptyState';
import {LoadingState} from '@/shared/ui/LoadingState';

/** Stands in for a sheet whose workday is not on this device. */
export function SheetUnavailable({status}: {status: WatchStatus}): ReactNode {
  const {t} = useTranslation();
  if (status === 'loading') return <LoadingState />;
  return status === 'offline' ? (
    <EmptyState icon={CloudOff} message={t('sheet.notHere')} />
  ) : (
    <EmptyState icon={FileX} message={t('sheet.gone')} />
  );
}
