import dayjs from 'dayjs';
import 'dayjs/locale/fr';
import 'dayjs/locale/nl';
import {memoize} from 'es-toolkit';
import type {Instant, LocalDate} from '@/domain/records/base';
import {currentLanguage, t} from './i18n';

// These follow the current language, so a component that uses them also calls
// useTranslation. None relies on dayjs' global locale, which the chat view resets.

const localised = (when: Instant | LocalDate): dayjs.Dayjs =>
  dayjs(when).locale(currentLanguage());

/** 07:05 */
export function formatTime(at: Instant): string {
  return dayjs(at).format('HH:mm');
}

/** Mon 4 Jan, with the year unless it is this one. */
export function formatDate(when: Instant | LocalDate): string {
  const date = localised(when);
  return date.format(
    date.isSame(dayjs(), 'year') ? 'ddd D MMM' : 'ddd D MMM YYYY',
  );
}

/** Monday 4 January 2027 */
export function formatLongDate(when: Instant | LocalDate): string {
  return localised(when).format('dddd D MMMM YYYY');
}

/** The time alone on `date`, and with its own date on any other. */
export function formatTimeOn(at: Instant, date: Instant | LocalDate): string {
  return dayjs(at).isSame(date, 'day')
    ? formatTime(at)
    : `${formatDate(at)} ${formatTime(at)}`;
}

/** Today, Yesterday, Tomorrow, or else the date. */
export function formatDay(when: Instant | LocalDate): string {
  const offset = dayjs(when).startOf('day').diff(dayjs().startOf('day'), 'day');
  const name = (['yesterday', 'today', 'tomorrow'] as const)[offset + 1];
  return name ? t(`common.${name}`) : formatDate(when);
}

/** Milliseconds as h:mm, rounded down. */
export function formatDuration(ms: number): string {
  const minutes = Math.floor(Math.max(0, ms) / 60_000);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

// Making a NumberFormat is slow on Hermes.
const numberFormats = memoize((language: string) =>
  memoize(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(language, {maximumFractionDigits}),
  ),
);

/** 1,412.5 in English and 1.412,5 in Dutch. */
export function formatNumber(value: number, maxDecimals = 1): string {
  return numberFormats(currentLanguage())(maxDecimals).format(value);
}
