import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {reportError} from '@/shared/platform/crashReports';
import {openLocationSettings} from '@/shared/platform/locationPermission';
import {Banner} from '@/shared/ui/Banner';
import {promptForLocation} from '../model/askForLocation';
import {useLocationNotice} from '../model/useLocationNotice';
import {BatteryBanner} from './BatteryBanner';

export function PermissionBanner(): ReactNode {
  const {t} = useTranslation();
  const notice = useLocationNotice();
  if (!notice) return null;
  if (notice === 'always') return <BatteryBanner />;
  if (notice === 'explain')
    return (
      <Banner
        testID="location-banner"
        icon={MapPin}
        title={t('location.explain.title')}
        message={t('location.explain.message')}
        action={{
          label: t('location.explain.action'),
          onPress: promptForLocation,
          testID: 'location-continue',
        }}
      />
    );

  const remedy = openLocationSettings
    ? {
        message: t('location.manual'),
        action: {
          label: t('location.openSettings'),
          onPress: () =>
            openLocationSettings?.({
              switchedOff: notice === 'switchedOff',
            }).catch(reportError),
        },
      }
    : {message: `${t('location.manual')} ${t('location.inBrowser')}`};
  return (
    <Banner
      testID="location-banner"
      tone="warning"
      icon={MapPinOff}
      title={t(`location.problem.${notice}`)}
      {...remedy}
    />
  );
}
