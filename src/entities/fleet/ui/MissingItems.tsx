import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {LiveStatus, MissingField} from '@/domain/day/records';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';

export function MissingItems({
  missing,
}: Pick<LiveStatus, 'missing'>): ReactNode {
  const {t} = useTranslation();
  const items = Object.entries(missing).map(([field, count]) => {
    const name = t(`today.fields.${field as MissingField}`);
    return count > 1 ? `${name}\u00a0×${count}` : name;
  });
  if (items.length === 0) return null;
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon as={TriangleAlert} size={16} tone="warning" />
      </View>
      <Text variant="caption" tone="warning" className="flex-1">
        {t('today.missing', {items: items.sort().join(', ')})}
      </Text>
    </View>
  );
}
