import MapPin from 'lucide-react-native/icons/map-pin';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Sheet, Stop} from '@/domain/day/records';
import {useFleetOptions} from '@/entities/fleet/model/useFleetOptions';
import {PlaceChooser} from '@/entities/stop/ui/PlaceChooser';
import {FieldButton} from '@/shared/ui/FieldButton';
import {Picker} from '@/shared/ui/Picker';
import type {StopForm} from '../model/useEditStop';

interface Props {
  sheet: Sheet;
  stop: Stop | undefined;
  form: StopForm;
}

/** A stop's place and customer. */
export function WhereFields({sheet, stop, form}: Props): ReactNode {
  const {t} = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const {customerId} = form.values;
  const customers = useFleetOptions('customers', customerId);
  return (
    <>
      <FieldButton
        testID="stop-place"
        label={t('day.place.label')}
        icon={MapPin}
        text={form.placeName}
        error={form.errorAt('placeId')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <PlaceChooser
          sheet={sheet}
          stop={stop}
          onClose={() => setIsChoosing(false)}
          onChoose={choice => {
            setIsChoosing(false);
            form.choosePlace(choice);
          }}
        />
      )}
      <Picker
        testID="stop-customer"
        optionTestID="customer-option"
        label={t('stops.customer')}
        options={[{value: null, label: t('stops.noCustomer')}, ...customers]}
        value={customerId}
        onChange={id => form.set({customerId: id})}
      />
    </>
  );
}
