import {useMemo} from 'react';
import {byName} from '@/domain/company/byName';
import type {User} from '@/domain/company/records';
import {useRecords} from '@/entities/ledger/model/useRecords';

export function useUsersByName(): User[] {
  const users = useRecords('users');
  return useMemo(() => byName(users, user => user.displayName), [users]);
}
