import {
  createDrawerNavigator,
  getDrawerStatusFromState,
} from '@react-navigation/drawer';
import {DrawerActions} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useUser} from '@/entities/session/model/sessionStore';
import {useIsTablet} from '@/shared/lib/useIsTablet';
import type {MainRoutes} from '@/shared/navigation/routes';
import {allScreens} from '../screens/allScreens';
import {accessOf, type Section} from './access';
import {AppHeader} from './AppHeader';
import {MenuButton} from './headerButtons';
import {ManagerMenu} from './ManagerMenu';

const Drawer = createDrawerNavigator<MainRoutes>();

/** The drawer is for phones. On a tablet ManagerFrame shows the same menu. */
export function ManagerSections(): ReactNode {
  const {t} = useTranslation();
  const {sections} = accessOf(useUser());
  const isTablet = useIsTablet();
  return (
    <Drawer.Navigator
      drawerContent={({state, navigation}) => (
        <ManagerMenu
          active={state.routeNames[state.index] as Section}
          shown={getDrawerStatusFromState(state) === 'open'}
          onChoose={section => {
            navigation.navigate(section);
            navigation.dispatch(DrawerActions.closeDrawer());
          }}
        />
      )}
      screenOptions={{
        drawerType: 'front',
        drawerStyle: {width: 288, overflow: 'hidden'},
        swipeEnabled: !isTablet,
        overlayAccessibilityLabel: t('common.close'),
        header: ({options}) => (
          <AppHeader options={options} leading={!isTablet && <MenuButton />} />
        ),
      }}>
      {sections.map(name => (
        <Drawer.Screen key={name} name={name} component={allScreens[name]} />
      ))}
    </Drawer.Navigator>
  );
}
