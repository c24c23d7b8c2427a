import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {currentLedger} from '@/entities/ledger/model/ledgerStore';
import {reportError} from '@/shared/platform/crashReports';
import {
  isBatteryRestricted,
  openBatterySettings,
} from '@/shared/platform/notifications';
import {Banner} from '@/shared/ui/Banner';
import {Answers} from './Answers';

const OFFERED_NOTE = 'track.batteryOffered';

/** Offers Android's battery settings until the driver has answered once. */
export function BatteryBanner(): ReactNode {
  const {t} = useTranslation();
  const [shown, setShown] = useState(false);
  useEffect(() => {
    if (!currentLedger()?.getNote(OFFERED_NOTE))
      isBatteryRestricted().then(
        restricted => restricted && setShown(true),
        reportError,
      );
  }, []);
  if (!shown) return null;

  const close = (): void => {
    void currentLedger()?.setNote(OFFERED_NOTE, true);
    setShown(false);
  };
  return (
    <Banner icon={BatteryWarning} message={t('location.battery')}>
      <Answers
        no={{label: t('common.close'), onPress: close}}
        yes={{
          label: t('location.openSettings'),
          onPress: () => openBatterySettings().then(close, reportError),
        }}
      />
    </Banner>
  );
}
