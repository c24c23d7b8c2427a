import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import type {GestureResponderEvent, PressableProps} from 'react-native';
import {Pressable} from '@/components/ui/Pressable';

const ECHO_MS = 400;
const ECHO_POINTS = 12;

let lastPress = {x: NaN, y: NaN, at: 0};

/** Whether the finger came down again on the spot that it just left. A key press has no spot. */
function isEcho(event?: GestureResponderEvent): boolean {
  const {x, y, at} = lastPress;
  lastPress = {
    x: event?.nativeEvent.pageX || NaN,
    y: event?.nativeEvent.pageY || NaN,
    at: performance.now(),
  };
  return (
    lastPress.at - at < ECHO_MS &&
    Math.hypot(lastPress.x - x, lastPress.y - y) < ECHO_POINTS
  );
}

export interface TappableProps extends Omit<PressableProps, 'children'> {
  children?: ReactNode;
  /** Ignores the second half of a double tap that began on whatever lay here before. */
  deliberate?: boolean;
}

/** Whatever can be pressed. It dims under the finger. */
export function Tappable({
  className,
  deliberate,
  onPress,
  ...props
}: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={cn(
        'active:opacity-70',
        props.disabled && 'opacity-50',
        className,
      )}
      onPress={event => {
        if (!isEcho(event) || !deliberate) onPress?.(event);
      }}
      {...props}
    />
  );
}
