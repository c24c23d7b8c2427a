import type {ActivityKind} from '@/domain/day/records';
import {t} from '@/shared/i18n/i18n';
import {askToConfirm} from '@/shared/ui/confirm';

export function confirmDelete(kind: ActivityKind | 'stop'): Promise<boolean> {
  const isStop = kind === 'stop';
  return askToConfirm({
    title: t(
      isStop ? 'stops.deleteStop.question' : 'stops.deleteActivity.question',
    ),
    message: isStop
      ? t('stops.deleteStop.effect')
      : t('stops.deleteActivity.effect', {name: t(`day.kind.${kind}`)}),
    confirmLabel: t('common.delete'),
    tone: 'danger',
  });
}
