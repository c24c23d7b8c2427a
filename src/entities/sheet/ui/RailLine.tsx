import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

const TIMES_WIDTH = 44;

interface Props {
  times?: ReactNode;
  /** Sits on the rail. */
  marker?: ReactNode;
  /** The rail begins or stops at this line's marker. */
  edge?: 'first' | 'last';
  children: ReactNode;
}

/** One line of the timeline's three columns: times, the rail, and content. */
export function RailLine({times, marker, edge, children}: Props): ReactNode {
  const {fontScale} = useWindowDimensions();
  return (
    <View className="flex-row gap-2 px-3">
      <View
        className="min-w-[2.75rem] items-end pt-3"
        style={{width: TIMES_WIDTH * Math.min(fontScale, 2)}}>
        {times}
      </View>
      <View className="w-[32px] items-center">
        <View className={cn('h-1.5 w-[2px]', edge !== 'first' && 'bg-line')} />
        {marker}
        {edge !== 'last' && <View className="w-[2px] flex-1 bg-line" />}
      </View>
      <View className="flex-1">{children}</View>
    </View>
  );
}
