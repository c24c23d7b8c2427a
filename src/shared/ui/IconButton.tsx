import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import type {Tint} from '@/shared/theme/tones';
import type {Action} from './Button';
import {Icon} from './Icon';
import {Tappable} from './Tappable';

interface Props extends Action, Tint {
  icon: LucideIcon;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  on,
  className,
  ...props
}: Props): ReactNode {
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      className={cn(
        'h-12 w-12 items-center justify-center rounded-full',
        className,
      )}
      {...props}>
      <Icon as={icon} size={24} tone={tone} on={on} />
    </Tappable>
  );
}
