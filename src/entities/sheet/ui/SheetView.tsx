import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useNow} from '@/shared/lib/useNow';
import {Banner} from '@/shared/ui/Banner';
import {ReviewComment} from './ReviewComment';
import {SheetSummary} from './SheetSummary';
import {Timeline, type TimelineProps} from './Timeline';

const REFRESH_MS = 15_000;

/** A day sheet as driver and manager both see it, for a scrolling Page. Without handlers it is read-only. */
export function SheetView(props: TimelineProps): ReactNode {
  const {t} = useTranslation();
  const now = useNow(REFRESH_MS);
  const {sheet, completeness} = props;
  return (
    <>
      {completeness === 'unknown' && (
        <Banner
          testID="sheet-incomplete"
          tone="warning"
          icon={CloudOff}
          message={t('sheet.incomplete')}
        />
      )}
      <ReviewComment workday={sheet.workday} />
      <SheetSummary
        sheet={sheet}
        isWhole={completeness === 'whole'}
        now={now}
      />
      <Timeline {...props} now={now} />
    </>
  );
}
