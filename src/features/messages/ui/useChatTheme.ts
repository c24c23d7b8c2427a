import {defaultTheme, type Theme} from '@flyerhq/react-native-chat-ui';
import {useMemo} from 'react';
import {useColors} from '@/shared/theme/useColors';

export function useChatTheme(): Theme {
  const colors = useColors();
  return useMemo(
    () => ({
      ...defaultTheme,
      colors: {...defaultTheme.colors, background: colors.page},
      fonts: {
        ...defaultTheme.fonts,
        dateDividerTextStyle: {
          color: colors.muted,
          backgroundColor: colors.sunken,
          borderRadius: 12,
          overflow: 'hidden',
          paddingHorizontal: 12,
          paddingVertical: 4,
          fontSize: 13,
          fontWeight: '600',
          // The library's own margins around a separator are fixed, and too wide.
          marginTop: -12,
          marginBottom: -20,
        },
      },
    }),
    [colors],
  );
}
