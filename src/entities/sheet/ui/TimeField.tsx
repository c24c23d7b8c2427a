import type {ReactNode} from 'react';
import {localDateOf} from '@/domain/day/dates';
import type {Instant, LocalDate} from '@/domain/records/base';
import {formatDate} from '@/shared/i18n/format';
import {ClockField} from '@/shared/platform/ClockField';
import type {ClockFieldProps} from '@/shared/platform/clockValue';

interface Props extends Omit<ClockFieldProps, 'mode' | 'hint'> {
  /** The instant that the value stands for. */
  at: Instant | null | undefined;
  sheetDate: LocalDate;
}

/** Takes a clock time only, and shows its date when that is not the sheet's. */
export function TimeField({at, sheetDate, ...field}: Props): ReactNode {
  const hint = at && localDateOf(at) !== sheetDate ? formatDate(at) : undefined;
  return <ClockField mode="time" hint={hint} {...field} />;
}
