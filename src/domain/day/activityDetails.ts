import {pick} from 'es-toolkit';
import type {CommandContext} from '../changes/command';
import {numberRefusal} from '../input/numbers';
import {withRecord} from './edited';
import {isFormKind} from './kinds';
import {
  neighboursOf,
  odometerRefusal,
  reorderRefusal,
  type OdometerSlot,
} from './odometer';
import {rigOf} from './readings';
import type {Activity, Sheet} from './records';
import {beside, refuse, type Refusal} from './refusal';

export const NO_DETAILS = {
  litres: null,
  newVehicleId: null,
  newTrailerId: null,
  odometer: null,
  newOdometer: null,
  disputedOdometer: null,
};

export type ActivityDetails = Partial<Pick<Activity, keyof typeof NO_DETAILS>>;

const detailsByKind = {
  refuel: ['litres', 'odometer'],
  trailer_swap: ['newTrailerId'],
  truck_swap: ['newVehicleId', 'odometer', 'newOdometer', 'disputedOdometer'],
} as const;

/** Clears the details that belong to other kinds. */
export function withOwnDetails(activity: Activity): Activity {
  const {kind} = activity;
  return {
    ...activity,
    ...NO_DETAILS,
    ...pick(activity, isFormKind(kind) ? detailsByKind[kind] : []),
  };
}

/** Checks a refuel's or swap's details, as far as they differ from `current`. */
export function detailsRefusal(
  activity: Activity,
  current: Activity | undefined,
  sheet: Sheet,
  {view, now}: CommandContext,
): Refusal | undefined {
  const {id, kind, startedAt: at, newVehicleId} = activity;
  const changed = (field: keyof Activity): boolean =>
    activity[field] !== current?.[field];
  const rest = {
    ...sheet,
    activities: sheet.activities.filter(other => other.id !== id),
  };
  const readingRefusal = (
    field: 'odometer' | 'newOdometer',
    slot: OdometerSlot,
  ): Refusal | undefined => {
    const km = activity[field];
    if (km === null)
      return kind === 'truck_swap'
        ? refuse({cause: 'odometerMissing'}, field)
        : undefined;
    return changed(field) || changed('newVehicleId')
      ? beside(
          field,
          odometerRefusal(
            km,
            neighboursOf(slot, rest, view, now),
            activity.disputedOdometer,
          ),
        )
      : undefined;
  };
  const movedRefusal = (): Refusal | undefined =>
    current && current.odometer !== null
      ? beside(
          'startedAt',
          reorderRefusal(sheet, {
            ...sheet,
            activities: withRecord(sheet.activities, activity),
          }),
        )
      : undefined;

  switch (kind) {
    case 'refuel':
      return (
        beside('litres', numberRefusal('litres', activity.litres)) ??
        readingRefusal('odometer', {source: 'refuel', at}) ??
        movedRefusal()
      );
    case 'trailer_swap':
      return changed('newTrailerId') &&
        rigOf(rest, at).trailerId === activity.newTrailerId
        ? refuse({cause: 'sameTrailer'}, 'newTrailerId')
        : movedRefusal();
    case 'truck_swap':
      if (!newVehicleId)
        return refuse({cause: 'vehicleMissing'}, 'newVehicleId');
      if (changed('newVehicleId') && rigOf(rest, at).vehicleId === newVehicleId)
        return refuse({cause: 'sameVehicle'}, 'newVehicleId');
      return (
        readingRefusal('odometer', {source: 'oldTruck', at}) ??
        readingRefusal('newOdometer', {
          source: 'newTruck',
          at,
          vehicleId: newVehicleId,
        }) ??
        movedRefusal()
      );
    default:
      return movedRefusal();
  }
}
