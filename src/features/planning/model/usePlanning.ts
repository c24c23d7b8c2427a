import {groupBy} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {inSequence} from '@/domain/company/orderProgress';
import {isActiveDriver, type Order, type User} from '@/domain/company/records';
import {localDateOf, MINUTE} from '@/domain/day/dates';
import type {LocalDate} from '@/domain/records/base';
import {useUsersByName} from '@/entities/fleet/model/useUsersByName';
import {useLiveQuery} from '@/entities/ledger/model/useLiveQuery';
import type {WatchStatus} from '@/entities/ledger/model/watch';
import {useActor} from '@/entities/session/model/sessionStore';
import {ordersOn} from '@/shared/firebase/queries/office';
import {matchesSearch} from '@/shared/lib/matchesSearch';
import {useNow} from '@/shared/lib/useNow';

export interface Column {
  driver: User;
  date: LocalDate;
  orders: Order[];
}

interface Planning {
  date: LocalDate;
  setDate: (date: LocalDate) => void;
  search: string;
  setSearch: (search: string) => void;
  driverCount: number;
  columns: Column[];
  status: WatchStatus;
}

export function usePlanning(): Planning {
  const {companyId} = useActor();
  const today = localDateOf(useNow(MINUTE));
  const [chosen, setDate] = useState<LocalDate>();
  const [search, setSearch] = useState('');
  const date = chosen ?? today;
  const users = useUsersByName();
  const {records, status} = useLiveQuery(ordersOn(companyId, date));

  const all = useMemo(() => {
    const ordersOf = groupBy(inSequence(records), order => order.driverId);
    return (
      users
        .map(driver => ({driver, date, orders: ordersOf[driver.id] ?? []}))
        // The orders of someone who has left still need a planner.
        .filter(
          ({driver, orders}) => isActiveDriver(driver) || orders.length > 0,
        )
    );
  }, [users, records, date]);

  return {
    date,
    setDate,
    search,
    setSearch,
    driverCount: all.length,
    columns: all.filter(({driver}) =>
      matchesSearch(driver.displayName, search),
    ),
    status,
  };
}
