import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {StaleBanner} from '@/entities/fleet/ui/StaleBanner';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ListGroup} from '@/shared/ui/ListGroup';
import {LoadingState} from '@/shared/ui/LoadingState';
import {Page} from '@/shared/ui/Page';
import {useReviewList} from '../model/useReviewList';
import {ReviewFilters} from './ReviewFilters';
import {ReviewRow} from './ReviewRow';

export function ReviewScreen(): ReactNode {
  const {t} = useTranslation();
  const {filter, narrow, sheets, status, page, turns} = useReviewList();
  const showsAllWaiting =
    filter.status === 'submitted' && !filter.driverId && !filter.date && !page;

  return (
    // The key starts each page at its top.
    <Page key={page}>
      <ReviewFilters filter={filter} onChange={narrow} />
      <StaleBanner status={status} />
      {sheets.length > 0 ? (
        <ListGroup>
          {sheets.map(workday => (
            <ReviewRow key={workday.id} workday={workday} />
          ))}
        </ListGroup>
      ) : status === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={ClipboardCheck}
          message={t(showsAllWaiting ? 'review.allDone' : 'review.noMatch')}
        />
      )}
      <View className="flex-row gap-2">
        {turns.map(({to, turn}) => (
          <Button
            key={to}
            testID={`review-${to}`}
            tone="neutral"
            className="flex-1"
            label={t(`review.${to}`)}
            onPress={turn}
          />
        ))}
      </View>
    </Page>
  );
}
