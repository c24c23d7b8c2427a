import type {Instant} from '../../../src/domain/records/base';
import type {Query} from '../../../src/domain/records/query';

export function messagesBetween(
  conversationId: string,
  after: Instant,
  upTo: Instant,
): Query<'messages'> {
  return {
    table: 'messages',
    parentId: conversationId,
    where: [
      ['sentAt', '>', after],
      ['sentAt', '<=', upTo],
    ],
  };
}

export function sentBetween(
  conversationId: string,
  after: Instant,
  upTo: Instant,
  senderId: string,
): Query<'messages'> {
  const {where = [], ...all} = messagesBetween(conversationId, after, upTo);
  return {...all, where: [['senderId', '==', senderId], ...where]};
}

export function managersOf(companyId: string): Query<'users'> {
  return {
    table: 'users',
    where: [
      ['companyId', '==', companyId],
      ['role', '==', 'manager'],
    ],
  };
}

export function groupsOf(companyId: string): Query<'conversations'> {
  return {
    table: 'conversations',
    where: [
      ['companyId', '==', companyId],
      ['kind', '==', 'group'],
    ],
  };
}
