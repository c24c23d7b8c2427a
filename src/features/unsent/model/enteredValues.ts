import type {Change} from '@/domain/changes/change';
import type {Fields} from '@/domain/records/instants';
import {formatNumber, formatTime} from '@/shared/i18n/format';
import {t} from '@/shared/i18n/i18n';

const labels = {
  text: 'text',
  arrivedAt: 'from',
  startedAt: 'from',
  departedAt: 'until',
  endedAt: 'until',
  closedAt: 'until',
  startOdometer: 'odometer',
  odometer: 'odometer',
  newOdometer: 'odometer',
  endOdometer: 'odometer',
  litres: 'litres',
  consignmentNo: 'consignmentNo',
  pallets: 'pallets',
  rollContainers: 'rollContainers',
  address: 'address',
  email: 'email',
  notes: 'notes',
  reviewComment: 'notes',
} as const;

export interface EnteredValue {
  field: string;
  label: string;
  value: string;
}

/** What the user entered, so that they can still read it when no other screen shows it. */
export function enteredValues({writes}: Change): EnteredValue[] {
  const fields: Fields = writes.at(-1)?.payload ?? {};
  return Object.entries(labels).flatMap(([field, label]) => {
    const value = fields[field];
    if (value === undefined || value === null) return [];
    const format = field.endsWith('At')
      ? formatTime
      : (amount: number) => formatNumber(amount, 2);
    return {
      field,
      label: t(`sync.field.${label}`),
      value: typeof value === 'number' ? format(value) : String(value),
    };
  });
}
