import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Sheet} from '@/domain/day/records';
import {
  offersTankCleaning,
  openStopOf,
  runningActivityOf,
} from '@/domain/day/sheet';
import {useView} from '@/entities/ledger/model/useRecords';
import {RouteList} from '@/entities/order/ui/RouteList';
import {StopTiles} from '@/entities/stop/ui/StopTiles';
import {ActivityToggle, startOf} from '@/entities/workday/ui/ActivityToggle';
import {DrivingLayout} from '@/entities/workday/ui/DrivingLayout';
import {useKeepAwake} from '@/shared/platform/keepAwake';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';

export function InCarScreen({sheet}: {sheet: Sheet}): ReactNode {
  const {t} = useTranslation();
  useKeepAwake();
  const stop = openStopOf(sheet);
  const hasTankCleaning = useView(view => offersTankCleaning(stop, view));
  // Orders stays open until the next arrival, which brings its stop's tiles forward.
  const [stopsAtOrders, setStopsAtOrders] = useState<number | null>(null);
  const onOrders = stopsAtOrders === sheet.stops.length;

  const tab = (isOrders: boolean): ReactNode => (
    <Button
      testID={isOrders ? 'in-car-orders' : 'in-car-stop'}
      role="tab"
      aria-selected={isOrders === onOrders}
      tone={isOrders === onOrders ? 'brand' : 'neutral'}
      variant={isOrders === onOrders ? 'solid' : 'soft'}
      className="shrink grow px-2"
      icon={isOrders ? Route : MapPin}
      label={t(isOrders ? 'nav.titles.Orders' : 'inCar.stopTab')}
      onPress={() => setStopsAtOrders(isOrders ? sheet.stops.length : null)}
    />
  );

  return (
    <DrivingLayout
      sheet={sheet}
      tabs={
        <View role="tablist" className="flex-row gap-2">
          {tab(false)}
          {tab(true)}
        </View>
      }>
      {onOrders && <RouteList />}
      {!onOrders && !stop && (
        <EmptyState icon={MapPin} message={t('inCar.noStop')} />
      )}
      {!onOrders && stop && (
        <StopTiles key={stop.id} large sheet={sheet} stop={stop} />
      )}
      {!onOrders && hasTankCleaning && (
        <ActivityToggle
          testID="activity-tank_cleaning"
          kind="tank_cleaning"
          since={startOf('tank_cleaning', runningActivityOf(sheet))}
          tone="brand"
          size="main"
          className="min-h-[72px]"
        />
      )}
    </DrivingLayout>
  );
}
