import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  customerSchema,
  trailerSchema,
  vehicleSchema,
} from '@/domain/company/schemas';
import {useCallForm} from '@/entities/fleet/model/useCallForm';
import {SaveButton, type Savable} from '@/entities/fleet/ui/SaveButton';
import {useRecord} from '@/entities/ledger/model/useRecords';
import {Card} from '@/shared/ui/Card';
import {FormTextField} from '@/shared/ui/FormTextField';
import {Page} from '@/shared/ui/Page';
import {SwitchRow} from '@/shared/ui/SwitchRow';

interface FrameProps {
  id?: string;
  form: Savable;
  retired: Omit<ComponentProps<typeof SwitchRow>, 'label'>;
  children: ReactNode;
}

function Frame({id, form, retired, children}: FrameProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Page footer={<SaveButton form={form} />}>
      <Card>{children}</Card>
      {!!id && (
        <Card>
          <SwitchRow
            {...retired}
            label={t('admin.retired')}
            hint={t('admin.retiredHint')}
          />
        </Card>
      )}
    </Page>
  );
}

const plateInput = {autoCapitalize: 'characters', autoCorrect: false} as const;

export function VehicleForm({id}: {id?: string}): ReactNode {
  const {t} = useTranslation();
  const form = useCallForm({
    schema: vehicleSchema,
    blank: {plate: '', lastOdometer: '', retired: false},
    record: useRecord('vehicles', id),
    toCall: input => ({kind: 'saveVehicle', input}),
  });
  return (
    <Frame id={id} form={form} retired={form.choice('retired')}>
      <FormTextField
        {...form.text('plate')}
        {...plateInput}
        label={t('admin.plate')}
      />
      <FormTextField
        {...form.text('lastOdometer')}
        label={t('admin.lastOdometer')}
        hint={t('admin.lastOdometerHint')}
        inputMode="numeric"
      />
    </Frame>
  );
}

export function TrailerForm({id}: {id?: string}): ReactNode {
  const {t} = useTranslation();
  const form = useCallForm({
    schema: trailerSchema,
    blank: {plate: '', retired: false},
    record: useRecord('trailers', id),
    toCall: input => ({kind: 'saveTrailer', input}),
  });
  return (
    <Frame id={id} form={form} retired={form.choice('retired')}>
      <FormTextField
        {...form.text('plate')}
        {...plateInput}
        label={t('admin.plate')}
      />
    </Frame>
  );
}

export function CustomerForm({id}: {id?: string}): ReactNode {
  const {t} = useTranslation();
  const form = useCallForm({
    schema: customerSchema,
    blank: {name: '', tankCleaningEnabled: false, retired: false},
    record: useRecord('customers', id),
    toCall: input => ({kind: 'saveCustomer', input}),
  });
  return (
    <Frame id={id} form={form} retired={form.choice('retired')}>
      <FormTextField
        {...form.text('name')}
        label={t('admin.name')}
        autoCapitalize="words"
      />
      <SwitchRow
        {...form.choice('tankCleaningEnabled')}
        label={t('admin.tankCleaning')}
        hint={t('admin.tankCleaningHint')}
      />
    </Frame>
  );
}
