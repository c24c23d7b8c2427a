import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import type {PressableProps} from 'react-native';
import {Pressable} from '@/components/ui/Pressable';

export interface TappableProps extends Omit<PressableProps, 'children'> {
  children?: ReactNode;
}

/** Whatever can be pressed. It dims under the finger. */
export function Tappable({className, ...props}: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={cn(
        'active:opacity-70',
        props.disabled && 'opacity-50',
        className,
      )}
      {...props}
    />
  );
}
