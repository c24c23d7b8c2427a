import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import {Tappable} from './Tappable';
import {Text} from './Text';

interface Props {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Takes the place of a tappable row's chevron. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  children,
  ...props
}: Props): ReactNode {
  const Frame = props.onPress ? Tappable : View;
  return (
    <Frame
      className="min-h-14 flex-row items-center gap-3 bg-card px-4 py-3"
      {...props}>
      {icon && <Icon as={icon} tone="brand" />}
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing ? (
        <View className="max-w-[50%]">{trailing}</View>
      ) : (
        props.onPress && <Icon as={ChevronRight} size={20} tone="muted" />
      )}
    </Frame>
  );
}
