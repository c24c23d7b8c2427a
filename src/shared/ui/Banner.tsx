import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {softFills, type Tone} from '@/shared/theme/tones';
import {Button, type Action} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

const icons: Partial<Record<Tone, LucideIcon>> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  /** Cuts a longer message short. */
  maxLines?: number;
  children?: ReactNode;
  testID?: string;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  maxLines,
  children,
  testID,
}: Props): ReactNode {
  return (
    <View
      testID={testID}
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={cn('gap-3 rounded-xl px-4 py-3', softFills[tone])}>
      <View className="flex-row gap-3">
        <Icon as={icon ?? icons[tone] ?? Info} size={24} tone={tone} />
        <View className="flex-1">
          {!!title && <Text variant="strong">{title}</Text>}
          <Text numberOfLines={maxLines}>{message}</Text>
        </View>
      </View>
      {children}
      {action && <Button tone={tone} {...action} />}
    </View>
  );
}
