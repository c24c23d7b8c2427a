import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {softFills, type Tone} from '@/shared/theme/tones';
import {Icon} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  testID?: string;
}

export function Pill({
  label,
  tone = 'neutral',
  icon,
  testID,
}: Props): ReactNode {
  return (
    <View
      testID={testID}
      className={cn(
        'max-w-full shrink flex-row items-center gap-1.5 self-start rounded-2xl px-2.5 py-1',
        softFills[tone],
      )}>
      {icon && <Icon as={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
