import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {useUser} from '@/entities/session/model/sessionStore';
import type {MainRoutes} from '@/shared/navigation/routes';
import {allScreens} from '../screens/allScreens';
import {accessOf} from './access';
import {AppHeader} from './AppHeader';
import {PreferencesButton} from './headerButtons';

const Tabs = createBottomTabNavigator<MainRoutes>();

/** DriverFrame draws the tab bar. */
export function DriverSections(): ReactNode {
  const {sections} = accessOf(useUser());
  return (
    <Tabs.Navigator
      tabBar={() => null}
      screenOptions={{
        header: ({options}) => (
          <AppHeader options={options} trailing={<PreferencesButton />} />
        ),
      }}>
      {sections.map(name => (
        <Tabs.Screen key={name} name={name} component={allScreens[name]} />
      ))}
    </Tabs.Navigator>
  );
}
