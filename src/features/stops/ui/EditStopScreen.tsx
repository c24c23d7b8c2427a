import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Sheet, Stop} from '@/domain/day/records';
import {stopTypeOptions} from '@/entities/order/model/stopTypeOptions';
import {FormPage} from '@/entities/sheet/ui/FormPage';
import {OdometerField} from '@/entities/workday/ui/OdometerField';
import {useRouteParams} from '@/shared/navigation/routes';
import {Chips} from '@/shared/ui/Chips';
import {Field} from '@/shared/ui/Field';
import {TextField, type TextFieldProps} from '@/shared/ui/TextField';
import {useEditStop, type TypedField} from '../model/useEditStop';
import {DeleteButton} from './DeleteButton';
import {SideBySide} from './SideBySide';
import {SpanFields} from './SpanFields';
import {StopActivities} from './StopActivities';
import {WhereFields} from './WhereFields';
import {WithRecord} from './WithRecord';

function StopEditor({
  sheet,
  stop,
}: {
  sheet: Sheet;
  stop: Stop | undefined;
}): ReactNode {
  const {t} = useTranslation();
  const {workdayId, focus} = useRouteParams<'EditStop'>();
  const form = useEditStop(sheet, stop);
  const {values, set, errorAt} = form;
  const bind = (field: TypedField): Partial<TextFieldProps> => ({
    testID: `stop-${field}`,
    value: values[field],
    error: errorAt(field),
    onChangeText: text => set({[field]: text}),
  });

  return (
    <FormPage
      title={stop ? undefined : t('stops.addStop')}
      problem={form.problem}
      onSave={form.save}>
      <SpanFields
        of="stop"
        workday={sheet.workday}
        otherStarts={sheet.stops
          .filter(other => other !== stop)
          .map(other => other.arrivedAt)}
        form={form}
      />
      <WhereFields sheet={sheet} stop={stop} form={form} />
      <OdometerField
        optional
        testID="stop-odometer"
        workdayId={workdayId}
        slot={{source: 'stop', recordId: stop?.id, at: form.span?.start}}
        value={values.odometer}
        error={errorAt('odometer')}
        onChange={odometer => set({odometer})}
      />
      <Field label={t('day.stop.type')}>
        <Chips
          label={t('day.stop.type')}
          options={stopTypeOptions()}
          value={values.type}
          onChange={type => set({type})}
        />
      </Field>
      <TextField
        {...bind('consignmentNo')}
        label={t('day.stop.consignmentNote')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SideBySide>
        <TextField
          {...bind('pallets')}
          label={t('day.stop.pallets')}
          inputMode="numeric"
          autoFocus={focus === 'count'}
        />
        <TextField
          {...bind('rollContainers')}
          label={t('day.stop.rollContainers')}
          inputMode="numeric"
        />
      </SideBySide>
      <TextField {...bind('notes')} label={t('stops.notes')} multiline />
      {stop && (
        <>
          <StopActivities sheet={sheet} stopId={stop.id} />
          <DeleteButton
            label={t('stops.deleteStop.action')}
            onPress={form.remove}
          />
        </>
      )}
    </FormPage>
  );
}

export function EditStopScreen({sheet}: {sheet: Sheet}): ReactNode {
  const {stopId} = useRouteParams<'EditStop'>();
  return (
    <WithRecord key={stopId} records={sheet.stops} id={stopId}>
      {stop => <StopEditor sheet={sheet} stop={stop} />}
    </WithRecord>
  );
}
