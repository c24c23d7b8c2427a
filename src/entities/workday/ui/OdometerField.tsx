import Gauge from 'lucide-react-native/icons/gauge';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatNumber} from '@/shared/i18n/format';
import {FieldButton} from '@/shared/ui/FieldButton';
import type {OdometerInput} from '../model/useOdometerEntry';
import {OdometerSheet} from './OdometerSheet';

interface Props extends Omit<OdometerInput, 'onChange'> {
  onChange: (km: number | null, disputedKm: number | null) => void;
  label?: string;
  error?: string | null;
  /** Starts with the keypad open. */
  autoFocus?: boolean;
  testID?: string;
}

export function OdometerField({
  label,
  error,
  autoFocus = false,
  testID,
  onChange,
  ...input
}: Props): ReactNode {
  const {t} = useTranslation();
  const [open, setOpen] = useState(autoFocus);
  const title = label ?? t('day.odometer.label');
  return (
    <>
      <FieldButton
        testID={testID}
        label={title}
        error={error}
        icon={Gauge}
        placeholder={t('day.enter')}
        text={
          input.value === null
            ? null
            : t('day.km', {km: formatNumber(input.value)})
        }
        onPress={() => setOpen(true)}
      />
      {open && (
        <OdometerSheet
          {...input}
          title={title}
          onClose={() => setOpen(false)}
          onChange={(km, disputedKm) => {
            setOpen(false);
            onChange(km, disputedKm);
          }}
        />
      )}
    </>
  );
}
