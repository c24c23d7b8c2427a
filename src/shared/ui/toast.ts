import {createStore} from 'zustand/vanilla';

const SHOWN_MS = 5000;

export interface Toast {
  message: string;
  title?: string;
  tone?: 'info' | 'success' | 'warning' | 'danger';
  onPress?: () => void;
}

export const toastStore = createStore<{toast: Toast | null}>(() => ({
  toast: null,
}));

/** Shows a notice at the top of the screen, in place of the one before. */
export function showToast(toast: Toast): void {
  toastStore.setState({toast});
}

export function hideToast(): void {
  toastStore.setState({toast: null});
}

/** A failure stays twice as long. */
export function lifetimeOf({tone}: Toast): number {
  return tone === 'danger' ? 2 * SHOWN_MS : SHOWN_MS;
}
