import type {User} from '../company/records';

type Parties =
  | {kind: 'group'; driverId: string}
  | {kind: 'direct'; userIds: readonly string[]};

/** The conversation of one driver with all managers. */
export function groupIdOf(driverId: string): string {
  return `group_${driverId}`;
}

/** The same for both members, so that either can start it offline. */
export function directIdOf(a: string, b: string): string {
  return ['direct', ...[a, b].sort()].join('_');
}

export function partiesOf(conversationId: string): Parties {
  const [kind, first = '', second = ''] = conversationId.split('_');
  return kind === 'group'
    ? {kind, driverId: first}
    : {kind: 'direct', userIds: [first, second]};
}

export function isMember(
  conversationId: string,
  {id, role}: Pick<User, 'id' | 'role'>,
): boolean {
  const parties = partiesOf(conversationId);
  return parties.kind === 'group'
    ? role === 'manager' || parties.driverId === id
    : parties.userIds.includes(id);
}

/** Whom the conversation is with, for this member. Null stands for Management. */
export function partnerIdOf(
  conversationId: string,
  userId: string,
): string | null {
  const parties = partiesOf(conversationId);
  const named = parties.kind === 'group' ? [parties.driverId] : parties.userIds;
  return named.find(id => id !== userId) ?? null;
}

export function markerIdOf(conversationId: string, userId: string): string {
  return `${conversationId}_${userId}`;
}
