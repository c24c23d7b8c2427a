import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, useWindowDimensions, View} from 'react-native';
import {addDays} from '@/domain/day/dates';
import {NoDrivers} from '@/entities/fleet/ui/NoDrivers';
import {StaleBanner} from '@/entities/fleet/ui/StaleBanner';
import {useIsTablet} from '@/shared/lib/useIsTablet';
import {DateField} from '@/shared/ui/DateField';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconButton} from '@/shared/ui/IconButton';
import {Page} from '@/shared/ui/Page';
import {SearchField} from '@/shared/ui/SearchField';
import {usePlanning, type Column} from '../model/usePlanning';
import {DriverColumn} from './DriverColumn';
import {ReorderSheet} from './ReorderSheet';

const COLUMN_WIDTH = 330;
/** On a phone, this much room is left for the edge of the next column. */
const PEEK = 32;
const MOST_WITHOUT_SEARCH = 3;

export function PlanningScreen(): ReactNode {
  const {t} = useTranslation();
  const {date, setDate, search, setSearch, driverCount, columns, status} =
    usePlanning();
  const [reordering, setReordering] = useState<Column | null>(null);
  const isTablet = useIsTablet();
  const screen = useWindowDimensions();
  const width = Math.min(COLUMN_WIDTH * screen.fontScale, screen.width - PEEK);
  if (driverCount === 0) return <NoDrivers />;

  return (
    <Page wide scroll={false}>
      <View className="gap-2 p-3">
        <View className="flex-row flex-wrap justify-between gap-2">
          <View className="max-w-[420px] grow basis-[300px] flex-row items-center gap-1">
            <IconButton
              testID="previous-day"
              icon={ChevronLeft}
              label={t('planning.previousDay')}
              onPress={() => setDate(addDays(date, -1))}
            />
            <View className="flex-1">
              <DateField
                hideLabel
                testID="planning-date"
                label={t('common.date')}
                value={date}
                onChange={setDate}
              />
            </View>
            <IconButton
              testID="next-day"
              icon={ChevronRight}
              label={t('planning.nextDay')}
              onPress={() => setDate(addDays(date, 1))}
            />
          </View>
          {(driverCount > MOST_WITHOUT_SEARCH || search !== '') && (
            <View className="max-w-[420px] grow basis-[200px]">
              <SearchField
                testID="driver-search"
                label={t('today.findDriver')}
                value={search}
                onChangeText={setSearch}
              />
            </View>
          )}
        </View>
        <StaleBanner status={status} />
      </View>
      {columns.length === 0 ? (
        <EmptyState message={t('common.noMatches')} />
      ) : (
        <FlatList
          horizontal
          data={columns}
          keyExtractor={({driver}) => driver.id}
          getItemLayout={(_, index) => ({
            index,
            length: width,
            offset: width * index,
          })}
          initialNumToRender={Math.ceil(screen.width / width)}
          windowSize={3}
          snapToInterval={isTablet ? undefined : width}
          decelerationRate="fast"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{paddingLeft: 12}}
          renderItem={({item}) => (
            <DriverColumn
              column={item}
              width={width}
              loading={status === 'loading'}
              onReorder={setReordering}
            />
          )}
        />
      )}
      {reordering && (
        <ReorderSheet column={reordering} onClose={() => setReordering(null)} />
      )}
    </Page>
  );
}
