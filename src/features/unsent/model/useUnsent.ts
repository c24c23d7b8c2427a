import {partition} from 'es-toolkit';
import {actionsAmong, type PendingChange} from '@/domain/changes/change';
import {withoutChange} from '@/domain/changes/dependencies';
import type {Ledger} from '@/entities/ledger/model/Ledger';
import {useLedgerStore} from '@/entities/ledger/model/ledgerStore';
import {tellIfNotSaved} from '@/entities/ledger/model/perform';
import {
  useSyncState,
  type SyncState,
} from '@/entities/ledger/model/useSyncState';
import {currentSync} from '@/processes/sync/userSession';
import {t} from '@/shared/i18n/i18n';
import {askToConfirm} from '@/shared/ui/confirm';

export interface Unsent {
  ledger: Ledger;
  state: SyncState;
  /** Refused changes first, then the others in the order in which they will go. */
  changes: PendingChange[];
  /** Without a change, retries everything. */
  retry(change?: PendingChange): Promise<void>;
  discard(change: PendingChange): Promise<void>;
}

export function useUnsent(): Unsent | null {
  // No selector: a refusal's explanation follows the server's records too.
  const {ledger} = useLedgerStore();
  const {state} = useSyncState();
  if (!ledger) return null;
  return {
    ledger,
    state,
    changes: partition(
      actionsAmong(ledger.changes),
      ({hold}) => hold?.cause === 'refused',
    ).flat(),
    async retry(change) {
      await ledger.retry(change?.clientId).catch(tellIfNotSaved);
      currentSync()?.retryNow();
    },
    async discard({clientId}) {
      const count =
        actionsAmong(ledger.held).length -
        actionsAmong(withoutChange(ledger.held, clientId)).length -
        1;
      const confirmed = await askToConfirm({
        tone: 'danger',
        title: t('sync.discard.title'),
        message:
          count > 0
            ? t('sync.discard.withOthers', {count})
            : t('sync.discard.alone'),
        confirmLabel: t('sync.discard.action'),
      });
      if (confirmed) await ledger.discard(clientId).catch(tellIfNotSaved);
    },
  };
}
