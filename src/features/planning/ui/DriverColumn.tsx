import {isEqual} from 'es-toolkit';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {isActiveDriver} from '@/domain/company/records';
import {OrderCard} from '@/entities/order/ui/OrderCard';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Avatar} from '@/shared/ui/Avatar';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';
import type {Column} from '../model/usePlanning';

interface Props {
  column: Column;
  width: number;
  loading: boolean;
  onReorder: (column: Column) => void;
}

export const DriverColumn = memo(function DriverColumn({
  column,
  width,
  loading,
  onReorder,
}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {driver, date, orders} = column;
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
              {loading
                ? t('common.loading')
                : t('planning.count', {count: orders.length})}
            </Text>
          </View>
          {orders.length > 1 && (
            <IconButton
              testID="reorder"
              icon={ArrowUpDown}
              tone="brand"
              label={t('planning.reorder', {name})}
              onPress={() => onReorder(column)}
            />
          )}
        </View>
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-2 px-2 pb-2">
            {orders.map((order, index) => (
              <OrderCard
                key={order.id}
                order={order}
                position={index + 1}
                onPress={() => edit(order.id)}
              />
            ))}
          </View>
        </ScrollView>
        {isActiveDriver(driver) && (
          <Button
            testID="add-order"
            className="m-2"
            icon={Plus}
            label={t('planning.add')}
            aria-label={t('planning.addFor', {name})}
            onPress={edit}
          />
        )}
      </View>
    </View>
  );
}, isEqual);
