import Play from 'lucide-react-native/icons/play';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {OdometerPad} from '@/entities/workday/ui/OdometerPad';
import {ReturnedSheets} from '@/entities/workday/ui/ReturnedSheets';
import {TrailerPicker, VehiclePicker} from '@/entities/workday/ui/RigPickers';
import {Button} from '@/shared/ui/Button';
import {Page} from '@/shared/ui/Page';
import {useStartDay} from '../model/useStartDay';

export function StartDayScreen(): ReactNode {
  const {t} = useTranslation();
  const form = useStartDay();
  return (
    <Page
      footer={
        <Button
          testID="start-day"
          tone="success"
          icon={Play}
          label={t('day.start')}
          onPress={form.start}
        />
      }>
      <ReturnedSheets />
      <View className="-my-1 flex-row flex-wrap gap-3">
        <View className="grow basis-[9rem]">
          <VehiclePicker
            value={form.vehicleId}
            error={form.vehicleMissing ? t('day.refusal.vehicleMissing') : null}
            onChange={form.setVehicleId}
          />
        </View>
        <View className="grow basis-[9rem]">
          <TrailerPicker value={form.trailerId} onChange={form.setTrailerId} />
        </View>
      </View>
      <OdometerPad entry={form.odometer} />
    </Page>
  );
}
