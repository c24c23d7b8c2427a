import dayjs from 'dayjs';
import {useMemo, useState} from 'react';
import {byName} from '@/domain/company/byName';
import {driversToday, type DriverToday} from '@/domain/company/today';
import {localDateOf, MINUTE} from '@/domain/day/dates';
import type {LocalDate} from '@/domain/records/base';
import {useLiveQuery} from '@/entities/ledger/model/useLiveQuery';
import {useRecords} from '@/entities/ledger/model/useRecords';
import {useActor} from '@/entities/session/model/sessionStore';
import {
  openWorkdays,
  workdaysClosedSince,
} from '@/shared/firebase/queries/office';
import {matchesSearch} from '@/shared/lib/matchesSearch';
import {useNow} from '@/shared/lib/useNow';

interface Today {
  date: LocalDate;
  everyone: DriverToday[];
  matches: DriverToday[];
  search: string;
  setSearch: (search: string) => void;
  loading: boolean;
  stale: boolean;
}

export function useToday(): Today {
  const {companyId} = useActor();
  const date = localDateOf(useNow(MINUTE));
  const [search, setSearch] = useState('');
  const users = useRecords('users');
  const open = useLiveQuery(openWorkdays(companyId));
  const closed = useLiveQuery(
    workdaysClosedSince(companyId, dayjs(date).valueOf()),
  );
  const sorted = useMemo(
    () => byName(users, user => user.displayName),
    [users],
  );
  const workdays = [...open.records, ...closed.records];
  const everyone = driversToday(sorted, workdays);
  const statuses = [open.status, closed.status];

  return {
    date,
    everyone,
    matches: search
      ? everyone.filter(({driver}) => matchesSearch(driver.displayName, search))
      : everyone,
    search,
    setSearch,
    loading: statuses.includes('loading') && workdays.length === 0,
    stale: statuses.includes('offline') || statuses.includes('denied'),
  };
}
