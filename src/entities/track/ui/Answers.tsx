import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Button, type Action} from '@/shared/ui/Button';

export function Answers({no, yes}: {no: Action; yes: Action}): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button variant="plain" tone="neutral" className="min-w-20" {...no} />
      <Button tone="success" className="max-w-full grow" {...yes} />
    </View>
  );
}
