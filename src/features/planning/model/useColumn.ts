import {inSequence} from '@/domain/company/orderProgress';
import type {Order} from '@/domain/company/records';
import type {LocalDate} from '@/domain/records/base';
import {useLiveQuery} from '@/entities/ledger/model/useLiveQuery';
import {useActor} from '@/entities/session/model/sessionStore';
import {ordersOn} from '@/shared/firebase/queries/office';
import {t} from '@/shared/i18n/i18n';

/** Each column listens for itself, so that only the orders near the screen are read. */
export function useColumn(
  driverId: string,
  date: LocalDate,
): {orders: Order[]; summary: string} {
  const {companyId} = useActor();
  const {records, status} = useLiveQuery(ordersOn(companyId, date, [driverId]));
  const count = records.length;
  return {
    orders: inSequence(records),
    summary:
      status === 'live' || count > 0
        ? t('planning.count', {count})
        : t(status === 'loading' ? 'common.loading' : 'planning.notLoaded'),
  };
}
