import dayjs from 'dayjs';
import type {PendingChange} from '../changes/change';
import {MINUTE} from '../day/dates';
import type {Instant} from '../records/base';
import {partnerIdOf} from './conversationId';
import {compareMessages} from './order';
import type {Conversation, Message} from './records';
import {isInSpan, type Span} from './span';

const LATE_AFTER = 2 * MINUTE;

export type MessageState = 'waiting' | 'sent' | 'read' | 'attention';

export type ShownMessage = Pick<
  Message,
  'id' | 'senderId' | 'text' | 'ordinal' | 'sentAt' | 'writtenAt'
>;

export function timeOf({sentAt, writtenAt}: ShownMessage): Instant {
  return sentAt ?? writtenAt;
}

export function isLate(message: ShownMessage): boolean {
  return timeOf(message) - message.writtenAt >= LATE_AFTER;
}

/** Oldest first. The conversation's preview stands in until that message itself is here. */
export function threadOf(
  onPhone: readonly ShownMessage[],
  conversation: Conversation | undefined,
  span: Span | null,
): ShownMessage[] {
  const messages = onPhone.filter(message => isInSpan(span, message));
  if (conversation && !onPhone.some(({id}) => id === conversation.last.id)) {
    const {last, lastSentAt: sentAt} = conversation;
    messages.push({...last, sentAt, writtenAt: sentAt});
  }
  return messages.sort(compareMessages);
}

export function changeOf(
  messageId: string,
  changes: readonly PendingChange[],
): PendingChange | undefined {
  return changes.find(
    ({kind, writes}) => kind === 'message' && writes[0]?.id === messageId,
  );
}

/** A driver's message is read once any manager has read it; a manager's once the driver has. */
export function stateOf(
  {id, senderId, sentAt}: ShownMessage,
  conversation: Conversation | undefined,
  changes: readonly PendingChange[],
): MessageState {
  if (sentAt === null) {
    const change = changeOf(id, changes);
    if (change) return change.hold ? 'attention' : 'waiting';
  }
  if (sentAt === null || !conversation) return 'sent';
  const partnerId = partnerIdOf(conversation.id, senderId);
  const isRead = Object.entries(conversation.unread).some(
    ([readerId, {since}]) =>
      (partnerId ? readerId === partnerId : readerId !== senderId) &&
      since >= sentAt,
  );
  return isRead ? 'read' : 'sent';
}

/** The start of each message's day. It never steps back, even under a wrong phone clock. */
export function daysOf(messages: readonly ShownMessage[]): Instant[] {
  let latest = 0;
  return messages.map(message => {
    latest = Math.max(latest, timeOf(message));
    return dayjs(latest).startOf('day').valueOf();
  });
}
