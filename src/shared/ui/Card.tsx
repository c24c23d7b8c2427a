import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {shadows} from '@/shared/theme/shadows';
import {Tappable} from './Tappable';
import {Text} from './Text';

interface Props extends ViewProps {
  title?: string;
  onPress?: () => void;
}

export function Card({title, className, children, ...props}: Props): ReactNode {
  const Frame = props.onPress ? Tappable : View;
  return (
    <Frame
      className={cn('gap-3 rounded-xl bg-card p-5', className)}
      style={shadows.card}
      {...props}>
      {!!title && (
        <Text variant="title" role="heading">
          {title}
        </Text>
      )}
      {children}
    </Frame>
  );
}
