import {
  addActivity,
  deleteActivity,
  editActivity,
} from '@/domain/day/activityCommands';
import {isFormKind} from '@/domain/day/kinds';
import {
  activityKinds,
  type Activity,
  type ActivityKind,
  type Sheet,
} from '@/domain/day/records';
import {isRefusal} from '@/domain/day/refusal';
import {offersTankCleaning} from '@/domain/day/sheet';
import {spanOfActivity, type Span} from '@/domain/day/spans';
import {useView} from '@/entities/ledger/model/useRecords';
import {useEdits, type Edits} from '@/entities/sheet/model/useEdits';
import {useSaving, type Saving} from '@/entities/sheet/model/useSaving';
import {
  draftOf,
  readDraft,
  type DetailsDraft,
} from '@/entities/workday/model/detailsDraft';
import {t} from '@/shared/i18n/i18n';
import {useRouteParams} from '@/shared/navigation/routes';
import {confirmDelete} from './confirmDelete';
import {spanOfTimes, timesOf, type Times} from './times';

interface ActivityValues extends Times {
  kind: ActivityKind;
  details: DetailsDraft;
}

interface ActivityForm extends Edits<ActivityValues>, Saving {
  kinds: ActivityKind[];
  span: Span | undefined;
  /** A refuel or swap has one time. */
  isMoment: boolean;
  save: () => void;
  remove: () => void;
}

/** Without an activity, it adds one. One added to a stop starts out with that stop's times. */
export function useEditActivity(
  sheet: Sheet,
  activity: Activity | undefined,
): ActivityForm {
  const {workdayId, stopId, kind: asked} = useRouteParams<'EditActivity'>();
  const stop = sheet.stops.find(({id}) => id === stopId);
  const savedSpan = activity
    ? spanOfActivity(activity)
    : stop && {start: stop.arrivedAt, end: stop.departedAt};
  const form = useEdits<ActivityValues>({
    ...timesOf(savedSpan),
    kind:
      activity?.kind ??
      asked ??
      (stop?.type === 'delivery' ? 'unload' : 'load'),
    details: draftOf(activity),
  });
  const {kind, details: draft} = form.values;
  const saving = useSaving(form.edits);
  const span = spanOfTimes(form.values, sheet, savedSpan);
  const lastsAlready =
    activity?.kind === kind && activity.endedAt !== activity.startedAt;
  const isMoment = isFormKind(kind) && !lastsAlready;
  const hasTankCleaning = useView(view =>
    (stop ? [stop] : sheet.stops).some(visited =>
      offersTankCleaning(visited, view),
    ),
  );
  const isOffered: Partial<Record<ActivityKind, boolean>> = {
    tank_cleaning: hasTankCleaning || activity?.kind === 'tank_cleaning',
    traffic: !stop,
  };

  function save(): void {
    const details = readDraft(
      kind === 'refuel' ? draft : {...draft, litres: ''},
    );
    if (!span)
      return saving.reject({field: 'startedAt', text: t('stops.timeMissing')});
    if (isRefusal(details)) return saving.reject(details);
    const edit = {
      ...details,
      kind,
      startedAt: span.start,
      endedAt: isMoment ? null : span.end,
    };
    void saving.commit(
      activity
        ? editActivity(workdayId, activity.id, edit)
        : addActivity(workdayId, {...edit, stopId}),
    );
  }

  return {
    ...form,
    ...saving,
    kinds: activityKinds.filter(option => isOffered[option] ?? true),
    span,
    isMoment,
    save,
    async remove() {
      if (activity && (await confirmDelete(activity.kind)))
        await saving.commit(deleteActivity(workdayId, activity.id));
    },
  };
}
