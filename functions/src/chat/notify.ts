import {truncate} from 'es-toolkit/compat';
import {partnerIdOf} from '../../../src/domain/chat/conversationId';
import {MANAGEMENT, type Message} from '../../../src/domain/chat/records';
import type {PushSender} from '../../../src/domain/push/gateway';
import {readRecord} from '../lib/admin';
import {languageOf} from '../push/language';
import {memberIdsOf} from './members';

const nameOf = async (userId: string): Promise<string> =>
  (await readRecord('users', userId))?.displayName ?? '';

/**
 * Notifies whom the message is addressed to. A manager's message to a driver
 * does not ring the other managers, or a broadcast would do so once per driver.
 */
export async function notifyRecipients(
  gateway: PushSender,
  {id, companyId, conversationId, senderId, text, sentAt, writtenAt}: Message,
): Promise<void> {
  const partnerId = partnerIdOf(conversationId, senderId);
  const [sender, addressedIds] = await Promise.all([
    nameOf(senderId),
    partnerId ? [partnerId] : memberIdsOf(companyId, conversationId),
  ]);
  const titleFor = async (userId: string): Promise<string> =>
    partnerIdOf(conversationId, userId)
      ? sender
      : `${MANAGEMENT[await languageOf(userId)]} · ${sender}`;
  await Promise.all(
    addressedIds
      .filter(userId => userId !== senderId)
      .map(async userId =>
        gateway.send(userId, {
          id,
          title: await titleFor(userId),
          body: truncate(text, {length: 300, omission: '…'}),
          target: {
            screen: 'thread',
            conversationId,
            sentAt: sentAt ?? writtenAt,
          },
        }),
      ),
  );
}
