import Navigation from 'lucide-react-native/icons/navigation';
import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@/domain/company/records';
import {Button} from '@/shared/ui/Button';
import {navigateTo} from '../model/navigateTo';

interface Props extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'size'
> {
  order: Order;
}

export function NavigateButton({order, ...look}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <Button
      testID="navigate"
      icon={Navigation}
      label={t('orders.navigate')}
      aria-label={t('orders.navigateTo', {address: order.address})}
      onPress={() => navigateTo(order)}
      {...look}
    />
  );
}
