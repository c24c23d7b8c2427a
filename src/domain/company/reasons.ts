import {ACCOUNT_BLOCKED} from '../changes/change';

/** Why a callable refuses. Sending the same call again would not help. */
export const reasons = [
  ACCOUNT_BLOCKED,
  'managersOnly',
  'adminsOnly',
  'invalidInput',
  'notFound',
  'alreadyExists',
  'notADriver',
  'unknownCustomer',
  'tooManyOrders',
  'commentRequired',
  'alreadyDecided',
  'sheetChanged',
  'plateTaken',
  'nameTaken',
  'emailTaken',
  'lastAdmin',
  'dayStillOpen',
  'passwordLost',
  'loginRefused',
] as const;
export type Reason = (typeof reasons)[number];

export class Refusal extends Error {
  readonly reason: Reason;

  constructor(reason: Reason, detail?: string) {
    super(detail ? `${reason}: ${detail}` : reason);
    this.reason = reason;
  }
}
