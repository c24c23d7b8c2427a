import {FlashList} from '@shopify/flash-list';
import {upperFirst} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DriverSearch} from '@/entities/fleet/ui/DriverSearch';
import {NoDrivers} from '@/entities/fleet/ui/NoDrivers';
import {StaleBanner} from '@/entities/fleet/ui/StaleBanner';
import {formatLongDate} from '@/shared/i18n/format';
import {EmptyState} from '@/shared/ui/EmptyState';
import {LoadingState} from '@/shared/ui/LoadingState';
import {Page} from '@/shared/ui/Page';
import {Text} from '@/shared/ui/Text';
import {useSetupProgress} from '../model/useSetupProgress';
import {useToday} from '../model/useToday';
import {SetupGuide} from './SetupGuide';
import {TodayCounts} from './TodayCounts';
import {TodayRow} from './TodayRow';

const MOST_WITHOUT_SEARCH = 8;

export function TodayScreen(): ReactNode {
  const {t} = useTranslation();
  const {date, everyone, matches, search, setSearch, loading, status} =
    useToday();
  const setup = useSetupProgress();
  const guide = setup && <SetupGuide done={setup} />;
  if (loading) return <LoadingState />;
  if (everyone.length === 0)
    return guide ? <Page>{guide}</Page> : <NoDrivers />;

  return (
    <Page wide scroll={false}>
      <FlashList
        data={matches}
        keyExtractor={({driver}) => driver.id}
        getItemType={({group}) => group}
        keyboardShouldPersistTaps="handled"
        // A driver who starts moves to the top, and should be seen there.
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item}) => <TodayRow {...item} date={date} />}
        ListEmptyComponent={<EmptyState message={t('common.noMatches')} />}
        ListHeaderComponent={
          <View className="gap-3 p-4">
            <Text variant="title" role="heading">
              {upperFirst(formatLongDate(date))}
            </Text>
            <StaleBanner status={status} />
            {guide}
            <TodayCounts everyone={everyone} />
            {(everyone.length > MOST_WITHOUT_SEARCH || search !== '') && (
              <DriverSearch search={search} onSearch={setSearch} />
            )}
          </View>
        }
      />
    </Page>
  );
}
