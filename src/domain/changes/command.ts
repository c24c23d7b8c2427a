import type {Instant} from '../records/base';
import type {RecordView} from '../records/tables';
import type {Change} from './change';

export interface Actor {
  userId: string;
  companyId: string;
}

export interface CommandContext extends Actor {
  /** The server's copy with the queue laid over it. */
  view: RecordView;
  /** The time of the tap. */
  now: Instant;
  newId: () => string;
}

/** `change` is null when there is nothing to write. */
export interface Accepted {
  type: 'accepted';
  change: Change | null;
}

/** A refusal, or a request to confirm. Each command adds its own details. */
export interface Objection {
  type: 'refused' | 'confirm';
}

/** A user action as a pure function. */
export type Command<O extends Objection = never> = (
  context: CommandContext,
) => Accepted | O;

export function accept(change: Change): Accepted {
  return {
    type: 'accepted',
    change: change.writes.length > 0 || change.input ? change : null,
  };
}
