import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Switch} from '@/components/ui/Switch';
import {useColors} from '@/shared/theme/useColors';
import {Text} from './Text';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
  testID,
}: Props): ReactNode {
  const colors = useColors();
  // The browser's switch has a second thumb colour.
  const thumb = {thumbColor: 'white', activeThumbColor: 'white'};
  return (
    <View className="flex-row items-center">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        className="min-h-12 flex-1 justify-center pr-4"
        onPress={() => onChange(!value)}>
        <Text variant="strong">{label}</Text>
        {!!hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </Pressable>
      <Switch
        testID={testID}
        aria-label={label}
        value={value}
        disabled={disabled}
        onToggle={onChange}
        trackColor={{false: colors.outline, true: colors['brand-ink']}}
        {...thumb}
      />
    </View>
  );
}
