import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isOpenOrder} from '@/domain/company/orderProgress';
import type {Order} from '@/domain/company/records';
import {useRecord} from '@/entities/ledger/model/useRecords';
import {Card} from '@/shared/ui/Card';
import {Tappable} from '@/shared/ui/Tappable';
import {Text} from '@/shared/ui/Text';
import {OrderStatusPill} from './OrderStatusPill';

interface Props {
  order: Order;
  /** Its place in the day, from 1. Deleting leaves gaps in `sequence`. */
  position: number;
  /** For a planner, who wants many in view. A driver reads it at a glance. */
  compact?: boolean;
  onPress?: () => void;
  action?: ReactNode;
}

export function OrderCard({
  order,
  position,
  compact,
  onPress,
  action,
}: Props): ReactNode {
  const {t} = useTranslation();
  const customer = useRecord('customers', order.customerId);
  const open = isOpenOrder(order);
  const tone = open ? undefined : 'muted';
  const Body = onPress ? Tappable : View;
  return (
    <Card className="gap-0 p-0">
      <Body
        testID="order-row"
        className={cn('flex-row', compact ? 'gap-2 p-2.5' : 'gap-3 p-4')}
        onPress={onPress}>
        <View
          className={cn(
            'min-h-8 min-w-8 items-center justify-center self-start rounded-full px-1.5',
            open ? 'bg-brand-soft' : 'bg-sunken',
          )}>
          <Text variant="strong" tone={tone ?? 'brand'}>
            {position}
          </Text>
        </View>
        <View className={cn('flex-1 pt-1', !compact && 'gap-1')}>
          <Text
            variant={compact ? 'strong' : 'title'}
            tone={tone}
            className={cn(order.status === 'cancelled' && 'line-through')}>
            {customer?.name ?? order.address}
          </Text>
          {customer && (
            <Text variant={compact ? 'caption' : 'body'} tone={tone}>
              {order.address}
            </Text>
          )}
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="label" tone="muted" className="shrink">
              {t(`orders.types.${order.type}`)} · {order.reference}
            </Text>
            <OrderStatusPill status={order.status} />
          </View>
          {open && !!order.notes && (
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {order.notes}
            </Text>
          )}
        </View>
      </Body>
      {!!action && <View className="px-4 pb-4">{action}</View>}
    </Card>
  );
}
