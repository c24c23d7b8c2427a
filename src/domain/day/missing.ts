import {compact, countBy} from 'es-toolkit';
import type {Activity, LiveStatus, MissingField, Sheet, Stop} from './records';

export function missingOfStop(stop: Stop): MissingField[] {
  const carriesGoods = stop.type !== 'other';
  return compact<MissingField | false>([
    stop.placeId === null && 'place',
    stop.odometer === null && 'odometer',
    carriesGoods && stop.consignmentNo === null && 'consignmentNo',
    carriesGoods &&
      stop.pallets === null &&
      stop.rollContainers === null &&
      'count',
  ]);
}

export function missingOfActivity({kind, litres}: Activity): MissingField[] {
  return kind === 'refuel' && litres === null ? ['litres'] : [];
}

export function missingCountsOf({
  stops,
  activities,
}: Sheet): LiveStatus['missing'] {
  return countBy(
    [...stops.flatMap(missingOfStop), ...activities.flatMap(missingOfActivity)],
    field => field,
  );
}
