import {useDrawerStatus} from '@react-navigation/drawer';
import {DrawerActions, useIsFocused} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppNavigation} from '@/shared/navigation/routes';
import {IconButton} from '@/shared/ui/IconButton';
import {testIdOf} from './sections';
import {UnreadTotal} from './UnreadTotal';

export function BackButton(): ReactNode {
  const {t} = useTranslation();
  const {goBack} = useAppNavigation();
  return (
    <IconButton
      testID="nav-back"
      icon={ArrowLeft}
      on="brand"
      label={t('nav.back')}
      onPress={goBack}
    />
  );
}

export function PreferencesButton(): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <IconButton
      testID={testIdOf('Preferences')}
      icon={Settings}
      on="brand"
      label={t('nav.titles.Preferences')}
      onPress={() => navigate('Preferences')}
    />
  );
}

/** Carries the unread total while the menu that shows it is hidden. */
export function MenuButton(): ReactNode {
  const {t} = useTranslation();
  const {dispatch} = useAppNavigation();
  const focused = useIsFocused();
  const menuHidden = useDrawerStatus() === 'closed';
  return (
    <View className="w-12">
      {focused && menuHidden && (
        <>
          <IconButton
            testID="nav-menu"
            icon={Menu}
            on="brand"
            label={t('nav.menu')}
            onPress={() => dispatch(DrawerActions.openDrawer())}
          />
          <UnreadTotal className="pointer-events-none absolute right-0 top-0.5 border border-brand-on" />
        </>
      )}
    </View>
  );
}
