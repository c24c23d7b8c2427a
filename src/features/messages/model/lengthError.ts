import {excessOf} from '@/domain/chat/commands';
import {MAX_MESSAGE_LENGTH} from '@/domain/chat/records';
import {formatNumber} from '@/shared/i18n/format';
import {t} from '@/shared/i18n/i18n';

export function lengthErrorOf(text: string): string | undefined {
  const excess = excessOf(text);
  return excess > 0
    ? t('chat.tooLong', {
        max: formatNumber(MAX_MESSAGE_LENGTH),
        excess: formatNumber(excess),
      })
    : undefined;
}
