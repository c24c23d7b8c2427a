import type {LucideIcon} from 'lucide-react-native';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {tokenOf, type Tint} from '@/shared/theme/tones';
import {useColors} from '@/shared/theme/useColors';

interface Props extends Tint {
  as: LucideIcon;
  size?: number;
}

/** Decorative: the text or control around it carries the meaning. */
export const Icon = memo(function Icon({
  as: Shape,
  size = 22,
  ...tint
}: Props): ReactNode {
  const color = useColors()[tokenOf(tint)];
  return (
    <View aria-hidden>
      <Shape size={size} color={color} />
    </View>
  );
});
