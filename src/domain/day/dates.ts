import dayjs from 'dayjs';
import type {Instant, LocalDate} from '../records/base';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

const DATE_FORMAT = 'YYYY-MM-DD';

/** The calendar date in the device's time zone. */
export function localDateOf(at: Instant): LocalDate {
  return dayjs(at).format(DATE_FORMAT);
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return dayjs(date).add(days, 'day').format(DATE_FORMAT);
}

export function floorToMinute(at: Instant): Instant {
  return Math.floor(at / MINUTE) * MINUTE;
}
