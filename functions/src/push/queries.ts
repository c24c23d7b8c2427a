import type {Actor} from '../../../src/domain/changes/command';
import type {Instant} from '../../../src/domain/records/base';
import type {Query} from '../../../src/domain/records/query';

export function notificationsBefore(
  {companyId, userId}: Actor,
  at: Instant,
): Query<'notifications'> {
  return {
    table: 'notifications',
    where: [
      ['companyId', '==', companyId],
      ['userId', '==', userId],
      ['createdAt', '<', at],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: 100,
  };
}

export function notificationsAbout(
  userId: string,
  conversationId: string,
): Query<'notifications', 'userId' | 'target.conversationId'> {
  return {
    table: 'notifications',
    where: [
      ['userId', '==', userId],
      ['target.conversationId', '==', conversationId],
    ],
  };
}
