import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {omit} from 'es-toolkit';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {liveStatusOf} from '@/domain/day/liveStatus';
import type {Sheet} from '@/domain/day/records';
import {drivingSinceBreak} from '@/domain/day/timer';
import {useView} from '@/entities/ledger/model/useRecords';
import {formatDuration, formatTime} from '@/shared/i18n/format';
import {useNow} from '@/shared/lib/useNow';
import {softFills} from '@/shared/theme/tones';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {undoLastTap, useUndo} from '../model/oneTap';
import {ActionTile} from './ActionTile';
import {liveStatusLook} from './liveStatusLook';

function DrivingTimer({sheet}: {sheet: Sheet}): ReactNode {
  return (
    <Text
      testID="driving-timer"
      role="timer"
      variant="figure"
      maxFontSizeMultiplier={1}
      className="flex-1 text-center text-[48px] leading-[56px]">
      {formatDuration(drivingSinceBreak(sheet, useNow()))}
    </Text>
  );
}

function UndoButton({workdayId}: {workdayId: string}): ReactNode {
  const {t} = useTranslation();
  const action = useUndo(({offer}) =>
    offer?.workdayId === workdayId ? offer.action : null,
  );
  if (!action) return null;
  return (
    <ActionTile
      testID="undo"
      size="side"
      tone="neutral"
      solid
      className="flex-1"
      icon={Undo2}
      label={t('day.undo')}
      aria-label={t('day.undoWhat', {action})}
      onPress={undoLastTap}
    />
  );
}

interface Props {
  sheet: Sheet;
  /** A tile to the left of the timer. */
  leading?: ReactNode;
}

/** The state and the timer. Undo has a place of its own here, so that it moves and covers nothing. */
export function DayStatus({sheet, leading}: Props): ReactNode {
  const {t} = useTranslation();
  const live = useView(view => omit(liveStatusOf(sheet, view), ['missing']));
  const {tone, icon, label} = liveStatusLook(live);
  const line = {numberOfLines: 1, maxFontSizeMultiplier: 1.3};
  return (
    <View className={cn('gap-0.5 rounded-xl px-2 py-2', softFills[tone])}>
      <View
        testID="day-state"
        role="status"
        aria-live="polite"
        className="flex-row items-center justify-center gap-2 pb-0.5">
        <Icon as={icon} tone={tone} />
        <Text
          {...line}
          variant="title"
          tone={tone}
          className="shrink text-[18px] leading-[24px]">
          {label}
        </Text>
        <Text
          {...line}
          variant="caption"
          className="shrink-0 text-[14px] leading-[24px]">
          {t('day.since', {time: formatTime(live.since)})}
        </Text>
      </View>
      <View className="flex-row">
        <View className="w-20">{leading}</View>
        <DrivingTimer sheet={sheet} />
        <View className="w-20">
          <UndoButton workdayId={sheet.workday.id} />
        </View>
      </View>
      <Text
        {...line}
        variant="caption"
        className="text-center text-[14px] leading-[18px]">
        {t('day.timer')}
      </Text>
    </View>
  );
}
