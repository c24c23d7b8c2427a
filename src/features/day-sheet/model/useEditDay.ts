import {pick} from 'es-toolkit';
import {editDay, type DayEdit} from '@/domain/day/dayCommands';
import type {Sheet} from '@/domain/day/records';
import {useEdits, type Edits} from '@/entities/sheet/model/useEdits';
import {useSaving, type Saving} from '@/entities/sheet/model/useSaving';

const startFields = [
  'startedAt',
  'vehicleId',
  'trailerId',
  'startOdometer',
  'disputedOdometer',
] as const;

/** An open day has no end yet. */
type DayValues = DayEdit &
  Required<Pick<DayEdit, (typeof startFields)[number]>>;

interface DayForm extends Edits<DayValues>, Saving {
  save: () => void;
}

export function useEditDay({workday}: Sheet): DayForm {
  const form = useEdits<DayValues>({
    ...pick(workday, startFields),
    closedAt: workday.closedAt ?? undefined,
    endOdometer: workday.endOdometer ?? undefined,
  });
  const saving = useSaving(form.edits);
  return {
    ...form,
    ...saving,
    save: () => saving.commit(editDay(workday.id, form.edits)),
  };
}
