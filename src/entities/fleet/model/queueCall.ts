import type {CallKind} from '@/domain/changes/change';
import {callCommand, type CallInputs} from '@/domain/company/calls/callCommand';
import type {Reason} from '@/domain/company/reasons';
import {perform} from '@/entities/ledger/model/perform';
import {showToast} from '@/shared/ui/toast';
import {reasonText} from './reasonText';

export type Call = {[K in CallKind]: {kind: K; input: CallInputs[K]}}[CallKind];

export function showRefusal(reason: Reason): void {
  showToast({message: reasonText(reason), tone: 'danger'});
}

/** Resolves to whether the call is in the queue. If not, the user has been told why. */
export async function queueCall(
  {kind, input}: Call,
  onRefused = showRefusal,
): Promise<boolean> {
  const outcome = await perform(callCommand(kind, input));
  if (outcome.type === 'refused') onRefused(outcome.reason);
  return outcome.type === 'accepted';
}
