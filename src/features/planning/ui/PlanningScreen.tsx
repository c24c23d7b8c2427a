import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, useWindowDimensions, View} from 'react-native';
import {addDays} from '@/domain/day/dates';
import {DriverSearch} from '@/entities/fleet/ui/DriverSearch';
import {NoDrivers} from '@/entities/fleet/ui/NoDrivers';
import {StaleBanner} from '@/entities/fleet/ui/StaleBanner';
import {matchesSearch} from '@/shared/lib/matchesSearch';
import {useIsTablet} from '@/shared/lib/useIsTablet';
import {DateField} from '@/shared/ui/DateField';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconButton} from '@/shared/ui/IconButton';
import {Page} from '@/shared/ui/Page';
import {usePlanning} from '../model/usePlanning';
import {DriverColumn} from './DriverColumn';

const COLUMN_WIDTH = {phone: 380, tablet: 300};
/** On a phone, this much room is left for the edge of the next column. */
const PEEK = 32;
const MOST_WITHOUT_SEARCH = 3;

export function PlanningScreen(): ReactNode {
  const {t} = useTranslation();
  const {date, setDate, drivers} = usePlanning();
  const [search, setSearch] = useState('');
  const isTablet = useIsTablet();
  const screen = useWindowDimensions();
  const width = Math.min(
    COLUMN_WIDTH[isTablet ? 'tablet' : 'phone'] * screen.fontScale,
    screen.width - PEEK,
  );
  if (drivers.length === 0) return <NoDrivers />;

  const matches = drivers.filter(({displayName}) =>
    matchesSearch(displayName, search),
  );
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
          {(drivers.length > MOST_WITHOUT_SEARCH || search !== '') && (
            <View className="max-w-[420px] grow basis-[200px]">
              <DriverSearch search={search} onSearch={setSearch} />
            </View>
          )}
        </View>
        <StaleBanner />
      </View>
      {matches.length === 0 ? (
        <EmptyState message={t('common.noMatches')} />
      ) : (
        <FlatList
          horizontal
          data={matches}
          keyExtractor={({id}) => id}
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
            <DriverColumn driver={item} date={date} width={width} />
          )}
        />
      )}
    </Page>
  );
}
