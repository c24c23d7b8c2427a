import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useView} from '@/entities/ledger/model/useRecords';
import {formatDate} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Icon} from '@/shared/ui/Icon';
import {Tappable} from '@/shared/ui/Tappable';
import {Text} from '@/shared/ui/Text';

/** Points a driver to each sheet that the office sent back. */
export function ReturnedSheets(): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const returned = useView(view =>
    view.list('workdays').filter(({status}) => status === 'returned'),
  );
  return returned.map(({id, date, reviewComment}) => (
    <Tappable
      key={id}
      testID="returned-sheet"
      className="flex-row items-center gap-3 rounded-xl bg-warning-soft px-4 py-3"
      onPress={() => navigate('DriverSheet', {workdayId: id})}>
      <Icon as={ClipboardPen} tone="warning" />
      <View className="flex-1">
        <Text variant="label">
          {t('day.returned', {date: formatDate(date)})}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {reviewComment}
        </Text>
      </View>
      <Icon as={ChevronRight} size={20} tone="warning" />
    </Tappable>
  ));
}
