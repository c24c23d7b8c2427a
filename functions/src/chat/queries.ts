import {NEWEST_FIRST} from '../../../src/domain/chat/order';
import type {Query} from '../../../src/domain/records/query';

export function lastMessage(
  companyId: string,
  conversationId: string,
): Query<'messages'> {
  return {
    table: 'messages',
    parentId: conversationId,
    where: [['companyId', '==', companyId]],
    orderBy: NEWEST_FIRST,
    limit: 1,
  };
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
