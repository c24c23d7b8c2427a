import {currentLedger} from '@/entities/ledger/model/ledgerStore';
import {scheduleInBackground} from '@/shared/platform/backgroundFetch';
import {startApp} from './session';
import {currentSync} from './userSession';

/** Call it as the bundle loads: Android's headless task mounts no screen. */
export function startBackgroundSync(alsoRun: () => Promise<void>): void {
  scheduleInBackground(async () => {
    await startApp();
    const sync = currentSync();
    if (!sync) return;
    await Promise.allSettled([sync.drain(), alsoRun()]);
    await currentLedger()?.flush();
  });
}
