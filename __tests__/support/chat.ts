import {groupIdOf} from '@/domain/chat/conversationId';

export const GROUP = groupIdOf('driver');

export const at = time => new Date(`2027-01-04T${time}`).getTime();

export const message = (id, senderId, sentAt, fields = {}) => ({
  id,
  companyId: 'co',
  conversationId: GROUP,
  senderId,
  clientId: id,
  text: id,
  writtenAt: sentAt,
  sentAt,
  ordinal: 1,
  ...fields,
});

export const conversationEndingIn = (last, unread = {}) => ({
  id: last.conversationId,
  companyId: 'co',
  kind: 'group',
  memberIds: ['driver', 'planner', 'planner2'],
  last,
  lastSentAt: last.sentAt,
  unread,
});
