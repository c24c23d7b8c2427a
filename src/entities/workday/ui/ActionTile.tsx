import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {
  softFills,
  solidFills,
  type Tint,
  type Tone,
} from '@/shared/theme/tones';
import type {Action} from '@/shared/ui/Button';
import {Icon} from '@/shared/ui/Icon';
import {Tappable} from '@/shared/ui/Tappable';
import {Text} from '@/shared/ui/Text';

export interface TileProps extends Action {
  icon: LucideIcon;
  tone: Tone;
  /** `main` and `side` have a fixed size, so their text grows only a little. */
  size: 'main' | 'side' | 'grid';
  solid?: boolean;
  /** Makes the tile a switch. */
  checked?: boolean;
  /** Shown beside the icon. */
  detail?: ReactNode;
  'aria-label'?: string;
  className?: string;
}

export type TileLook = Pick<
  TileProps,
  'tone' | 'size' | 'className' | 'testID'
>;

const sizes = {
  main: {icon: 28, text: 'text-[18px] leading-[24px] font-bold', growth: 1.2},
  side: {icon: 22, text: 'text-[13px] leading-[16px]', growth: 1.2},
  grid: {icon: 22, text: 'text-[0.8125rem] leading-[1rem]', growth: 2},
};

/** A button with its icon above its label. */
export const ActionTile = memo(function ActionTile({
  label,
  icon,
  tone,
  size,
  solid,
  checked,
  detail,
  className,
  onPress,
  ...props
}: TileProps): ReactNode {
  const tint: Tint = solid ? {on: tone} : {tone};
  const {icon: iconSize, text, growth} = sizes[size];
  const textProps = {
    ...tint,
    variant: 'label',
    maxFontSizeMultiplier: growth,
    className: cn('text-center', text),
  } as const;
  return (
    <Tappable
      deliberate
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      className={cn(
        'items-center justify-center gap-1 rounded-xl px-0.5 py-1',
        (solid ? solidFills : softFills)[tone],
        className,
      )}
      onPress={() => onPress()}
      {...props}>
      <View className="flex-row items-center gap-1.5">
        <Icon as={icon} size={iconSize} {...tint} />
        {!!detail && <Text {...textProps}>{detail}</Text>}
      </View>
      <Text {...textProps}>{label}</Text>
    </Tappable>
  );
});
