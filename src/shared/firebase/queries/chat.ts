import type {Actor} from '@/domain/changes/command';
import type {Position} from '@/domain/chat/order';
import {latestMessages} from '@/domain/chat/queries';
import {PAGE_SIZE} from '@/domain/chat/span';
import type {Instant} from '@/domain/records/base';
import type {Query} from '@/domain/records/query';

export function messagesSince(
  companyId: string,
  conversationId: string,
  sentAt: Instant,
): Query<'messages'> {
  return {
    ...latestMessages(companyId, conversationId),
    where: [
      ['companyId', '==', companyId],
      ['sentAt', '>=', sentAt],
    ],
  };
}

export function messagesBefore(
  companyId: string,
  conversationId: string,
  {sentAt, ordinal, id}: Position,
): Query<'messages'> {
  return {
    ...latestMessages(companyId, conversationId),
    after: [sentAt, ordinal, id],
  };
}

export function messageById(
  conversationId: string,
  id: string,
): Query<'messages'> {
  return {table: 'messages', parentId: conversationId, id};
}

export function latestNotifications({
  companyId,
  userId,
}: Actor): Query<'notifications'> {
  return {
    table: 'notifications',
    where: [
      ['companyId', '==', companyId],
      ['userId', '==', userId],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: PAGE_SIZE,
  };
}

export function latestWorkday(
  companyId: string,
  driverId: string,
): Query<'workdays'> {
  return {
    table: 'workdays',
    where: [
      ['companyId', '==', companyId],
      ['driverId', '==', driverId],
    ],
    orderBy: [['startedAt', 'desc']],
    limit: 1,
  };
}
