import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Sheet, Stop} from '@/domain/day/records';
import {useRecord} from '@/entities/ledger/model/useRecords';
import {StopTiles} from '@/entities/stop/ui/StopTiles';
import {formatTime} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Card} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';

export function CurrentStopCard({
  sheet,
  stop,
}: {
  sheet: Sheet;
  stop: Stop;
}): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const place = useRecord('places', stop.placeId);
  const reference = useRecord('orders', stop.orderId)?.reference;
  return (
    <Card testID="current-stop" className="gap-2 p-2 pt-0">
      <View className="-mb-2 -mr-1 flex-row items-center pl-1">
        <Text variant="strong" numberOfLines={2} className="flex-1">
          {place?.label ?? t('day.kind.stop')}
          <Text variant="caption" tone="muted" className="font-normal">
            {` · ${reference || formatTime(stop.arrivedAt)}`}
          </Text>
        </Text>
        <IconButton
          testID="edit-current-stop"
          icon={Pencil}
          tone="brand"
          label={t('day.stop.edit')}
          onPress={() =>
            navigate('EditStop', {workdayId: stop.workdayId, stopId: stop.id})
          }
        />
      </View>
      <StopTiles sheet={sheet} stop={stop} />
    </Card>
  );
}
