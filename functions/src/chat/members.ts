import {uniq} from 'es-toolkit';
import {partiesOf} from '../../../src/domain/chat/conversationId';
import type {User} from '../../../src/domain/company/records';
import {readQuery} from '../lib/admin';
import {managersOf} from './queries';

export function isInManagement(user: User | undefined): boolean {
  return user?.role === 'manager' && user.active;
}

/** Those named in the id stay members. The rules shut them out while they are deactivated. */
export async function memberIdsOf(
  companyId: string,
  conversationId: string,
): Promise<string[]> {
  const parties = partiesOf(conversationId);
  if (parties.kind === 'direct') return [...parties.userIds];
  const managers = (await readQuery(managersOf(companyId))).filter(
    isInManagement,
  );
  return uniq([parties.driverId, ...managers.map(({id}) => id)]).sort();
}
