import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Sheet} from '@/domain/day/records';
import {openStopOf} from '@/domain/day/sheet';
import {latestInstantOf} from '@/domain/day/spans';
import {FormPage} from '@/entities/sheet/ui/FormPage';
import {OdometerPad} from '@/entities/workday/ui/OdometerPad';
import {formatDate, formatTimeOn} from '@/shared/i18n/format';
import {Field} from '@/shared/ui/Field';
import {useCloseDay} from '../model/useCloseDay';
import {DayEndField} from './DayEndField';
import {StopStillOpen} from './StopStillOpen';

export function CloseDayScreen({sheet}: {sheet: Sheet}): ReactNode {
  const {t} = useTranslation();
  const form = useCloseDay(sheet);
  const {date, status} = sheet.workday;
  const openStop = openStopOf(sheet);
  if (openStop)
    return (
      <StopStillOpen
        stop={openStop}
        canDepartNow={status === 'open' && !form.isForgotten}
      />
    );

  const again = status === 'returned' ? t('sheet.close.again') : undefined;
  return (
    <FormPage
      title={again}
      saveLabel={again ?? t('sheet.close.action')}
      problem={form.problem}
      onSave={form.submit}>
      <DayEndField
        sheet={sheet}
        value={form.end}
        error={form.errorAt('closedAt')}
        onChange={form.setEnd}
        {...(form.isForgotten && {
          label: t('sheet.close.whenEnded', {date: formatDate(date)}),
          hint: t('sheet.close.lastEntry', {
            time: formatTimeOn(latestInstantOf(sheet), date),
          }),
        })}
      />
      <Field label={t('sheet.endOdometer')}>
        <OdometerPad entry={form.odometer} />
      </Field>
    </FormPage>
  );
}
