import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {dayLimits, type Sheet, type Stop} from '@/domain/day/records';
import type {Refusal} from '@/domain/day/refusal';
import {editStop, type StopEdit} from '@/domain/day/stopCommands';
import {perform} from '@/entities/ledger/model/perform';
import {stopTypeOptions} from '@/entities/order/model/stopTypeOptions';
import {arrivalPositionOf} from '@/entities/workday/model/dayActions';
import {refusalText} from '@/entities/workday/model/refusalText';
import {EntrySheet} from '@/entities/workday/ui/EntrySheet';
import {Keypad} from '@/entities/workday/ui/Keypad';
import {OdometerSheet} from '@/entities/workday/ui/OdometerSheet';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import {TextField} from '@/shared/ui/TextField';
import {showToast} from '@/shared/ui/toast';
import {PlaceChooser} from './PlaceChooser';

type TypedValue = 'consignmentNo' | 'pallets' | 'rollContainers';
export type StopValue = TypedValue | 'company' | 'odometer' | 'type';

interface TypedProps {
  stop: Stop;
  field: TypedValue;
  onSave: (edit: StopEdit) => Promise<Refusal | void>;
  onClose: () => void;
}

function TypedValueSheet({
  stop,
  field,
  onSave,
  onClose,
}: TypedProps): ReactNode {
  const {t} = useTranslation();
  const saved = String(stop[field] ?? '');
  const [typed, setTyped] = useState(saved);
  const [refusal, setRefusal] = useState<Refusal | void>();
  const title = t(`day.stop.${field}`);
  const count = typed === '' ? null : Number(typed);
  const save = (): Promise<void> =>
    onSave({[field]: field === 'consignmentNo' ? typed : count}).then(
      setRefusal,
    );
  return (
    <EntrySheet
      title={title}
      isDirty={typed !== saved}
      onClose={onClose}
      onSave={save}>
      {field === 'consignmentNo' ? (
        <TextField
          testID="consignment-no"
          label={t('day.stop.consignmentNote')}
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          value={typed}
          error={refusal ? refusalText(refusal) : null}
          onChangeText={setTyped}
          onSubmitEditing={save}
        />
      ) : (
        <Keypad
          label={title}
          max={dayLimits.count}
          digits={typed}
          onChange={setTyped}
        />
      )}
    </EntrySheet>
  );
}

interface Props {
  sheet: Sheet;
  stop: Stop;
  field: StopValue;
  onClose: () => void;
}

/** Enters one value of a stop and saves it. It closes only once that is stored. */
export function StopValueSheet({
  sheet,
  stop,
  field,
  onClose,
}: Props): ReactNode {
  const {t} = useTranslation();

  async function save(edit: StopEdit): Promise<Refusal | void> {
    const outcome = await perform(editStop(stop.workdayId, stop.id, edit));
    if (outcome.type === 'accepted') onClose();
    if (outcome.type !== 'refused') return;
    if (outcome.field === field) return outcome;
    showToast({tone: 'warning', message: refusalText(outcome)});
  }

  switch (field) {
    case 'company':
      return (
        <PlaceChooser
          sheet={sheet}
          stop={stop}
          onClose={onClose}
          onChoose={place =>
            save({place, position: arrivalPositionOf(stop.id)})
          }
        />
      );
    case 'odometer':
      return (
        <OdometerSheet
          optional
          title={t('day.odometer.label')}
          workdayId={stop.workdayId}
          slot={{source: 'stop', recordId: stop.id, at: stop.arrivedAt}}
          value={stop.odometer}
          onClose={onClose}
          onChange={odometer => save({odometer})}
        />
      );
    case 'type':
      return (
        <OptionSheet
          open
          title={t('day.stop.type')}
          options={stopTypeOptions()}
          value={stop.type}
          onClose={onClose}
          onChange={type => save({type})}
        />
      );
    default:
      return (
        <TypedValueSheet
          stop={stop}
          field={field}
          onSave={save}
          onClose={onClose}
        />
      );
  }
}
