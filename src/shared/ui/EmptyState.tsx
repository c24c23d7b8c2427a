import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Button, type Action} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

interface Props {
  message: string;
  icon?: LucideIcon;
  action?: Action;
  testID?: string;
}

export function EmptyState({message, icon, action, testID}: Props): ReactNode {
  return (
    <View
      testID={testID}
      className="grow items-center justify-center gap-4 p-6">
      {icon && (
        <View className="rounded-full bg-sunken p-5">
          <Icon as={icon} size={32} tone="muted" />
        </View>
      )}
      <Text tone="muted" className="max-w-[400px] text-center">
        {message}
      </Text>
      {action && <Button className="max-w-full px-6" {...action} />}
    </View>
  );
}
