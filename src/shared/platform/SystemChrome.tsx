import type {ReactNode} from 'react';
import {SystemBars} from 'react-native-edge-to-edge';
import {colord} from 'colord';
import {useColors, useScheme} from '@/shared/theme/useColors';

/** Matches what the system draws to the theme. The status bar always lies on the brand colour. */
export function SystemChrome(): ReactNode {
  const onBrand = colord(useColors()['brand-on']);
  const scheme = useScheme();
  return (
    <SystemBars
      style={{
        statusBar: onBrand.isLight() ? 'light' : 'dark',
        navigationBar: scheme === 'dark' ? 'light' : 'dark',
      }}
    />
  );
}
