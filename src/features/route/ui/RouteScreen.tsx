import type {ReactNode} from 'react';
import {RouteList} from '@/entities/order/ui/RouteList';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Page} from '@/shared/ui/Page';

export function RouteScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Page>
      <RouteList
        onOpen={({id}) => navigation.navigate('OrderDetail', {orderId: id})}
      />
    </Page>
  );
}
