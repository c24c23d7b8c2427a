import {useEffect, useId, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import {create, useStore} from 'zustand';
import {confirmStore} from './confirm';
import {ConfirmDialog} from './ConfirmDialog';
import {toastStore} from './toast';
import {ToastCard} from './ToastCard';

const useHosts = create<{ids: string[]}>(() => ({ids: []}));

function useIsTopHost(): boolean {
  const id = useId();
  useEffect(() => {
    useHosts.setState(({ids}) => ({ids: [...ids, id]}));
    return () =>
      useHosts.setState(({ids}) => ({ids: ids.filter(other => other !== id)}));
  }, [id]);
  return useHosts(({ids}) => ids.at(-1) === id);
}

/**
 * Draws the toast and the open question over its children. A native modal
 * covers the whole app, so each has a host of its own, and the newest draws.
 */
export function NoticeHost({children}: PropsWithChildren): ReactNode {
  const isTop = useIsTopHost();
  const toast = useStore(toastStore, state => state.toast);
  const question = useStore(confirmStore, state => state.question);
  return (
    <>
      <View
        className="flex-1"
        collapsable={false}
        importantForAccessibility={
          isTop && question ? 'no-hide-descendants' : 'auto'
        }>
        {children}
      </View>
      {isTop && question && <ConfirmDialog {...question} />}
      {isTop && toast && <ToastCard toast={toast} />}
    </>
  );
}
