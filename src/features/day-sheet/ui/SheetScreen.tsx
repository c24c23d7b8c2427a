import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSheet} from '@/entities/sheet/model/useSheet';
import {ReturnedSheets} from '@/entities/workday/ui/ReturnedSheets';
import {useAppNavigation} from '@/shared/navigation/routes';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ListGroup} from '@/shared/ui/ListGroup';
import {ListRow} from '@/shared/ui/ListRow';
import {Page} from '@/shared/ui/Page';
import {useCurrentDay} from '../model/useCurrentDay';
import {OwnSheet} from './OwnSheet';

function PastSheetsLink(): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <ListGroup>
      <ListRow
        testID="past-sheets"
        icon={CalendarDays}
        title={t('nav.titles.PastSheets')}
        onPress={() => navigate('PastSheets')}
      />
    </ListGroup>
  );
}

function CurrentSheet({workdayId}: {workdayId: string}): ReactNode {
  const {sheet, completeness} = useSheet(workdayId);
  return (
    sheet && (
      <OwnSheet
        sheet={sheet}
        completeness={completeness}
        above={sheet.workday.status !== 'returned' && <ReturnedSheets />}
        below={<PastSheetsLink />}
      />
    )
  );
}

export function SheetScreen(): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const day = useCurrentDay();
  if (day) return <CurrentSheet workdayId={day.id} />;
  return (
    <Page>
      <ReturnedSheets />
      <EmptyState
        testID="no-sheet"
        icon={ClipboardList}
        message={t('sheet.notStarted')}
        action={{label: t('day.start'), onPress: () => navigate('Home')}}
      />
      <PastSheetsLink />
    </Page>
  );
}
