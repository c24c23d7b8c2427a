import {chunk} from 'es-toolkit';
import {useEffect, useMemo, useState} from 'react';
import {isActiveDriver, type User} from '@/domain/company/records';
import {localDateOf, MINUTE} from '@/domain/day/dates';
import type {LocalDate} from '@/domain/records/base';
import {useUsersByName} from '@/entities/fleet/model/useUsersByName';
import {useRecords} from '@/entities/ledger/model/useRecords';
import {watch} from '@/entities/ledger/model/watch';
import {useActor} from '@/entities/session/model/sessionStore';
import {ordersOn} from '@/shared/firebase/queries/office';
import {useNow} from '@/shared/lib/useNow';

/** Firestore's limit on an `in` filter. */
const DRIVERS_PER_QUERY = 30;

/** The active drivers, and whoever stopped driving but still has orders on the date. */
function useDriversToPlan(date: LocalDate): User[] {
  const {companyId} = useActor();
  const users = useUsersByName();
  const orders = useRecords('orders');

  useEffect(() => {
    const others = users
      .filter(user => !isActiveDriver(user))
      .map(({id}) => id);
    const stops = chunk(others, DRIVERS_PER_QUERY).map(ids =>
      watch(ordersOn(companyId, date, ids)),
    );
    return () => stops.forEach(stop => stop());
  }, [users, companyId, date]);

  return useMemo(() => {
    const planned = new Set(
      orders.filter(order => order.date === date).map(order => order.driverId),
    );
    return users.filter(user => isActiveDriver(user) || planned.has(user.id));
  }, [users, orders, date]);
}

interface Planning {
  date: LocalDate;
  setDate: (date: LocalDate) => void;
  drivers: User[];
}

export function usePlanning(): Planning {
  const today = localDateOf(useNow(MINUTE));
  const [chosen, setDate] = useState<LocalDate>();
  const date = chosen ?? today;
  return {date, setDate, drivers: useDriversToPlan(date)};
}
