import {orderBy, uniq} from 'es-toolkit';
import type {PendingChange} from '../changes/change';
import type {User} from '../company/records';
import type {RecordView} from '../records/tables';
import {groupIdOf, isMember, partnerIdOf} from './conversationId';
import {
  stateOf,
  threadOf,
  type MessageState,
  type ShownMessage,
} from './thread';
import {unreadCount} from './unread';

export interface InboxRow {
  conversationId: string;
  /** Null for a driver's conversation with Management. */
  partnerId: string | null;
  last: ShownMessage | undefined;
  /** Set when the last message is the user's own. */
  state: MessageState | null;
  unread: number;
}

/** `startedIds` are conversations begun on this phone, which the server may not know yet. */
export function inboxOf(
  view: RecordView,
  changes: readonly PendingChange[],
  user: Pick<User, 'id' | 'role'>,
  startedIds: readonly string[],
): InboxRow[] {
  const rows = uniq([
    ...(user.role === 'driver' ? [groupIdOf(user.id)] : []),
    ...view.list('conversations').map(({id}) => id),
    ...changes
      .filter(({kind}) => kind === 'message')
      .flatMap(({writes}) => writes.map(({parentId}) => parentId)),
    ...startedIds,
  ])
    .filter(conversationId => isMember(conversationId, user))
    .map((conversationId): InboxRow => {
      const conversation = view.get('conversations', conversationId);
      const last = threadOf(
        view.list('messages', conversationId),
        conversation,
        null,
      ).at(-1);
      return {
        conversationId,
        partnerId: partnerIdOf(conversationId, user.id),
        last,
        state:
          last?.senderId === user.id
            ? stateOf(last, conversation, changes)
            : null,
        unread: unreadCount(view, conversationId, user.id),
      };
    });
  return orderBy(
    rows,
    [row => row.partnerId === null, row => row.last?.sentAt ?? Infinity],
    ['desc', 'desc'],
  );
}
