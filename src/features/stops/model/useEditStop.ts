import {pick} from 'es-toolkit';
import {useState} from 'react';
import {blankStop} from '@/domain/day/blanks';
import {nameByChoice, type PlaceChoice} from '@/domain/day/naming';
import type {Sheet, Stop} from '@/domain/day/records';
import {isRefusal} from '@/domain/day/refusal';
import {latestInstantOf, type Span} from '@/domain/day/spans';
import {addStop, deleteStop, editStop} from '@/domain/day/stopCommands';
import {readNumber} from '@/domain/input/numbers';
import {useView} from '@/entities/ledger/model/useRecords';
import {useActor} from '@/entities/session/model/sessionStore';
import {useEdits, type Edits} from '@/entities/sheet/model/useEdits';
import {useSaving, type Saving} from '@/entities/sheet/model/useSaving';
import {choiceNameOf} from '@/entities/stop/model/placeOptions';
import {arrivalPositionOf} from '@/entities/workday/model/dayActions';
import {t} from '@/shared/i18n/i18n';
import {confirmDelete} from './confirmDelete';
import {spanOfTimes, timesOf, type Times} from './times';

const chosenFields = ['customerId', 'type', 'odometer'] as const;

export type TypedField =
  'consignmentNo' | 'pallets' | 'rollContainers' | 'notes';

type StopValues = Times &
  Pick<Stop, (typeof chosenFields)[number]> &
  Record<TypedField, string>;

export interface StopForm extends Edits<StopValues>, Saving {
  span: Span | undefined;
  placeName: string | undefined;
  choosePlace: (choice: PlaceChoice) => void;
  save: () => void;
  remove: () => void;
}

/** Without a stop, it adds one. */
export function useEditStop(sheet: Sheet, stop: Stop | undefined): StopForm {
  const {workday} = sheet;
  const actor = useActor();
  const [place, choosePlace] = useState<PlaceChoice>();
  const position = arrivalPositionOf(stop?.id);
  const saved = stop ?? blankStop('', workday, latestInstantOf(sheet));
  const savedSpan = stop && {start: stop.arrivedAt, end: stop.departedAt};
  // The customer and type that a chosen place brings show before the save.
  const brought = useView(view => {
    const context = {...actor, view, now: Date.now(), newId: () => ''};
    const naming =
      place && nameByChoice(place, {sheet, stop: saved, position}, context);
    return naming && !isRefusal(naming) ? naming.fields : undefined;
  });
  const placeName = useView(view =>
    choiceNameOf(place ?? {placeId: saved.placeId ?? ''}, view),
  );
  const form = useEdits<StopValues>({
    ...timesOf(savedSpan),
    ...pick({...saved, ...brought}, chosenFields),
    consignmentNo: saved.consignmentNo ?? '',
    pallets: String(saved.pallets ?? ''),
    rollContainers: String(saved.rollContainers ?? ''),
    notes: saved.notes ?? '',
  });
  const {values} = form;
  const saving = useSaving({...form.edits, place});
  const span = spanOfTimes(values, sheet, savedSpan);

  function save(): void {
    const pallets = readNumber('count', values.pallets);
    const rolls = readNumber('count', values.rollContainers);
    if (!span)
      return saving.reject({field: 'arrivedAt', text: t('stops.timeMissing')});
    if (pallets.type === 'refused')
      return saving.reject({...pallets, field: 'pallets'});
    if (rolls.type === 'refused')
      return saving.reject({...rolls, field: 'rollContainers'});
    const edit = {
      ...pick(values, [...chosenFields, 'consignmentNo', 'notes']),
      arrivedAt: span.start,
      departedAt: span.end,
      pallets: pallets.value,
      rollContainers: rolls.value,
      place,
      position,
    };
    void saving.commit(
      stop ? editStop(workday.id, stop.id, edit) : addStop(workday.id, edit),
    );
  }

  return {
    ...form,
    ...saving,
    span,
    placeName,
    choosePlace,
    save,
    async remove() {
      if (await confirmDelete('stop'))
        await saving.commit(deleteStop(workday.id, saved.id));
    },
  };
}
