import {usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {t} from '@/shared/i18n/i18n';
import {askToConfirm} from '@/shared/ui/confirm';
import {useAppNavigation} from './routes';

export function askToDiscard(): Promise<boolean> {
  return askToConfirm({
    title: t('common.unsaved.title'),
    message: t('common.unsaved.message'),
    confirmLabel: t('common.unsaved.discard'),
    cancelLabel: t('common.unsaved.keep'),
    tone: 'danger',
  });
}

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
