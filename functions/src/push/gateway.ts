import {FieldValue, GrpcStatus} from 'firebase-admin/firestore';
import {remove} from '../../../src/domain/changes/writes';
import type {
  InboxNotification,
  ReadMarker,
} from '../../../src/domain/chat/records';
import {HOUR} from '../../../src/domain/day/dates';
import type {PushSender} from '../../../src/domain/push/gateway';
import {commitWrites, docOf, readQuery, readRecord} from '../lib/admin';
import {notificationsAbout, notificationsBefore} from './queries';

const KEPT_FOR = 72 * HOUR;

async function clear(entries: InboxNotification[]): Promise<void> {
  if (entries.length > 0)
    await commitWrites(entries.map(entry => remove('notifications', entry)));
}

/** Sends through a Firestore inbox that the user's devices read, and clears out its old entries. */
export const pushGateway: PushSender = {
  async send(userId, {id, ...payload}) {
    const user = await readRecord('users', userId);
    if (!user?.active) return;
    const addressee = {companyId: user.companyId, userId};
    await docOf('notifications', `${userId}_${id}`)
      .create({
        ...payload,
        ...addressee,
        createdAt: FieldValue.serverTimestamp(),
      })
      .catch(error => {
        if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
      });
    await clear(
      await readQuery(notificationsBefore(addressee, Date.now() - KEPT_FOR)),
    );
  },
};

/** Devices read the inbox at each start and background fetch, so it keeps no message that has been read. */
export async function clearReadNotifications({
  userId,
  conversationId,
  readUpToAt,
}: ReadMarker): Promise<void> {
  const entries = await readQuery(notificationsAbout(userId, conversationId));
  await clear(
    entries.filter(
      ({target}) => target.screen === 'thread' && target.sentAt <= readUpToAt,
    ),
  );
}
