import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ReactNode} from 'react';
import {useUser} from '@/entities/session/model/sessionStore';
import {navigationRef, type StackRoutes} from '@/shared/navigation/routes';
import {useColors, useScheme} from '@/shared/theme/useColors';
import {allScreens} from '../screens/allScreens';
import {accessOf, type Section} from './access';
import {AppHeader} from './AppHeader';
import {DriverFrame} from './DriverFrame';
import {DriverSections} from './DriverSections';
import {BackButton} from './headerButtons';
import {ManagerFrame} from './ManagerFrame';
import {ManagerSections} from './ManagerSections';

const Stack = createNativeStackNavigator<StackRoutes>();

const layouts = {
  driver: {Frame: DriverFrame, Sections: DriverSections},
  manager: {Frame: ManagerFrame, Sections: ManagerSections},
};

function useNavigationTheme(): Theme {
  const {page, card} = useColors();
  const dark = useScheme() === 'dark';
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {...DefaultTheme.colors, background: page, card},
    }),
    [dark, page, card],
  );
}

export function SignedInApp(): ReactNode {
  const user = useUser();
  const theme = useNavigationTheme();
  const {sections, stacked} = accessOf(user);
  const {Frame, Sections} = layouts[user.role];

  return (
    <NavigationContainer
      key={`${user.id} ${user.role}`}
      ref={navigationRef}
      theme={theme}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        layout={({state: {routes}, children}) => {
          const section = routes[0] && getFocusedRouteNameFromRoute(routes[0]);
          return (
            <Frame
              section={(section ?? sections[0]) as Section}
              topScreen={routes.at(-1)?.name ?? 'Main'}>
              {children}
            </Frame>
          );
        }}
        screenOptions={({route}) => ({
          headerShown: route.name !== 'Main',
          header: ({options}) => (
            <AppHeader options={options} leading={<BackButton />} />
          ),
        })}>
        <Stack.Screen name="Main" component={Sections} />
        {stacked.map(name => (
          <Stack.Screen key={name} name={name} component={allScreens[name]} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
