import {isEqual, pick} from 'es-toolkit';
import {
  GrpcStatus,
  Timestamp,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import {markerIdOf, partiesOf} from '../../../src/domain/chat/conversationId';
import {latestMessages} from '../../../src/domain/chat/queries';
import type {Conversation} from '../../../src/domain/chat/records';
import type {Instant} from '../../../src/domain/records/base';
import {encodeRecord} from '../../../src/domain/records/instants';
import {countQuery, docOf, readQuery, readRecord, recordOf} from '../lib/admin';
import {memberIdsOf} from './members';
import {messagesBetween, sentBetween} from './queries';

const LOST_RACE = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

async function unreadOf(
  conversationId: string,
  userId: string,
  lastSentAt: Instant,
): Promise<Conversation['unread'][string]> {
  const marker = await readRecord(
    'readMarkers',
    markerIdOf(conversationId, userId),
  );
  const since = marker?.readUpToAt ?? 0;
  if (since >= lastSentAt) return {count: 0, since};
  const [all, own] = await Promise.all([
    countQuery(messagesBetween(conversationId, since, lastSentAt)),
    countQuery(sentBetween(conversationId, since, lastSentAt, userId)),
  ]);
  return {count: all - own, since};
}

async function derive(
  companyId: string,
  id: string,
): Promise<Conversation | undefined> {
  const [[last], memberIds] = await Promise.all([
    readQuery(latestMessages(companyId, id, 1)),
    memberIdsOf(companyId, id),
  ]);
  if (!last?.sentAt) return undefined;
  const lastSentAt = last.sentAt;
  const unread = await Promise.all(
    memberIds.map(
      async userId => [userId, await unreadOf(id, userId, lastSentAt)] as const,
    ),
  );
  return {
    id,
    companyId,
    kind: partiesOf(id).kind,
    memberIds,
    last: pick(last, ['id', 'senderId', 'text', 'ordinal']),
    lastSentAt,
    unread: Object.fromEntries(unread),
  };
}

/** False when another run has written the document since it was read. */
function replace(
  {ref, updateTime}: DocumentSnapshot,
  conversation: Conversation,
): Promise<boolean> {
  const fields = encodeRecord(conversation, Timestamp);
  const write = updateTime
    ? ref.update(fields, {lastUpdateTime: updateTime})
    : ref.create(fields);
  return write.then(
    () => true,
    error => {
      if (!LOST_RACE.includes(error.code)) throw error;
      return false;
    },
  );
}

/**
 * Derives the conversation from its messages, read markers and users, so that
 * triggers may repeat and overtake each other. A transaction would lock the
 * messages against their senders, so a run that loses a race starts again.
 */
export async function refreshConversation(
  companyId: string,
  id: string,
): Promise<void> {
  const stored = await docOf('conversations', id).get();
  const derived = await derive(companyId, id);
  if (!derived || isEqual(derived, recordOf(stored))) return;
  // Messages and markers only move forward, but a role can change back in mid-run.
  const settled =
    (await replace(stored, derived)) &&
    isEqual(derived.memberIds, await memberIdsOf(companyId, id));
  if (!settled) await refreshConversation(companyId, id);
}
