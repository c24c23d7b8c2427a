import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {solidFills} from '@/shared/theme/tones';
import type {Action} from './Button';
import {Icon} from './Icon';
import {Tappable} from './Tappable';
import {Text} from './Text';

interface Props extends Action {
  /** Left out for a chip that acts instead of choosing. */
  selected?: boolean;
  role?: 'checkbox' | 'radio';
  icon?: LucideIcon;
}

export function Chip({
  label,
  selected,
  role = 'checkbox',
  icon,
  onPress,
  testID,
}: Props): ReactNode {
  const tone = selected ? 'brand' : 'neutral';
  return (
    <Tappable
      testID={testID}
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      onPress={() => onPress()}
      className={cn(
        'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-3xl px-4 py-1',
        solidFills[tone],
      )}>
      {icon && <Icon as={icon} size={18} on={tone} />}
      <Text variant="label" on={tone} className="shrink">
        {label}
      </Text>
    </Tappable>
  );
}
