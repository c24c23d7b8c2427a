import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Activity, Sheet} from '@/domain/day/records';
import {FormPage} from '@/entities/sheet/ui/FormPage';
import {ActivityDetailFields} from '@/entities/workday/ui/ActivityDetailFields';
import {useRouteParams} from '@/shared/navigation/routes';
import {Picker} from '@/shared/ui/Picker';
import {useEditActivity} from '../model/useEditActivity';
import {DeleteButton} from './DeleteButton';
import {SpanFields} from './SpanFields';
import {WithRecord} from './WithRecord';

function ActivityEditor({
  sheet,
  activity,
}: {
  sheet: Sheet;
  activity: Activity | undefined;
}): ReactNode {
  const {t} = useTranslation();
  const form = useEditActivity(sheet, activity);
  const {values, set, problem} = form;
  return (
    <FormPage
      title={activity ? undefined : t('stops.addActivity')}
      problem={problem}
      onSave={form.save}>
      <Picker
        testID="kind-picker"
        label={t('stops.activity')}
        options={form.kinds.map(value => ({
          value,
          label: t(`day.kind.${value}`),
          testID: `kind-${value}`,
        }))}
        value={values.kind}
        error={form.errorAt('kind')}
        onChange={kind => set({kind})}
      />
      <SpanFields
        of="activity"
        workday={sheet.workday}
        otherStarts={sheet.activities
          .filter(other => other !== activity)
          .map(other => other.startedAt)}
        form={form}
      />
      <ActivityDetailFields
        autoFocus={activity?.litres === null}
        kind={values.kind}
        workdayId={sheet.workday.id}
        recordId={activity?.id}
        at={form.span?.start}
        value={values.details}
        refusal={problem?.refusal}
        onChange={details => set({details})}
      />
      {activity && (
        <DeleteButton
          label={t('stops.deleteActivity.action')}
          onPress={form.remove}
        />
      )}
    </FormPage>
  );
}

export function EditActivityScreen({sheet}: {sheet: Sheet}): ReactNode {
  const {activityId} = useRouteParams<'EditActivity'>();
  return (
    <WithRecord key={activityId} records={sheet.activities} id={activityId}>
      {activity => <ActivityEditor sheet={sheet} activity={activity} />}
    </WithRecord>
  );
}
