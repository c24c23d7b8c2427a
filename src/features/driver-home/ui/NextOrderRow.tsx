import Route from 'lucide-react-native/icons/route';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {nextOpenOrder} from '@/domain/company/orderProgress';
import {MINUTE} from '@/domain/day/dates';
import {useView} from '@/entities/ledger/model/useRecords';
import {useActor} from '@/entities/session/model/sessionStore';
import {orderNameOf} from '@/entities/stop/model/placeOptions';
import {useNow} from '@/shared/lib/useNow';
import {useAppNavigation} from '@/shared/navigation/routes';
import {ListGroup} from '@/shared/ui/ListGroup';
import {ListRow} from '@/shared/ui/ListRow';

export const NextOrderRow = memo(function NextOrderRow(): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {userId} = useActor();
  const now = useNow(MINUTE);
  const next = useView(view => {
    const order = nextOpenOrder(view, userId, now);
    return (
      order && {
        orderId: order.id,
        name: orderNameOf(order, view),
        address: order.address,
      }
    );
  });
  if (!next) return null;
  const {orderId, name, address} = next;
  return (
    <ListGroup>
      <ListRow
        testID="next-order"
        icon={Route}
        title={t('day.nextOrder', {name})}
        subtitle={address}
        onPress={() => navigate('OrderDetail', {orderId})}
      />
    </ListGroup>
  );
});
