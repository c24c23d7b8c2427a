import type {ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {useSession} from '@/entities/session/model/sessionStore';
import {SystemChrome} from '@/shared/platform/SystemChrome';
import {DEFAULT_BRAND_COLOR} from '@/shared/theme/palette';
import {KitRoot} from '@/shared/ui/KitRoot';
import {CrashBoundary} from './phases/CrashBoundary';
import {CurrentPhase} from './phases/CurrentPhase';

export function App(): ReactNode {
  const brandColor = useSession(session => session.company?.brandColor);
  const theme = useSession(session => session.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <KitRoot
      brandColor={brandColor ?? DEFAULT_BRAND_COLOR}
      scheme={theme === 'system' ? systemScheme : theme}>
      <SystemChrome />
      <CrashBoundary>
        <CurrentPhase />
      </CrashBoundary>
    </KitRoot>
  );
}
