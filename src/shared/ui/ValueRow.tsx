import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from './Text';

interface Props {
  label: string;
  value: ReactNode;
  /** Goes on the value. */
  testID?: string;
}

export function ValueRow({label, value, testID}: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4">
      <Text variant="strong" className="shrink">
        {label}
      </Text>
      {typeof value === 'object' ? (
        <View testID={testID} className="shrink">
          {value}
        </View>
      ) : (
        <Text testID={testID} className="shrink">
          {value}
        </Text>
      )}
    </View>
  );
}
