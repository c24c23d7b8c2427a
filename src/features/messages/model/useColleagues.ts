import {useMemo} from 'react';
import {byName} from '@/domain/company/byName';
import type {User} from '@/domain/company/records';
import {useRecords} from '@/entities/ledger/model/useRecords';
import {useActor} from '@/entities/session/model/sessionStore';

/** Everyone else who can receive a message, by name. */
export function useColleagues(): User[] {
  const {userId} = useActor();
  const users = useRecords('users');
  return useMemo(
    () =>
      byName(
        users.filter(({id, active}) => active && id !== userId),
        ({displayName}) => displayName,
      ),
    [users, userId],
  );
}
