import {FlashList} from '@shopify/flash-list';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import {memo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isActiveDriver, type User} from '@/domain/company/records';
import type {LocalDate} from '@/domain/records/base';
import {OrderCard} from '@/entities/order/ui/OrderCard';
import {formatDay} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Avatar} from '@/shared/ui/Avatar';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import {Pill} from '@/shared/ui/Pill';
import {Text} from '@/shared/ui/Text';
import {useColumn} from '../model/useColumn';
import {ReorderSheet} from './ReorderSheet';

interface Props {
  driver: User;
  date: LocalDate;
  width: number;
}

export const DriverColumn = memo(function DriverColumn({
  driver,
  date,
  width,
}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {orders, summary} = useColumn(driver.id, date);
  const [reordering, setReordering] = useState(false);
  const name = driver.displayName;
  const edit = (orderId?: string): void =>
    navigation.navigate('EditOrder', {date, driverId: driver.id, orderId});

  return (
    <View testID="driver-column" className="pb-3 pr-3" style={{width}}>
      <View className="flex-1 rounded-2xl bg-sunken">
        <View className="min-h-16 flex-row items-center gap-3 py-2 pl-3 pr-1">
          <Avatar name={name} />
          <View className="flex-1">
            <Text variant="strong" role="heading" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" tone="muted">
              {formatDay(date)} · {summary}
            </Text>
          </View>
          {orders.length > 1 && (
            <IconButton
              testID="reorder"
              icon={ArrowUpDown}
              tone="brand"
              label={t('planning.reorder', {name})}
              onPress={() => setReordering(true)}
            />
          )}
        </View>
        <FlashList
          key={date}
          data={orders}
          keyExtractor={({id}) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{disabled: true}}
          renderItem={({item, index}) => (
            <View className="px-2 pb-2">
              <OrderCard
                compact
                order={item}
                position={index + 1}
                onPress={() => edit(item.id)}
              />
            </View>
          )}
        />
        {isActiveDriver(driver) ? (
          <Button
            testID="add-order"
            className="m-2"
            icon={Plus}
            label={t('planning.add')}
            aria-label={t('planning.addFor', {name})}
            onPress={edit}
          />
        ) : (
          <View className="p-3">
            <Pill tone="warning" label={t('today.notDriving')} />
          </View>
        )}
      </View>
      {reordering && (
        <ReorderSheet
          driver={driver}
          date={date}
          planned={orders}
          onClose={() => setReordering(false)}
        />
      )}
    </View>
  );
});
