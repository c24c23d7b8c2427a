import type {ComponentProps, ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import '@/shared/i18n/i18n';
import {Theme} from '@/shared/theme/Theme';
import {NoticeHost} from './NoticeHost';

/** Everything that the shared components need above them. */
export function KitRoot({
  children,
  ...theme
}: ComponentProps<typeof Theme>): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <Theme {...theme}>
            <NoticeHost>{children}</NoticeHost>
          </Theme>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
