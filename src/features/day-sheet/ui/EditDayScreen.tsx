import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Sheet} from '@/domain/day/records';
import {dayStartFromTime, timeOfDayOf} from '@/domain/day/timeOfDay';
import {FormPage} from '@/entities/sheet/ui/FormPage';
import {TimeField} from '@/entities/sheet/ui/TimeField';
import {OdometerField} from '@/entities/workday/ui/OdometerField';
import {TrailerPicker, VehiclePicker} from '@/entities/workday/ui/RigPickers';
import {useEditDay} from '../model/useEditDay';
import {DayEndField} from './DayEndField';

export function EditDayScreen({sheet}: {sheet: Sheet}): ReactNode {
  const {t} = useTranslation();
  const {workday} = sheet;
  const {values, set, errorAt, problem, save} = useEditDay(sheet);
  const {startedAt, vehicleId, startOdometer, closedAt} = values;
  return (
    <FormPage problem={problem} onSave={save}>
      <TimeField
        testID="start-time"
        label={t('sheet.dayStart')}
        value={timeOfDayOf(startedAt)}
        at={startedAt}
        sheetDate={workday.date}
        error={errorAt('startedAt')}
        onChange={time => set({startedAt: dayStartFromTime(time, sheet)})}
      />
      <VehiclePicker
        value={vehicleId}
        error={errorAt('vehicleId')}
        onChange={id =>
          set({
            vehicleId: id,
            disputedOdometer:
              id === workday.vehicleId ? workday.disputedOdometer : null,
          })
        }
      />
      <TrailerPicker
        value={values.trailerId}
        onChange={trailerId => set({trailerId})}
      />
      <OdometerField
        testID="start-odometer"
        label={t('sheet.startOdometer')}
        workdayId={workday.id}
        slot={{source: 'start', vehicleId, at: startedAt}}
        value={startOdometer}
        error={errorAt('startOdometer')}
        onChange={(km, disputedOdometer) => {
          if (
            km !== null &&
            (km !== startOdometer || disputedOdometer !== null)
          )
            set({startOdometer: km, disputedOdometer});
        }}
      />
      {closedAt !== undefined && (
        <>
          <DayEndField
            sheet={sheet}
            value={closedAt}
            error={errorAt('closedAt')}
            onChange={at => set({closedAt: at})}
          />
          <OdometerField
            testID="end-odometer"
            label={t('sheet.endOdometer')}
            workdayId={workday.id}
            slot={{source: 'end', at: closedAt}}
            value={values.endOdometer ?? null}
            error={errorAt('endOdometer')}
            onChange={km => set({endOdometer: km ?? undefined})}
          />
        </>
      )}
    </FormPage>
  );
}
