import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecord} from '@/entities/ledger/model/useRecords';
import {useOwnOrders} from '@/entities/order/model/useOwnOrders';
import {NavigateButton} from '@/entities/order/ui/NavigateButton';
import {OrderStatusPill} from '@/entities/order/ui/OrderStatusPill';
import {useAppNavigation, useRouteParams} from '@/shared/navigation/routes';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Page} from '@/shared/ui/Page';
import {Text} from '@/shared/ui/Text';
import {ValueRow} from '@/shared/ui/ValueRow';

export function OrderDetailScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {orderId} = useRouteParams<'OrderDetail'>();
  const order = useOwnOrders().find(({id}) => id === orderId);
  const customer = useRecord('customers', order?.customerId);

  if (!order)
    return (
      <Page>
        <EmptyState
          message={t('orders.gone')}
          action={{label: t('orders.backToList'), onPress: navigation.goBack}}
        />
      </Page>
    );

  return (
    <Page
      testID="order-detail"
      footer={order.status !== 'cancelled' && <NavigateButton order={order} />}>
      <Card>
        {customer && <Text variant="heading">{customer.name}</Text>}
        <Text selectable variant={customer ? 'body' : 'heading'}>
          {order.address}
        </Text>
        <Divider />
        <ValueRow label={t('orders.reference')} value={order.reference} />
        <ValueRow
          label={t('orders.type')}
          value={t(`orders.types.${order.type}`)}
        />
        <ValueRow
          label={t('orders.status')}
          value={<OrderStatusPill status={order.status} />}
        />
      </Card>
      {!!order.notes && (
        <Card title={t('orders.notes')}>
          <Text selectable>{order.notes}</Text>
        </Card>
      )}
    </Page>
  );
}
