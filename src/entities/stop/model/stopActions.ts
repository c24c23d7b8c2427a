import type {PlaceChoice} from '@/domain/day/naming';
import type {Stop} from '@/domain/day/records';
import {editStop} from '@/domain/day/stopCommands';
import {arrivalPositionOf} from '@/entities/workday/model/dayActions';
import {performOrTell} from '@/entities/workday/model/oneTap';

export async function nameStop(
  {workdayId, id}: Stop,
  place: PlaceChoice,
): Promise<void> {
  await performOrTell(
    editStop(workdayId, id, {place, position: arrivalPositionOf(id)}),
  );
}
