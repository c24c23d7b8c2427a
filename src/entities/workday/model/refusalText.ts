import type {Refusal, RefusedField} from '@/domain/day/refusal';
import type {NamedSpan} from '@/domain/day/spans';
import {formatNumber, formatTime} from '@/shared/i18n/format';
import {t} from '@/shared/i18n/i18n';

function spanText({kind, name, start, end}: NamedSpan): string {
  const times =
    end === null
      ? t('day.since', {time: formatTime(start)})
      : `${formatTime(start)}–${formatTime(end)}`;
  return `${name ?? t(`day.kind.${kind}`)} (${times})`;
}

export function refusalText(refusal: Refusal): string {
  if ('other' in refusal)
    return t(`day.refusal.${refusal.cause}`, {other: spanText(refusal.other)});
  if ('at' in refusal)
    return t(`day.refusal.${refusal.cause}`, {time: formatTime(refusal.at)});
  if ('limit' in refusal)
    return t(`day.refusal.${refusal.cause}`, {limit: refusal.limit});
  if (!('reading' in refusal)) return t(`day.refusal.${refusal.cause}`);

  const km = formatNumber(refusal.reading.km);
  if (refusal.reading.source === 'vehicle')
    return t('day.refusal.belowLast', {km});
  const reading = t('day.refusal.reading', {
    km,
    time: formatTime(refusal.reading.at),
  });
  return t(`day.refusal.${refusal.cause}`, {reading});
}

/** The refusal's text, if it belongs beside this input. */
export function errorBeside(
  field: RefusedField,
  refusal: Refusal | null | undefined,
): string | null {
  return refusal?.field === field ? refusalText(refusal) : null;
}
