import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useColors} from '@/shared/theme/useColors';
import {Text} from './Text';

export function LoadingState({message}: {message?: string}): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <View role="status" className="grow items-center justify-center gap-4 p-6">
      <ActivityIndicator aria-hidden size="large" color={colors['brand-ink']} />
      <Text tone="muted" className="text-center">
        {message ?? t('common.loading')}
      </Text>
    </View>
  );
}
