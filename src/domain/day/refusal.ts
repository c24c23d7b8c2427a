import type {NumberRefusal} from '../input/numbers';
import type {Instant} from '../records/base';
import type {Reading} from './readings';
import type {Activity, Stop, Workday} from './records';
import type {NamedSpan} from './spans';

type Cause =
  | {
      cause:
        | 'noOpenDay'
        | 'dayAlreadyOpen'
        | 'sheetLocked'
        | 'gone'
        | 'stopOpen'
        | 'endOdometerMissing'
        | 'odometerMissing'
        | 'vehicleMissing'
        | 'sameVehicle'
        | 'sameTrailer'
        | 'nameMissing'
        | 'noTankCleaning'
        | 'endMissing'
        | 'inFuture'
        | 'undoOutdated';
    }
  | {cause: 'endBeforeStart' | 'beforeDayStart' | 'afterDayEnd'; at: Instant}
  | {cause: 'overlap' | 'outsideStop' | 'leavesRecordOut'; other: NamedSpan}
  | {
      cause: 'belowPrevious' | 'aboveNext' | 'readingOutOfOrder';
      reading: Reading;
    }
  | {cause: 'tooLong'; limit: number};

/** The input that a refusal belongs beside. */
export type RefusedField = keyof Stop | keyof Activity | keyof Workday;

export type Refusal = (({type: 'refused'} & Cause) | NumberRefusal) & {
  field?: RefusedField;
};

export function refuse(cause: Cause, field?: RefusedField): Refusal {
  return {type: 'refused', ...cause, field};
}

export function beside(
  field: RefusedField,
  refusal: Refusal | undefined,
): Refusal | undefined {
  return refusal && {...refusal, field};
}

export function isRefusal(value: object): value is Refusal {
  return 'type' in value && value.type === 'refused';
}

export function lengthRefusal(
  text: string | null | undefined,
  limit: number,
): Refusal | undefined {
  return text && text.length > limit
    ? refuse({cause: 'tooLong', limit})
    : undefined;
}
