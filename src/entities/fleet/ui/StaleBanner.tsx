import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOffline} from '@/entities/ledger/model/ledgerStore';
import type {WatchStatus} from '@/entities/ledger/model/watch';
import {Banner} from '@/shared/ui/Banner';

/** Warns a manager that a live view shows only what this device last heard. */
export function StaleBanner({status}: {status?: WatchStatus}): ReactNode {
  const {t} = useTranslation();
  const offline = useIsOffline();
  if (!offline && status !== 'offline' && status !== 'denied') return null;
  return <Banner tone="warning" icon={CloudOff} message={t('today.stale')} />;
}
