import {maxBy} from 'es-toolkit';
import {HOUR, localDateOf, MINUTE} from '@/domain/day/dates';
import type {Workday} from '@/domain/day/records';
import {openDayOf} from '@/domain/day/sheet';
import {useRecords} from '@/entities/ledger/model/useRecords';
import {useSheetDelivery} from '@/entities/ledger/model/useSheetDelivery';
import {useActor} from '@/entities/session/model/sessionStore';
import {useNow} from '@/shared/lib/useNow';

const JUST_CLOSED_MS = 6 * HOUR;

/** The open day, or else the last one while it is recent or still on its way to the office. */
export function useCurrentDay(): Workday | undefined {
  const {userId} = useActor();
  const now = useNow(MINUTE);
  const workdays = useRecords('workdays');
  const day =
    openDayOf(workdays, userId) ?? maxBy(workdays, ({startedAt}) => startedAt);
  const delivery = useSheetDelivery(day?.id ?? '');
  const end = day?.closedAt ?? now;
  const isRecent =
    now - end < JUST_CLOSED_MS || localDateOf(end) === localDateOf(now);
  return isRecent || delivery !== 'delivered' ? day : undefined;
}
