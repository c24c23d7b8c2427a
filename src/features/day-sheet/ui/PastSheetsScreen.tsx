import {upperFirst} from 'es-toolkit';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Workday} from '@/domain/day/records';
import {useSheetDelivery} from '@/entities/ledger/model/useSheetDelivery';
import {SheetStatePill} from '@/entities/sheet/ui/SheetStatePill';
import {formatDay, formatTime, formatTimeOn} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ListGroup} from '@/shared/ui/ListGroup';
import {LoadingState} from '@/shared/ui/LoadingState';
import {Page} from '@/shared/ui/Page';
import {Pill} from '@/shared/ui/Pill';
import {Tappable} from '@/shared/ui/Tappable';
import {Text} from '@/shared/ui/Text';
import {usePastSheets} from '../model/usePastSheets';

function PastSheetRow({workday}: {workday: Workday}): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {id, date, startedAt, closedAt, status} = workday;
  const isUnsent =
    useSheetDelivery(id) !== 'delivered' && status === 'submitted';
  return (
    <Tappable
      testID="past-sheet"
      className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-4 py-3"
      onPress={() => navigate('DriverSheet', {workdayId: id})}>
      <View className="max-w-full">
        <Text variant="strong">{upperFirst(formatDay(date))}</Text>
        <Text variant="caption" tone="muted">
          {formatTime(startedAt)} – {formatTimeOn(closedAt ?? startedAt, date)}
        </Text>
      </View>
      <View className="max-w-full">
        {isUnsent ? (
          <Pill icon={CloudUpload} label={t('sheet.past.unsent')} />
        ) : (
          <SheetStatePill state={status} />
        )}
      </View>
    </Tappable>
  );
}

export function PastSheetsScreen(): ReactNode {
  const {t} = useTranslation();
  const {sheets, status, showOlder} = usePastSheets();
  const ending = {
    loading: <LoadingState />,
    live: sheets.length === 0 && (
      <EmptyState icon={CalendarDays} message={t('sheet.past.none')} />
    ),
    offline: <EmptyState message={t('sheet.past.offline')} />,
  }[status === 'denied' ? 'offline' : status];

  return (
    <Page>
      {sheets.length > 0 && (
        <ListGroup>
          {sheets.map(day => (
            <PastSheetRow key={day.id} workday={day} />
          ))}
        </ListGroup>
      )}
      {showOlder ? (
        <Button
          testID="older-sheets"
          tone="neutral"
          label={t('sheet.past.older')}
          onPress={showOlder}
        />
      ) : (
        ending
      )}
    </Page>
  );
}
