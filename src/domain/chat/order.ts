import type {Instant} from '../records/base';
import type {Query} from '../records/query';
import type {Message} from './records';

export type Position = Pick<Message, 'sentAt' | 'ordinal' | 'id'>;

/** The reverse of `compareMessages`, for Firestore. */
export const NEWEST_FIRST: Query<'messages'>['orderBy'] = [
  ['sentAt', 'desc'],
  ['ordinal', 'desc'],
  ['id', 'desc'],
];

const timeOf = ({sentAt}: Position): Instant => sentAt ?? Number.MAX_VALUE;

/** Oldest first by the server's clock. What the server has not timed yet comes last. */
export function compareMessages(a: Position, b: Position): number {
  return (
    timeOf(a) - timeOf(b) ||
    a.ordinal - b.ordinal ||
    Number(a.id > b.id) - Number(a.id < b.id)
  );
}
