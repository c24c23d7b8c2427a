import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Workday} from '@/domain/day/records';
import {useSheetDelivery} from '@/entities/ledger/model/useSheetDelivery';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Banner} from '@/shared/ui/Banner';

const looks = {
  delivered: {tone: 'success'},
  waiting: {tone: 'info', icon: CloudUpload},
  attention: {tone: 'danger'},
} as const;

/** Whether the office has a submitted sheet. A refused change shows in every state. */
export function DeliveryBanner({workday}: {workday: Workday}): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const delivery = useSheetDelivery(workday.id);
  const needsAttention = delivery === 'attention';
  if (workday.status !== 'submitted' && !needsAttention) return null;
  return (
    <Banner
      testID="sheet-delivery"
      {...looks[delivery]}
      message={t(`sheet.delivery.${delivery}`)}
      action={
        needsAttention
          ? {
              label: t('sheet.delivery.seeWhy'),
              onPress: () => navigate('Unsent'),
            }
          : undefined
      }
    />
  );
}
