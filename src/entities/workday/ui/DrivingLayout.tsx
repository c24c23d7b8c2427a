import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {useEffect, useRef, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import type {Sheet} from '@/domain/day/records';
import {openStopOf} from '@/domain/day/sheet';
import {useTrack} from '@/entities/track/model/trackStore';
import {SuggestionCard} from '@/entities/track/ui/SuggestionCard';
import {Page} from '@/shared/ui/Page';
import {useIsOnItsSide} from '../model/useIsOnItsSide';
import {DayStatus} from './DayStatus';
import {MainButtons} from './MainButtons';

interface Props {
  sheet: Sheet;
  /** A tile to the left of the timer. */
  leading?: ReactNode;
  /** Stays put under the timer. */
  tabs?: ReactNode;
  children: ReactNode;
}

/**
 * The frame of Home and in-car mode. The timer and the main buttons are pinned,
 * and whatever comes and goes does so in the part that scrolls.
 */
export function DrivingLayout({
  sheet,
  leading,
  tabs,
  children,
}: Props): ReactNode {
  const onItsSide = useIsOnItsSide();
  const scroller = useRef<ScrollView>(null);
  const stopId = openStopOf(sheet)?.id;
  const suggested = useTrack(({suggestion}) => suggestion?.kind);
  // A new stop card or suggestion appears at the top.
  useEffect(() => {
    scroller.current?.scrollTo({y: 0, animated: false});
  }, [stopId, suggested]);

  return (
    <Page scroll={false} wide={onItsSide}>
      <View className={cn('flex-1', onItsSide && 'flex-row')}>
        <View
          className={cn('gap-2 pl-3 pt-2', onItsSide ? 'w-1/2 pb-2' : 'pr-3')}>
          <DayStatus sheet={sheet} leading={leading} />
          {tabs}
          {onItsSide && <MainButtons sheet={sheet} className="flex-1" />}
        </View>
        <ScrollView
          ref={scroller}
          tabIndex={0}
          className="flex-1"
          keyboardShouldPersistTaps="handled">
          <View className="gap-2 px-3 py-2">
            <SuggestionCard />
            {children}
          </View>
        </ScrollView>
        {!onItsSide && (
          <View className="border-t border-line px-3 py-2">
            <MainButtons sheet={sheet} className="h-[88px]" />
          </View>
        )}
      </View>
    </Page>
  );
}
