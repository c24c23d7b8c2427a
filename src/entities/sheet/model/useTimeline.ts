import type {Sheet} from '@/domain/day/records';
import {timelineOf, type TimelineRow} from '@/domain/day/timeline';
import type {Instant} from '@/domain/records/base';
import {useView} from '@/entities/ledger/model/useRecords';

/** A sheet's rows. They follow the customers and places that name its stops. */
export function useTimeline(sheet: Sheet, now: Instant): TimelineRow[] {
  const [view] = useView(
    current =>
      [current, current.list('customers'), current.list('places')] as const,
  );
  return timelineOf(sheet, view, now);
}
