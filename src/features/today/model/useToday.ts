import dayjs from 'dayjs';
import {useState} from 'react';
import {driversToday, type DriverToday} from '@/domain/company/today';
import {localDateOf, MINUTE} from '@/domain/day/dates';
import type {LocalDate} from '@/domain/records/base';
import {useUsersByName} from '@/entities/fleet/model/useUsersByName';
import {useLiveQuery} from '@/entities/ledger/model/useLiveQuery';
import type {WatchStatus} from '@/entities/ledger/model/watch';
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
  status: WatchStatus;
}

export function useToday(): Today {
  const {companyId} = useActor();
  const date = localDateOf(useNow(MINUTE));
  const [search, setSearch] = useState('');
  const users = useUsersByName();
  const open = useLiveQuery(openWorkdays(companyId));
  const closed = useLiveQuery(
    workdaysClosedSince(companyId, dayjs(date).valueOf()),
  );

  const workdays = [...open.records, ...closed.records];
  const everyone = driversToday(users, workdays);
  const status = open.status === 'live' ? closed.status : open.status;

  return {
    date,
    everyone,
    matches: search
      ? everyone.filter(({driver}) => matchesSearch(driver.displayName, search))
      : everyone,
    search,
    setSearch,
    loading: status === 'loading' && workdays.length === 0,
    status,
  };
}
