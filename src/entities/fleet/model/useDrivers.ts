import {useMemo} from 'react';
import {byName} from '@/domain/company/byName';
import type {User} from '@/domain/company/records';
import {useRecords} from '@/entities/ledger/model/useRecords';

/** By name, deactivated drivers included. */
export function useDrivers(): User[] {
  const users = useRecords('users');
  return useMemo(
    () =>
      byName(
        users.filter(user => user.role === 'driver'),
        user => user.displayName,
      ),
    [users],
  );
}
