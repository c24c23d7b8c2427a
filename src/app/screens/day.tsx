import {type ComponentType, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Sheet} from '@/domain/day/records';
import {useOpenSheet} from '@/entities/workday/model/useOpenSheet';
import {LogActivityScreen} from '@/features/activities/ui/LogActivityScreen';
import {DriverHomeScreen} from '@/features/driver-home/ui/DriverHomeScreen';
import {InCarScreen} from '@/features/in-car/ui/InCarScreen';
import {StartDayScreen} from '@/features/start-day/ui/StartDayScreen';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Page} from '@/shared/ui/Page';
import type {ScreenSet} from './screenSet';

function NoOpenDay(): ReactNode {
  const {t} = useTranslation();
  return (
    <Page>
      <EmptyState message={t('day.refusal.noOpenDay')} />
    </Page>
  );
}

function duringOpenDay(
  Screen: ComponentType<{sheet: Sheet}>,
  Otherwise: ComponentType = NoOpenDay,
): ComponentType {
  return function DuringOpenDay() {
    const sheet = useOpenSheet();
    return sheet ? <Screen sheet={sheet} /> : <Otherwise />;
  };
}

export const dayScreens = {
  Home: duringOpenDay(DriverHomeScreen, StartDayScreen),
  LogActivity: duringOpenDay(LogActivityScreen),
  InCar: duringOpenDay(InCarScreen),
} satisfies ScreenSet;
