import {colord} from 'colord';
import {vars} from 'nativewind';
import {useMemo, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import {paletteOf, type Palette, type Scheme} from './palette';
import {ThemeContext, useColors} from './useColors';

function variablesOf(colors: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([token, color]) => {
      const {r, g, b} = colord(color).toRgb();
      return [`--color-${token}`, `${r} ${g} ${b}`];
    }),
  );
}

/** Gives the colour classes their values. A modal needs its own: in a browser it lies outside the app's root. */
export function ThemeScope({children}: PropsWithChildren): ReactNode {
  const colors = useColors();
  const variables = useMemo(() => vars(variablesOf(colors)), [colors]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}

type Props = PropsWithChildren<{brandColor: string; scheme: Scheme}>;

export function Theme({brandColor, scheme, children}: Props): ReactNode {
  const theme = useMemo(
    () => ({scheme, colors: paletteOf(brandColor, scheme)}),
    [brandColor, scheme],
  );
  return (
    <ThemeContext value={theme}>
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}
