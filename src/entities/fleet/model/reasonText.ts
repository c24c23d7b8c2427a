import {MAX_ORDERS_PER_DAY} from '@/domain/company/calls/orders';
import {reasons} from '@/domain/company/reasons';
import {t} from '@/shared/i18n/i18n';

/** Why a call was refused. A newer server may give a reason that this app doesn't know. */
export function reasonText(reason: string): string {
  const known = reasons.find(each => each === reason) ?? 'invalidInput';
  return t(`admin.reasons.${known}`, {maxOrders: MAX_ORDERS_PER_DAY});
}
