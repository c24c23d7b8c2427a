import {accept, type Command} from '../changes/command';
import {insert} from '../changes/writes';
import type {Instant} from '../records/base';
import {markerIdOf} from './conversationId';
import {MAX_MESSAGE_LENGTH} from './records';
import {readUpTo} from './unread';

export interface MessageRefusal {
  type: 'refused';
  reason: 'empty' | 'tooLong';
}

/** How many characters the text has too many. Zero or less when it fits. */
export function excessOf(text: string): number {
  return text.trim().length - MAX_MESSAGE_LENGTH;
}

export function refusalOf(text: string): MessageRefusal | null {
  if (text.trim() === '') return {type: 'refused', reason: 'empty'};
  return excessOf(text) > 0 ? {type: 'refused', reason: 'tooLong'} : null;
}

export function sendMessage(
  conversationId: string,
  text: string,
): Command<MessageRefusal> {
  return ({view, now, newId, userId, companyId}) => {
    const refusal = refusalOf(text);
    if (refusal) return refusal;
    const id = newId();
    const highest = view
      .list('messages', conversationId)
      .reduce((most, {ordinal}) => Math.max(most, ordinal), 0);
    return accept({
      kind: 'message',
      writes: [
        insert('messages', {
          id,
          companyId,
          conversationId,
          senderId: userId,
          clientId: id,
          text: text.trim(),
          writtenAt: now,
          sentAt: null,
          ordinal: highest + 1,
        }),
      ],
    });
  };
}

/** `sentAt` is a message's server time, so the phone's clock plays no part. */
export function markRead(conversationId: string, sentAt: Instant): Command {
  return ({view, userId, companyId}) =>
    accept({
      kind: 'markRead',
      writes:
        sentAt > readUpTo(view, conversationId, userId)
          ? [
              insert('readMarkers', {
                id: markerIdOf(conversationId, userId),
                companyId,
                conversationId,
                userId,
                readUpToAt: sentAt,
              }),
            ]
          : [],
    });
}
