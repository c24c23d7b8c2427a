import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {uniq} from 'es-toolkit';
import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {localDateOf} from '@/domain/day/dates';
import type {Instant} from '@/domain/records/base';
import {formatDuration, formatTime, formatTimeOn} from '@/shared/i18n/format';
import {
  softFills,
  solidFills,
  type Tint,
  type Tone,
} from '@/shared/theme/tones';
import {Icon} from '@/shared/ui/Icon';
import {Tappable} from '@/shared/ui/Tappable';
import {Text} from '@/shared/ui/Text';
import {formatKm} from '../model/rowDetails';
import {RailLine} from './RailLine';

interface RemarkProps extends Pick<Tint, 'tone'> {
  icon: LucideIcon;
  text: string;
  testID: string;
}

function Remark({icon, tone, text, testID}: RemarkProps): ReactNode {
  return (
    <View testID={testID} className="flex-row gap-1.5">
      <View className="pt-[3px]">
        <Icon as={icon} size={14} tone={tone} />
      </View>
      <Text variant="caption" tone={tone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

interface Props {
  title: string;
  icon: LucideIcon;
  tone: Tone;
  /** The day's start and end, and its stops, stand out from the activities. */
  isMajor?: boolean;
  start: Instant;
  /** Left out for a moment. Its end is null while it runs. */
  lasts?: {end: Instant | null; durationMs: number};
  details: readonly string[];
  /** The times that were entered or changed afterwards. */
  amended: readonly Instant[];
  disputedKm?: number | null;
  edge?: 'first' | 'last';
  onPress?: () => void;
  testID?: string;
}

export function TimelineEntry({
  title,
  icon,
  tone,
  isMajor,
  start,
  lasts,
  details,
  amended,
  disputedKm = null,
  edge,
  ...frame
}: Props): ReactNode {
  const {t} = useTranslation();
  const Frame = frame.onPress ? Tappable : View;
  const end = lasts?.end;
  const times = (
    <>
      <Text variant="label">{formatTime(start)}</Text>
      {!!end && (
        <Text variant="caption" tone="muted">
          {formatTime(end)}
        </Text>
      )}
    </>
  );
  const marker = (
    <View
      className={cn(
        'h-[32px] w-[32px] items-center justify-center rounded-full',
        (isMajor ? solidFills : softFills)[tone],
      )}>
      <Icon as={icon} size={18} {...(isMajor ? {on: tone} : {tone})} />
    </View>
  );

  return (
    <Frame accessible {...frame}>
      <RailLine times={times} marker={marker} edge={edge}>
        <View className="min-h-14 gap-0.5 py-2.5">
          <View className="flex-row gap-1">
            <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-2">
              <Text
                variant={isMajor ? 'strong' : 'body'}
                className="max-w-full grow basis-28">
                {title}
              </Text>
              {lasts && (
                <Text variant="label">{formatDuration(lasts.durationMs)}</Text>
              )}
            </View>
            {frame.onPress && (
              <View className="pt-1">
                <Icon as={ChevronRight} size={16} tone="muted" />
              </View>
            )}
          </View>
          {end === null && (
            <Text variant="label" tone="info">
              {t('sheet.running')}
            </Text>
          )}
          {!!end && localDateOf(end) !== localDateOf(start) && (
            <Text variant="caption">
              {t('sheet.until', {time: formatTimeOn(end, start)})}
            </Text>
          )}
          {details.length > 0 && (
            <Text variant="caption" tone="muted">
              {details.join('\n')}
            </Text>
          )}
          {amended.length > 0 && (
            <Remark
              testID="sheet-amended"
              icon={PencilLine}
              tone="info"
              text={t('sheet.amended', {
                times: uniq(
                  [...amended].sort((a, b) => a - b).map(formatTime),
                ).join(', '),
              })}
            />
          )}
          {disputedKm !== null && (
            <Remark
              testID="sheet-disputed"
              icon={Flag}
              tone="danger"
              text={t('sheet.disputed.detail', {km: formatKm(disputedKm)})}
            />
          )}
        </View>
      </RailLine>
    </Frame>
  );
}
