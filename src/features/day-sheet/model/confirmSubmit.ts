import {compact, sum} from 'es-toolkit';
import {missingCountsOf} from '@/domain/day/missing';
import type {Sheet} from '@/domain/day/records';
import {runningActivityOf} from '@/domain/day/sheet';
import {totalsOf} from '@/domain/day/timeline';
import type {Instant} from '@/domain/records/base';
import {formatKm} from '@/entities/sheet/model/rowDetails';
import {formatDuration, formatTime, formatTimeOn} from '@/shared/i18n/format';
import {t} from '@/shared/i18n/i18n';
import {askToConfirm} from '@/shared/ui/confirm';

/** Says what the office will get, what Submit ends and what is still missing. */
export function confirmSubmit(
  sheet: Sheet,
  end: {closedAt: Instant; endOdometer: number},
): Promise<boolean> {
  const workday = {...sheet.workday, ...end};
  const {shiftMs, odometerKm} = totalsOf({...sheet, workday}, end.closedAt);
  const running = runningActivityOf(sheet);
  const missing = sum(Object.values(missingCountsOf(sheet)));
  return askToConfirm({
    title: t('sheet.close.question'),
    message: compact([
      t('sheet.close.summary', {
        from: formatTime(workday.startedAt),
        to: formatTimeOn(end.closedAt, workday.date),
        duration: formatDuration(shiftMs),
        km: formatKm(odometerKm),
      }),
      running &&
        t('sheet.close.ends', {
          activity: t(`day.kind.${running.kind}`),
          time: formatTime(running.startedAt),
        }),
      missing > 0 && `${t('sheet.missingCount', {count: missing})}.`,
      t('sheet.close.locks'),
    ]).join('\n\n'),
    confirmLabel: t('sheet.close.confirm'),
    tone: 'success',
  });
}
