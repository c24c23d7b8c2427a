import {groupBy} from 'es-toolkit';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isOpenOrder} from '@/domain/company/orderProgress';
import type {Order} from '@/domain/company/records';
import {formatDay} from '@/shared/i18n/format';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Text} from '@/shared/ui/Text';
import {useOwnOrders} from '../model/useOwnOrders';
import {NavigateButton} from './NavigateButton';
import {OrderCard} from './OrderCard';

interface Props {
  /** Without a detail to open, as in the car, only open orders show, each with a large Navigate. */
  onOpen?: (order: Order) => void;
}

/** The signed-in driver's orders, for inside a scrolling page. */
export function RouteList({onOpen}: Props): ReactNode {
  const {t} = useTranslation();
  const route = useOwnOrders();
  if (route.length === 0)
    return <EmptyState icon={ClipboardList} message={t('orders.empty')} />;

  const next = route.find(order => order.status === 'planned');
  const showsAll = onOpen || !route.some(isOpenOrder);
  const dates = Object.entries(groupBy(route, order => order.date));
  return dates.map(([date, orders]) => (
    <Fragment key={date}>
      {dates.length > 1 && (
        <Text variant="title" role="heading">
          {formatDay(date)}
        </Text>
      )}
      {orders.map(
        (order, index) =>
          (showsAll || isOpenOrder(order)) && (
            <OrderCard
              key={order.id}
              order={order}
              position={index + 1}
              onPress={onOpen && (() => onOpen(order))}
              action={
                (onOpen ? order === next : isOpenOrder(order)) && (
                  <NavigateButton
                    order={order}
                    size={onOpen ? 'normal' : 'large'}
                    variant={order === next ? 'solid' : 'soft'}
                  />
                )
              }
            />
          ),
      )}
    </Fragment>
  ));
}
