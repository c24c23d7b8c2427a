import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {
  softFills,
  solidFills,
  tokenOf,
  type Tint,
  type Tone,
} from '@/shared/theme/tones';
import {useColors} from '@/shared/theme/useColors';
import {Icon} from './Icon';
import {Tappable, type TappableProps} from './Tappable';
import {Text} from './Text';

export interface Action {
  label: string;
  onPress: () => void;
  testID?: string;
}

interface Props extends Action, Omit<TappableProps, 'onPress' | 'children'> {
  tone?: Tone;
  variant?: 'solid' | 'soft' | 'plain';
  size?: 'normal' | 'large';
  icon?: LucideIcon;
  /** A second, smaller line. */
  detail?: string;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  tone = 'brand',
  variant = 'solid',
  size = 'normal',
  icon,
  detail,
  busy,
  disabled,
  className,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  const tint: Tint = variant === 'solid' ? {on: tone} : {tone};
  const large = size === 'large';
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={cn(
        'flex-row items-center justify-center gap-2 rounded-xl px-4 py-2',
        large ? 'min-h-[72px]' : 'min-h-12',
        variant === 'solid' && solidFills[tone],
        variant === 'soft' && softFills[tone],
        className,
      )}
      {...props}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tokenOf(tint)]} />
      ) : (
        icon && <Icon as={icon} size={large ? 26 : 20} {...tint} />
      )}
      <View className="shrink">
        <Text
          variant={large ? 'title' : 'strong'}
          className="text-center"
          {...tint}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="label" className="text-center" {...tint}>
            {detail}
          </Text>
        )}
      </View>
    </Tappable>
  );
}
