import {stopTypes, type StopType} from '@/domain/company/records';
import {t} from '@/shared/i18n/i18n';
import type {Option} from '@/shared/ui/option';

export function stopTypeOptions(): Option<StopType>[] {
  return stopTypes.map(value => ({
    value,
    label: t(`orders.types.${value}`),
    testID: `stop-type-${value}`,
  }));
}
