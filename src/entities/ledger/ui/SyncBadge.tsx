import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Icon} from '@/shared/ui/Icon';
import {Tappable} from '@/shared/ui/Tappable';
import {headerCaption, Text} from '@/shared/ui/Text';
import {useSyncState} from '../model/useSyncState';
import {syncLooks} from './syncLooks';

/** Shows in the header whether the office has everything. */
export function SyncBadge(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {state, count} = useSyncState();
  const {tone, icon} = syncLooks[state];
  const label = t(`sync.state.${state}`);
  return (
    <Tappable
      testID="sync-badge"
      aria-label={
        count > 0 ? t('sync.badgeLabel', {state: label, number: count}) : label
      }
      className="min-h-11 justify-center"
      onPress={() => navigation.navigate('Unsent')}>
      <View className="flex-row items-center gap-1.5 rounded-full bg-card px-2.5 py-1">
        <Icon as={icon} size={16} tone={tone} />
        <Text variant="label" tone={tone} {...headerCaption}>
          {label}
        </Text>
        {count > 0 && (
          <Text testID="pending-count" variant="label" {...headerCaption}>
            {count}
          </Text>
        )}
      </View>
    </Tappable>
  );
}
