import {Children, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';

/** Fields that share a line while they fit. */
export function SideBySide({children}: PropsWithChildren): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(
        children,
        field =>
          field && (
            <View className="max-w-full grow basis-[8rem]">{field}</View>
          ),
      )}
    </View>
  );
}
