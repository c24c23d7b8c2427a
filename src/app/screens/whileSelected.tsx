import {useRoute} from '@react-navigation/native';
import {useContext, type ComponentType} from 'react';
import {SelectedSection} from '../navigation/sections';

/** For a long tab that follows the day. Left mounted, it would slow down every tap on Home. */
export function whileSelected(Screen: ComponentType): ComponentType {
  return function WhileSelected() {
    return useRoute().name === useContext(SelectedSection) && <Screen />;
  };
}
