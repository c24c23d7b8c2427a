import {useDeferredValue, useEffect, useMemo, useState} from 'react';
import {isMember, partiesOf} from '@/domain/chat/conversationId';
import {
  daysOf,
  stateOf,
  threadOf,
  type MessageState,
  type ShownMessage,
} from '@/domain/chat/thread';
import {readUpTo} from '@/domain/chat/unread';
import type {Instant} from '@/domain/records/base';
import {followThread, useSpan} from '@/entities/conversation/model/history';
import {
  currentLedger,
  useIsOffline,
  usePendingChanges,
} from '@/entities/ledger/model/ledgerStore';
import {useRecord, useRecords} from '@/entities/ledger/model/useRecords';
import type {WatchStatus} from '@/entities/ledger/model/watch';
import {useUser} from '@/entities/session/model/sessionStore';
import {useNameOf} from './useNameOf';
import {useReading} from './useReading';

export interface ThreadItem {
  message: ShownMessage;
  day: Instant;
  /** Set on the user's own messages. */
  state: MessageState | null;
  /** Set in a group, where another sender or another day begins. */
  senderName: string | null;
  isFirstUnread: boolean;
}

interface Thread {
  /** Oldest first. */
  items: ThreadItem[];
  status: WatchStatus;
  hasAccess: boolean;
  hasOlder: boolean;
  /** The server has newer messages than the phone has received. */
  isBehind: boolean;
}

export function useThread(conversationId: string): Thread {
  const user = useUser();
  const nameOf = useNameOf();
  const conversation = useRecord('conversations', conversationId);
  const onPhone = useRecords('messages', conversationId);
  const unsent = usePendingChanges(changes =>
    changes.filter(({kind}) => kind === 'message'),
  );
  const span = useSpan(conversationId);
  const isOffline = useIsOffline();
  const [status, setStatus] = useState<WatchStatus>('loading');
  const [unreadAtOpening] = useState(() => {
    const view = currentLedger()?.view;
    return {
      after: view ? readUpTo(view, conversationId, user.id) : 0,
      upTo: conversation?.lastSentAt ?? 0,
    };
  });

  useEffect(() => {
    const ledger = currentLedger();
    return ledger ? followThread(ledger, conversationId, setStatus) : undefined;
  }, [conversationId]);
  useReading(conversationId);

  const items = useMemo(() => {
    const messages = threadOf(onPhone, conversation, span);
    const days = daysOf(messages);
    const isGroup = partiesOf(conversationId).kind === 'group';
    const {after, upTo} = unreadAtOpening;
    const firstUnread = messages.find(
      ({senderId, sentAt}) =>
        senderId !== user.id && sentAt && sentAt > after && sentAt <= upTo,
    );
    return messages.map((message, i): ThreadItem => {
      const isOwn = message.senderId === user.id;
      const startsRun =
        message.senderId !== messages[i - 1]?.senderId ||
        days[i] !== days[i - 1];
      return {
        message,
        day: days[i] ?? 0,
        state: isOwn ? stateOf(message, conversation, unsent) : null,
        senderName:
          isGroup && !isOwn && startsRun ? nameOf(message.senderId) : null,
        isFirstUnread: message === firstUnread,
      };
    });
  }, [
    onPhone,
    conversation,
    span,
    conversationId,
    unreadAtOpening,
    user.id,
    unsent,
    nameOf,
  ]);

  // A new message of our own leaves the phone before its bubble is drawn.
  const deferred = useDeferredValue(items);
  const oldest = items[0]?.message;
  return {
    items: items.at(-1)?.state === 'waiting' ? deferred : items,
    status: isOffline ? 'offline' : status,
    hasAccess: isMember(conversationId, user),
    hasOlder:
      !!span && !!oldest && !(span.fromStart && span.oldest.id === oldest.id),
    isBehind:
      !!conversation && !onPhone.some(({id}) => id === conversation.last.id),
  };
}
