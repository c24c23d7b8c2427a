import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';

function initialsOf(name: string): string {
  return name
    .trim()
    .split(/\s+/, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({
  name,
  icon,
}: {
  name: string;
  icon?: LucideIcon;
}): ReactNode {
  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-full bg-brand-soft">
      {icon ? (
        <Icon as={icon} tone="brand" />
      ) : (
        <Text
          variant="strong"
          tone="brand"
          allowFontScaling={false}
          className="text-[16px]">
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}
