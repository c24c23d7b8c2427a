import {create} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {PendingChange} from '@/domain/changes/change';
import type {Ledger} from './Ledger';

/** `blocked`: the server answers, but refuses this account. */
export type Link = 'online' | 'offline' | 'blocked';

/** Set anew on every change of the ledger, so that selectors run again. */
export const useLedgerStore = create<{ledger: Ledger | null}>(() => ({
  ledger: null,
}));

export const useLink = create<{link: Link}>(() => ({link: 'online'}));

const NO_CHANGES: readonly PendingChange[] = [];

let stopFollowing: (() => void) | undefined;

export function setCurrentLedger(ledger: Ledger | null): void {
  stopFollowing?.();
  stopFollowing = ledger?.subscribe(() => useLedgerStore.setState({ledger}));
  useLedgerStore.setState({ledger});
}

export const currentLedger = (): Ledger | null =>
  useLedgerStore.getState().ledger;

/** Fires on every change of the view or the queue, and on sign-in and sign-out. */
export const onLedgerChange = (listener: () => void): (() => void) =>
  useLedgerStore.subscribe(() => listener());

export function usePendingChanges<T>(
  select: (changes: readonly PendingChange[]) => T,
): T {
  return useLedgerStore(
    useShallow(({ledger}) => select(ledger?.changes ?? NO_CHANGES)),
  );
}

export const useIsOffline = (): boolean =>
  useLink(({link}) => link === 'offline');
