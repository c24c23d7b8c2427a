import {randomUUID} from 'node:crypto';
import {refreshConversation} from '../../functions/src/chat/conversation';
import {commitWrites} from '../../functions/src/lib/admin';
import {insert} from '../../src/domain/changes/writes';
import {groupIdOf, markerIdOf} from '../../src/domain/chat/conversationId';
import type {User} from '../../src/domain/company/records';
import {MINUTE} from '../../src/domain/day/dates';
import type {Instant} from '../../src/domain/records/base';

/** A driver's talk with management, which everyone has read. */
export async function seedChat(
  driver: User,
  managers: readonly User[],
  endedAt: Instant,
  lines: readonly (readonly [sender: User, text: string])[],
): Promise<void> {
  const thread = {
    companyId: driver.companyId,
    conversationId: groupIdOf(driver.id),
  };
  const messages = lines.map(([sender, text], index) => {
    const id = randomUUID();
    const ordinal = index + 1;
    const sentAt = endedAt - (lines.length - ordinal) * 2 * MINUTE;
    return insert('messages', {
      ...thread,
      id,
      clientId: id,
      senderId: sender.id,
      text,
      writtenAt: sentAt,
      sentAt,
      ordinal,
    });
  });
  const markers = [driver, ...managers].map(({id: userId}) =>
    insert('readMarkers', {
      ...thread,
      id: markerIdOf(thread.conversationId, userId),
      userId,
      readUpToAt: endedAt,
    }),
  );
  await commitWrites([...messages, ...markers]);
  await refreshConversation(thread.companyId, thread.conversationId);
}
