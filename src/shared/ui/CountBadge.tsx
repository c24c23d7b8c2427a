import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {solidFills, type Tone} from '@/shared/theme/tones';
import {Text} from './Text';

interface Props {
  count: number;
  tone?: Tone;
  className?: string;
  testID?: string;
}

/** Draws nothing at zero. */
export function CountBadge({
  count,
  tone = 'danger',
  className,
  testID,
}: Props): ReactNode {
  if (count === 0) return null;
  return (
    <View
      className={cn(
        'min-w-5 items-center rounded-full px-1.5 py-0.5',
        solidFills[tone],
        className,
      )}>
      <Text testID={testID} on={tone} className="text-xs font-bold">
        {count}
      </Text>
    </View>
  );
}
