import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Sheet} from '@/domain/day/records';
import {latestInstantOf} from '@/domain/day/spans';
import {dayEndFromTime, timeOfDayOf} from '@/domain/day/timeOfDay';
import type {Instant} from '@/domain/records/base';
import {DateTimeField} from '@/shared/ui/DateTimeField';
import type {FieldProps} from '@/shared/ui/Field';

interface Props extends Partial<FieldProps> {
  sheet: Sheet;
  value: Instant | null;
  onChange: (at: Instant) => void;
}

/** The date follows from the time, until the driver picks one. */
export function DayEndField({sheet, onChange, ...field}: Props): ReactNode {
  const {t} = useTranslation();
  const [hasOwnDate, setHasOwnDate] = useState(false);
  return (
    <DateTimeField
      testID="day-end"
      label={t('sheet.dayEnd')}
      fallback={latestInstantOf(sheet)}
      {...field}
      onChange={(at, changed) => {
        const isExact = hasOwnDate || changed === 'date';
        setHasOwnDate(isExact);
        onChange(
          isExact ? at : dayEndFromTime(timeOfDayOf(at), sheet, Date.now()),
        );
      }}
    />
  );
}
