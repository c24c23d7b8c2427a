import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {byName} from '@/domain/company/byName';
import {useRecords} from '@/entities/ledger/model/useRecords';
import type {FieldProps} from '@/shared/ui/Field';
import {Picker} from '@/shared/ui/Picker';

interface Props<V> extends Partial<FieldProps> {
  value: string | null;
  onChange: (id: V) => void;
}

/** A retired one stays in the list while it is the chosen one. */
function usePlates(
  table: 'vehicles' | 'trailers',
  chosenId: string | null,
): {value: string; label: string}[] {
  const offered = useRecords(table).filter(
    ({id, retired}) => !retired || id === chosenId,
  );
  return byName(offered, ({plate}) => plate).map(({id, plate}) => ({
    value: id,
    label: plate,
  }));
}

export function VehiclePicker({value, ...props}: Props<string>): ReactNode {
  const {t} = useTranslation();
  return (
    <Picker
      testID="vehicle-picker"
      optionTestID="vehicle-option"
      label={t('day.vehicle')}
      options={usePlates('vehicles', value)}
      value={value ?? ''}
      {...props}
    />
  );
}

export function TrailerPicker(props: Props<string | null>): ReactNode {
  const {t} = useTranslation();
  const plates = usePlates('trailers', props.value);
  return (
    <Picker
      testID="trailer-picker"
      optionTestID="trailer-option"
      label={t('day.trailer')}
      options={[{value: null, label: t('day.noTrailer')}, ...plates]}
      {...props}
    />
  );
}
