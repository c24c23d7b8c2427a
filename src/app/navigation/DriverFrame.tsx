import {useMemo, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type {StackRoutes} from '@/shared/navigation/routes';
import {TabBarHeight} from '@/shared/navigation/tabBarHeight';
import type {Section} from './access';
import {SelectedSection} from './sections';
import {TabBar} from './TabBar';

const fullScreen: string[] = [
  'InCar',
  'EditStop',
  'EditActivity',
  'EditDay',
  'CloseDay',
  'LogActivity',
] satisfies (keyof StackRoutes)[];

interface Props {
  section: Section;
  topScreen: string;
  children: ReactNode;
}

/** Keeps the tabs under every screen but forms and in-car mode, so that Home is one tap away. */
export function DriverFrame({section, topScreen, children}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  const hasTabs = !fullScreen.includes(topScreen);
  const insetsAbove = useMemo(
    () => (hasTabs ? {...insets, bottom: 0} : insets),
    [hasTabs, insets],
  );
  return (
    <SelectedSection value={section}>
      <SafeAreaInsetsContext value={insetsAbove}>
        <TabBarHeight value={hasTabs ? barHeight : 0}>{children}</TabBarHeight>
      </SafeAreaInsetsContext>
      {hasTabs && (
        <View
          className="border-t border-line bg-card"
          style={{
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
          onLayout={event => setBarHeight(event.nativeEvent.layout.height)}>
          <TabBar active={section} />
        </View>
      )}
    </SelectedSection>
  );
}
