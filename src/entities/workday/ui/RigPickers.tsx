import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFleetOptions} from '@/entities/fleet/model/useFleetOptions';
import type {FieldProps} from '@/shared/ui/Field';
import {Picker} from '@/shared/ui/Picker';

interface Props<V> extends Partial<FieldProps> {
  value: string | null;
  onChange: (id: V) => void;
}

export function VehiclePicker({value, ...props}: Props<string>): ReactNode {
  const {t} = useTranslation();
  return (
    <Picker
      testID="vehicle-picker"
      optionTestID="vehicle-option"
      label={t('day.vehicle')}
      options={useFleetOptions('vehicles', value)}
      value={value ?? ''}
      {...props}
    />
  );
}

export function TrailerPicker(props: Props<string | null>): ReactNode {
  const {t} = useTranslation();
  const plates = useFleetOptions('trailers', props.value);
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
