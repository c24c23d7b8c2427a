import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {compact} from 'es-toolkit';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DriverToday} from '@/domain/company/today';
import type {LocalDate} from '@/domain/records/base';
import {MessageDriverButton} from '@/entities/fleet/ui/MessageDriverButton';
import {MissingItems} from '@/entities/fleet/ui/MissingItems';
import {SheetStatePill} from '@/entities/sheet/ui/SheetStatePill';
import {LiveStatusPill} from '@/entities/workday/ui/LiveStatusPill';
import {formatTimeOn} from '@/shared/i18n/format';
import {useIsTablet} from '@/shared/lib/useIsTablet';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Avatar} from '@/shared/ui/Avatar';
import {Card} from '@/shared/ui/Card';
import {Pill} from '@/shared/ui/Pill';
import {Tappable} from '@/shared/ui/Tappable';
import {Text} from '@/shared/ui/Text';

export const TodayRow = memo(function TodayRow({
  driver,
  workday,
  date,
}: DriverToday & {date: LocalDate}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const wide = useIsTablet();
  const Body = workday ? Tappable : View;
  const times = compact([
    workday?.updatedAt &&
      t('today.updated', {time: formatTimeOn(workday.updatedAt, date)}),
    workday &&
      workday.date !== date &&
      t('today.startedOn', {time: formatTimeOn(workday.startedAt, date)}),
  ]);

  return (
    <Card className="mx-4 mb-2 flex-row items-center gap-0 p-0 pr-1">
      <Body
        testID="today-row"
        className="flex-1 flex-row items-center gap-3 py-3 pl-4"
        onPress={
          workday &&
          (() => navigation.navigate('ManagerSheet', {workdayId: workday.id}))
        }>
        {wide && <Avatar name={driver.displayName} />}
        <View
          className={cn(
            'flex-1',
            wide ? 'flex-row items-center gap-4' : 'gap-1.5',
          )}>
          <View className={cn(wide && 'w-2/5')}>
            <Text variant="strong">{driver.displayName}</Text>
            {times.map(time => (
              <Text key={time} variant="caption" tone="muted">
                {time}
              </Text>
            ))}
          </View>
          <View className={cn('gap-1.5', wide && 'flex-1')}>
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              <LiveStatusPill live={workday?.live ?? null} />
              {workday && (
                <Text variant="caption" tone="muted">
                  {t('today.since', {
                    time: formatTimeOn(workday.live.since, date),
                  })}
                </Text>
              )}
              {workday && workday.status !== 'open' && (
                <SheetStatePill state={workday.status} />
              )}
              {!driver.active && (
                <Pill tone="warning" label={t('today.notDriving')} />
              )}
            </View>
            {workday && <MissingItems missing={workday.live.missing} />}
          </View>
        </View>
      </Body>
      <MessageDriverButton driver={driver} />
    </Card>
  );
});
