import type {Instant} from '../records/base';
import type {Message} from './records';

export type Position = Pick<Message, 'sentAt' | 'ordinal' | 'id'>;

const timeOf = ({sentAt}: Position): Instant => sentAt ?? Number.MAX_VALUE;

/** Oldest first by the server's clock. What the server has not timed yet comes last. */
export function compareMessages(a: Position, b: Position): number {
  return (
    timeOf(a) - timeOf(b) ||
    a.ordinal - b.ordinal ||
    Number(a.id > b.id) - Number(a.id < b.id)
  );
}
