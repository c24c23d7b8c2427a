import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {useCallback, useDeferredValue, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Sheet} from '@/domain/day/records';
import {LONG_DAY_HOURS} from '@/domain/day/timer';
import {LocationBanner} from '@/entities/track/ui/LocationBanner';
import {ActionTile} from '@/entities/workday/ui/ActionTile';
import {DrivingLayout} from '@/entities/workday/ui/DrivingLayout';
import {ReturnedSheets} from '@/entities/workday/ui/ReturnedSheets';
import {formatDate} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Banner} from '@/shared/ui/Banner';
import {Text} from '@/shared/ui/Text';
import {useDriverHome} from '../model/useDriverHome';
import {ActivityGrid} from './ActivityGrid';
import {CurrentStopCard} from './CurrentStopCard';
import {NextOrderRow} from './NextOrderRow';

export function DriverHomeScreen({sheet}: {sheet: Sheet}): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {stop, running, age, hasTankCleaning, plates} = useDriverHome(sheet);
  const openInCar = useCallback(() => navigate('InCar'), [navigate]);
  const {workday} = sheet;
  // Arrive changes the state and its button first. The card takes as long again, and follows.
  const cardId = useDeferredValue(stop?.id);
  const hasCard = stop && stop.id === cardId;
  // Location leads until the first stop. After that a refusal must not push the work out of sight.
  const locationLeads = sheet.stops.length === 0;

  return (
    <DrivingLayout
      sheet={sheet}
      leading={
        <ActionTile
          testID="in-car"
          size="side"
          tone="neutral"
          className="flex-1 bg-card"
          icon={LayoutGrid}
          label={t('inCar.open')}
          onPress={openInCar}
        />
      }>
      {age !== 'usual' && (
        <Banner
          testID="day-reminder"
          tone="warning"
          icon={AlarmClock}
          message={t(`day.${age}.message`, {
            hours: LONG_DAY_HOURS,
            date: formatDate(workday.date),
          })}
          action={{
            testID: 'day-reminder-close',
            label: t(`day.${age}.action`),
            onPress: () => navigate('CloseDay', {workdayId: workday.id}),
          }}
        />
      )}
      {hasCard && <CurrentStopCard key={stop.id} sheet={sheet} stop={stop} />}
      <ReturnedSheets />
      {locationLeads && <LocationBanner />}
      {!hasCard && <NextOrderRow />}
      <ActivityGrid running={running} hasTankCleaning={hasTankCleaning} />
      {!locationLeads && <LocationBanner />}
      <Text testID="rig" variant="caption" tone="muted" className="text-center">
        {plates.join(' + ')}
      </Text>
    </DrivingLayout>
  );
}
