import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

/** Dims the screen behind a sheet or dialog, which has its own button for screen readers. */
export function Scrim({onPress}: {onPress?: () => void}): ReactNode {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      className="absolute inset-0 bg-black/60"
      onPress={onPress}
    />
  );
}
