import type {Instant} from '../records/base';
import type {RecordView} from '../records/tables';
import {markerIdOf} from './conversationId';

/** The user's newest read mark, whichever of their devices made it. */
export function readUpTo(
  view: RecordView,
  conversationId: string,
  userId: string,
): Instant {
  return Math.max(
    view.get('readMarkers', markerIdOf(conversationId, userId))?.readUpToAt ??
      0,
    view.get('conversations', conversationId)?.unread[userId]?.since ?? 0,
  );
}

/** The server's count, corrected for what the phone has read or received since. */
export function unreadCount(
  view: RecordView,
  conversationId: string,
  userId: string,
): number {
  const conversation = view.get('conversations', conversationId);
  const {count = 0, since = 0} = conversation?.unread[userId] ?? {};
  const countedUpTo = conversation?.lastSentAt ?? 0;
  const mark = readUpTo(view, conversationId, userId);
  const received = (after: Instant, upTo: Instant): number =>
    view
      .list('messages', conversationId)
      .filter(
        ({senderId, sentAt}) =>
          senderId !== userId &&
          sentAt !== null &&
          sentAt > after &&
          sentAt <= upTo,
      ).length;
  if (mark >= countedUpTo) return received(mark, Infinity);
  return (
    Math.max(0, count - received(since, mark)) + received(countedUpTo, Infinity)
  );
}
