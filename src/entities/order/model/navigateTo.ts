import type {Order} from '@/domain/company/records';
import {t} from '@/shared/i18n/i18n';
import {openDirections} from '@/shared/platform/maps';
import {showToast} from '@/shared/ui/toast';

export async function navigateTo({address, lat, lng}: Order): Promise<void> {
  const located = lat !== null && lng !== null;
  // The error holds the address, so it must not reach a crash report.
  await openDirections(located ? `${lat},${lng}` : address).catch(() =>
    showToast({message: t('orders.noMapApp'), tone: 'danger'}),
  );
}
