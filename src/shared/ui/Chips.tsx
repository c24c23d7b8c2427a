import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Chip} from './Chip';
import type {ChoiceProps} from './option';

interface Props<V> extends ChoiceProps<V> {
  /** For screen readers. Wrap the chips in a Field to show it. */
  label: string;
  testID?: string;
}

/** One choice out of a few. */
export function Chips<V>({
  label,
  options,
  value,
  onChange,
  testID,
}: Props<V>): ReactNode {
  return (
    <View
      testID={testID}
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-2">
      {options.map(option => (
        <Chip
          key={String(option.value)}
          testID={option.testID}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
