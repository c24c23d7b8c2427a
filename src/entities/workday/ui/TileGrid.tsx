import {clamp} from 'es-toolkit';
import {Children, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

interface Props {
  columns: 2 | 3;
  children: ReactNode;
}

/** Equal tiles in rows. Larger text gives fewer to a row. */
export function TileGrid({columns, children}: Props): ReactNode {
  const {fontScale} = useWindowDimensions();
  const minWidth = `${(90 / columns) * clamp(fontScale, 1, 2)}%` as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        tile =>
          tile && (
            <View className="grow basis-[6rem]" style={{minWidth}}>
              {tile}
            </View>
          ),
      )}
    </View>
  );
}
