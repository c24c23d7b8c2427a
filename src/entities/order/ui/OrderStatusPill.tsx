import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {OrderStatus} from '@/domain/company/records';
import type {Tone} from '@/shared/theme/tones';
import {Pill} from '@/shared/ui/Pill';

const tones: Record<OrderStatus, Tone> = {
  planned: 'neutral',
  in_progress: 'info',
  done: 'success',
  cancelled: 'danger',
};

export function OrderStatusPill({status}: {status: OrderStatus}): ReactNode {
  const {t} = useTranslation();
  return <Pill tone={tones[status]} label={t(`orders.statuses.${status}`)} />;
}
