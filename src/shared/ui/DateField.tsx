import type {ReactNode} from 'react';
import {ClockField} from '@/shared/platform/ClockField';
import type {ClockFieldProps} from '@/shared/platform/clockValue';

/** Its value is a LocalDate. */
export function DateField(props: Omit<ClockFieldProps, 'mode'>): ReactNode {
  return <ClockField mode="date" {...props} />;
}
