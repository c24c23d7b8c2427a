import {upperFirst} from 'es-toolkit';
import FlagTriangleRight from 'lucide-react-native/icons/flag-triangle-right';
import Truck from 'lucide-react-native/icons/truck';
import {Fragment, useDeferredValue, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {localDateOf} from '@/domain/day/dates';
import type {Sheet} from '@/domain/day/records';
import type {Instant} from '@/domain/records/base';
import {formatLongDate} from '@/shared/i18n/format';
import {Card} from '@/shared/ui/Card';
import {Text} from '@/shared/ui/Text';
import {formatKm, startDetails, useNames} from '../model/rowDetails';
import type {Completeness} from '../model/useSheet';
import {useTimeline} from '../model/useTimeline';
import {RailLine} from './RailLine';
import {RecordRow, type OpenRow} from './RecordRow';
import {TimelineEntry} from './TimelineEntry';

/** These rows are drawn at once, and the rest behind them. */
const FIRST_SCREENFUL = 10;

export interface TimelineProps {
  sheet: Sheet;
  completeness: Completeness;
  /** Keep it stable, or every row redraws on every change. */
  onOpenRow?: OpenRow;
  onOpenDay?: () => void;
}

function DateChange({from, to}: {from: Instant; to: Instant}): ReactNode {
  return (
    localDateOf(from) !== localDateOf(to) && (
      <Text
        testID="sheet-next-date"
        variant="label"
        tone="muted"
        className="bg-sunken px-4 py-1.5">
        {upperFirst(formatLongDate(to))}
      </Text>
    )
  );
}

export function Timeline({
  sheet,
  completeness,
  now,
  onOpenRow,
  onOpenDay,
}: TimelineProps & {now: Instant}): ReactNode {
  const {t} = useTranslation();
  const {workday} = sheet;
  const {startedAt, closedAt, endOdometer, amended} = workday;
  const rows = useTimeline(sheet, now);
  const drawn = useDeferredValue(Infinity, FIRST_SCREENFUL);
  const names = useNames(workday);
  const remark = {
    loading: t('sheet.records.loading'),
    unknown: rows.length === 0 && t('sheet.records.absent'),
    whole:
      rows.length === 0 &&
      t(closedAt === null ? 'sheet.records.noneYet' : 'sheet.records.none'),
  }[completeness];

  return (
    <Card className="gap-0 overflow-hidden px-0 py-2">
      <TimelineEntry
        isMajor
        testID="sheet-start"
        edge="first"
        icon={Truck}
        tone="success"
        title={t('sheet.dayStart')}
        start={startedAt}
        details={startDetails(workday, names)}
        amended={amended.includes('startedAt') ? [startedAt] : []}
        disputedKm={workday.disputedOdometer}
        onPress={onOpenDay}
      />
      {rows.slice(0, drawn).map((row, index) => (
        <Fragment key={row.id}>
          <DateChange
            from={rows[index - 1]?.start ?? startedAt}
            to={row.start}
          />
          <RecordRow row={row} onOpen={onOpenRow} />
        </Fragment>
      ))}
      {!!remark && (
        <RailLine>
          <Text
            testID="sheet-remark"
            variant="caption"
            tone="muted"
            className="py-3">
            {remark}
          </Text>
        </RailLine>
      )}
      {closedAt !== null && (
        <>
          <DateChange from={rows.at(-1)?.start ?? startedAt} to={closedAt} />
          <TimelineEntry
            isMajor
            testID="sheet-end"
            edge="last"
            icon={FlagTriangleRight}
            tone="neutral"
            title={t('sheet.dayEnd')}
            start={closedAt}
            details={endOdometer === null ? [] : [formatKm(endOdometer)]}
            amended={amended.includes('closedAt') ? [closedAt] : []}
            onPress={onOpenDay}
          />
        </>
      )}
    </Card>
  );
}
