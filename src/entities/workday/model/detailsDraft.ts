import {pick} from 'es-toolkit';
import {NO_DETAILS, type ActivityDetails} from '@/domain/day/activityDetails';
import type {Refusal} from '@/domain/day/refusal';
import {numberRules, readNumber} from '@/domain/input/numbers';
import {currentLanguage} from '@/shared/i18n/i18n';

/** A refuel's or swap's details as a form holds them: the litres stay as typed. */
export type DetailsDraft = Omit<Required<ActivityDetails>, 'litres'> & {
  litres: string;
};

const detailFields = Object.keys(NO_DETAILS) as (keyof ActivityDetails)[];

export function draftOf(activity: ActivityDetails = {}): DetailsDraft {
  return {
    ...NO_DETAILS,
    ...pick(activity, detailFields),
    litres:
      activity.litres?.toLocaleString(currentLanguage(), {
        useGrouping: false,
        maximumFractionDigits: numberRules.litres.decimals,
      }) ?? '',
  };
}

export function readDraft(draft: DetailsDraft): ActivityDetails | Refusal {
  const litres = readNumber('litres', draft.litres);
  return litres.type === 'read'
    ? {...draft, litres: litres.value}
    : {...litres, field: 'litres'};
}
