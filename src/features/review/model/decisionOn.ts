import type {Workday} from '@/domain/day/records';
import type {Call} from '@/entities/fleet/model/queueCall';

/** A decision on this submission of the sheet, and on no later one. */
export function decisionOn(
  {id, updatedAt}: Workday,
  decision: 'approved' | 'returned',
  comment: string | null = null,
): Call {
  return {
    kind: 'reviewSheet',
    input: {id, decision, comment, submittedAt: updatedAt},
  };
}
