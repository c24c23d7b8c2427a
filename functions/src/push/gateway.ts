import {FieldValue, GrpcStatus} from 'firebase-admin/firestore';
import {remove} from '../../../src/domain/changes/writes';
import {HOUR} from '../../../src/domain/day/dates';
import type {PushSender} from '../../../src/domain/push/gateway';
import {commitWrites, docOf, readQuery, readRecord} from '../lib/admin';
import {notificationsBefore} from './queries';

const KEPT_FOR = 72 * HOUR;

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
    const old = await readQuery(
      notificationsBefore(addressee, Date.now() - KEPT_FOR),
    );
    if (old.length > 0)
      await commitWrites(old.map(entry => remove('notifications', entry)));
  },
};
