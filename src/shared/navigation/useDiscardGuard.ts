import {usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {askToDiscard} from '@/shared/ui/confirm';
import {useAppNavigation} from './routes';

/**
 * Asks before a screen with unsaved input is left. The function that it returns
 * leaves unasked, for after a save: back, or by the navigation passed to it.
 */
export function useDiscardGuard(isDirty: boolean): (go?: () => void) => void {
  const navigation = useAppNavigation();
  const saved = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (saved.current || (await askToDiscard()))
      navigation.dispatch(data.action);
  });

  return useCallback(
    (go = navigation.goBack) => {
      if (saved.current) return;
      saved.current = true;
      go();
    },
    [navigation],
  );
}
