import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from './Text';

export interface FieldProps {
  label: string;
  /** The control keeps the label for screen readers. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
}

/** The outline that every kind of input shares. */
export function inputFrame(error: FieldProps['error']): string {
  return cn(
    'min-h-14 flex-row items-center gap-2 rounded-xl border bg-card px-3.5',
    error ? 'border-danger-ink' : 'border-outline',
  );
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <View className="gap-1.5">
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {!!error && (
        <Text variant="label" tone="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
