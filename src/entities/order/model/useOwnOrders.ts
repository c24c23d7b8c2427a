import {useMemo} from 'react';
import {routeOf} from '@/domain/company/orderProgress';
import type {Order} from '@/domain/company/records';
import {MINUTE} from '@/domain/day/dates';
import {useView} from '@/entities/ledger/model/useRecords';
import {useActor} from '@/entities/session/model/sessionStore';
import {useNow} from '@/shared/lib/useNow';

/** The signed-in driver's route. */
export function useOwnOrders(): Order[] {
  const {userId} = useActor();
  const now = useNow(MINUTE);
  // An order whose status the phone derives is a new object each time, so compare as text.
  const route = useView(view => JSON.stringify(routeOf(view, userId, now)));
  return useMemo(() => JSON.parse(route) as Order[], [route]);
}
