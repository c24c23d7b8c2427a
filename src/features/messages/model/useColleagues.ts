import {useMemo} from 'react';
import type {User} from '@/domain/company/records';
import {useUsersByName} from '@/entities/fleet/model/useUsersByName';
import {useActor} from '@/entities/session/model/sessionStore';

/** Everyone else who can receive a message, by name. */
export function useColleagues(): User[] {
  const {userId} = useActor();
  const users = useUsersByName();
  return useMemo(
    () => users.filter(({id, active}) => active && id !== userId),
    [users, userId],
  );
}
