import {createContext, useContext} from 'react';
import {
  DEFAULT_BRAND_COLOR,
  paletteOf,
  type Palette,
  type Scheme,
} from './palette';

export const ThemeContext = createContext<{scheme: Scheme; colors: Palette}>({
  scheme: 'light',
  colors: paletteOf(DEFAULT_BRAND_COLOR, 'light'),
});

/** The theme as hex colours, for what takes no class. */
export function useColors(): Palette {
  return useContext(ThemeContext).colors;
}

export function useScheme(): Scheme {
  return useContext(ThemeContext).scheme;
}
