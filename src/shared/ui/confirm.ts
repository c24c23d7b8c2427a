import {createStore} from 'zustand/vanilla';
import {t} from '@/shared/i18n/i18n';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: 'brand' | 'success' | 'warning' | 'danger';
}

interface OpenQuestion extends Question {
  resolve: (confirmed: boolean) => void;
}

export const confirmStore = createStore<{question: OpenQuestion | null}>(
  () => ({question: null}),
);

/** Resolves to whether the user confirmed. A question still open counts as dismissed. */
export function askToConfirm(question: Question): Promise<boolean> {
  answerQuestion(false);
  return new Promise(resolve =>
    confirmStore.setState({question: {...question, resolve}}),
  );
}

export function answerQuestion(confirmed: boolean): void {
  confirmStore.getState().question?.resolve(confirmed);
  confirmStore.setState({question: null});
}

export function askToDiscard(): Promise<boolean> {
  return askToConfirm({
    title: t('common.unsaved.title'),
    message: t('common.unsaved.message'),
    confirmLabel: t('common.unsaved.discard'),
    cancelLabel: t('common.unsaved.keep'),
    tone: 'danger',
  });
}
