import {throttle} from 'es-toolkit';
import type {Accepted, Command, Objection} from '@/domain/changes/command';
import {t} from '@/shared/i18n/i18n';
import {showToast} from '@/shared/ui/toast';
import {StorageFailure} from './Journal';
import {currentLedger} from './ledgerStore';

/** The phone could not store the change. The user has been told. */
export interface Failed {
  type: 'failed';
}

function tellNotSaved(cause: 'full' | 'tryAgain'): void {
  showToast({
    tone: 'danger',
    title: t('sync.storage.notSaved'),
    message: t(`sync.storage.${cause}`),
  });
}

/** For writes that no tap is waiting for. */
export const warnOfStorage: () => void = throttle(
  () => tellNotSaved('full'),
  60_000,
  {edges: ['leading']},
);

export function tellIfNotSaved(error: unknown): Failed {
  tellNotSaved(error instanceof StorageFailure ? 'full' : 'tryAgain');
  if (!(error instanceof StorageFailure)) throw error;
  return {type: 'failed'};
}

/** The one way to write: command, then queue on disk, then screen. */
export async function perform<O extends Objection = never>(
  command: Command<O>,
): Promise<Accepted | O | Failed> {
  return (
    currentLedger()?.perform(command, Date.now()).catch(tellIfNotSaved) ?? {
      type: 'failed',
    }
  );
}
