import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/shared/ui/Banner';

/** Warns a manager that a live view shows only what this device last heard. */
export function StaleBanner(): ReactNode {
  const {t} = useTranslation();
  return <Banner tone="warning" icon={CloudOff} message={t('today.stale')} />;
}
