import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {rigOf} from '@/domain/day/readings';
import type {ActivityKind} from '@/domain/day/records';
import type {Refusal} from '@/domain/day/refusal';
import {sheetOf} from '@/domain/day/sheet';
import type {Instant} from '@/domain/records/base';
import {useView} from '@/entities/ledger/model/useRecords';
import {TextField} from '@/shared/ui/TextField';
import type {DetailsDraft} from '../model/detailsDraft';
import {errorBeside} from '../model/refusalText';
import {OdometerField} from './OdometerField';
import {TrailerPicker, VehiclePicker} from './RigPickers';

interface Props {
  kind: ActivityKind;
  workdayId: string;
  /** The activity, if it exists already. */
  recordId?: string;
  /** Its start. Left out for the present. */
  at?: Instant;
  value: DetailsDraft;
  onChange: (draft: DetailsDraft) => void;
  refusal: Refusal | null | undefined;
  /** Puts the cursor in a refuel's litres. */
  autoFocus?: boolean;
}

/** The inputs of a refuel or swap. Other kinds have none. */
export function ActivityDetailFields({
  kind,
  workdayId,
  recordId,
  at,
  value,
  onChange,
  refusal,
  autoFocus,
}: Props): ReactNode {
  const {t} = useTranslation();
  const set = (fields: Partial<DetailsDraft>): void =>
    onChange({...value, ...fields});
  const plate = useView(view => {
    const sheet = sheetOf(view, workdayId);
    if (!sheet) return undefined;
    const activities = sheet.activities.filter(({id}) => id !== recordId);
    const {vehicleId, trailerId} = rigOf({...sheet, activities}, at);
    return (
      kind === 'truck_swap'
        ? view.get('vehicles', vehicleId)
        : view.get('trailers', trailerId ?? '')
    )?.plate;
  });
  const inUse = plate && t('day.inUse', {plate});
  const reading = {
    testID: 'odometer',
    workdayId,
    value: value.odometer,
    error: errorBeside('odometer', refusal),
    onChange: (odometer: number | null) => set({odometer}),
  };

  switch (kind) {
    case 'refuel':
      return (
        <>
          <TextField
            testID="litres"
            label={t('day.litres')}
            inputMode="decimal"
            autoFocus={autoFocus}
            value={value.litres}
            error={errorBeside('litres', refusal)}
            onChangeText={litres => set({litres})}
          />
          <OdometerField
            {...reading}
            optional
            slot={{source: 'refuel', recordId, at}}
          />
        </>
      );
    case 'trailer_swap':
      return (
        <TrailerPicker
          label={t('day.newTrailer')}
          hint={inUse}
          value={value.newTrailerId}
          error={errorBeside('newTrailerId', refusal)}
          onChange={newTrailerId => set({newTrailerId})}
        />
      );
    case 'truck_swap':
      return (
        <>
          <OdometerField
            {...reading}
            label={t('day.odometer.oldTruck')}
            slot={{source: 'oldTruck', recordId, at}}
          />
          <VehiclePicker
            label={t('day.newVehicle')}
            hint={inUse}
            value={value.newVehicleId}
            error={errorBeside('newVehicleId', refusal)}
            onChange={newVehicleId => {
              if (newVehicleId !== value.newVehicleId)
                set({newVehicleId, newOdometer: null, disputedOdometer: null});
            }}
          />
          {value.newVehicleId !== null && (
            <OdometerField
              testID="new-odometer"
              label={t('day.odometer.newTruck')}
              workdayId={workdayId}
              slot={{
                source: 'newTruck',
                vehicleId: value.newVehicleId,
                recordId,
                at,
              }}
              value={value.newOdometer}
              error={errorBeside('newOdometer', refusal)}
              onChange={(newOdometer, disputedOdometer) =>
                set({newOdometer, disputedOdometer})
              }
            />
          )}
        </>
      );
    default:
      return null;
  }
}
