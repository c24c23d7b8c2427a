import {countBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {todayGroups, type DriverToday} from '@/domain/company/today';
import {Text} from '@/shared/ui/Text';

export function TodayCounts({everyone}: {everyone: DriverToday[]}): ReactNode {
  const {t} = useTranslation();
  const counts = countBy(everyone, ({group}) => group);
  return (
    <View testID="today-counts" className="flex-row flex-wrap gap-2">
      {todayGroups.map(group => (
        <View
          key={group}
          accessible
          className="grow rounded-xl bg-sunken px-3 py-2">
          <Text variant="heading">{counts[group] ?? 0}</Text>
          <Text variant="caption" tone="muted">
            {t(`today.groups.${group}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
