import {useNavigationState, useRoute} from '@react-navigation/native';
import type {ComponentType} from 'react';

/** For a long tab that follows the day. Left mounted, it would slow down every tap on Home. */
export function whileSelected(Screen: ComponentType): ComponentType {
  return function WhileSelected() {
    const {key} = useRoute();
    const isSelected = useNavigationState(
      ({routes, index}) => routes[index]?.key === key,
    );
    return isSelected && <Screen />;
  };
}
