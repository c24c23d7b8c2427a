import type {Query} from '../records/query';
import {PAGE_SIZE} from './span';

/** Newest first: the reverse of `compareMessages`. */
export function latestMessages(
  companyId: string,
  conversationId: string,
  limit = PAGE_SIZE,
): Query<'messages'> {
  return {
    table: 'messages',
    parentId: conversationId,
    where: [['companyId', '==', companyId]],
    orderBy: [
      ['sentAt', 'desc'],
      ['ordinal', 'desc'],
      ['id', 'desc'],
    ],
    limit,
  };
}
