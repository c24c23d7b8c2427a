import {delay, isEqual, pick} from 'es-toolkit';
import type {Actor} from '@/domain/changes/command';
import {staleRecords} from '@/domain/changes/pruning';
import {Ledger} from '@/entities/ledger/model/Ledger';
import {setCurrentLedger} from '@/entities/ledger/model/ledgerStore';
import {warnOfStorage} from '@/entities/ledger/model/perform';
import {saveDeviceState} from '@/entities/session/model/deviceState';
import {useSession} from '@/entities/session/model/sessionStore';
import {updateSession} from '@/entities/session/model/updateSession';
import {logOut, onLoginEnded} from '@/shared/firebase/account';
import {appBackend} from '@/shared/firebase/appBackend';
import {
  identifyForCrashReports,
  reportError,
} from '@/shared/platform/crashReports';
import {openStore} from '@/shared/platform/storage';
import {startSync, type Sync} from './startSync';

const FIRST_LOAD_MS = 10_000;

let running: {ledger: Ledger; sync: Sync; stops: (() => void)[]} | null = null;

export const currentSync = (): Sync | undefined => running?.sync;

export async function openLedger(actor: Actor): Promise<Ledger> {
  const ledger = await Ledger.open(
    actor,
    openStore(`user-${actor.userId}`),
    warnOfStorage,
  );
  ledger.forget(
    staleRecords(ledger.stored, ledger.changes, actor.userId, Date.now()),
  );
  return ledger;
}

function showProfile({view, actor}: Ledger): void {
  const user = view.get('users', actor.userId);
  const stored = view.get('companies', actor.companyId);
  if (!user || !stored) return;
  const company = pick(stored, [
    'code',
    'name',
    'brandColor',
    'defaultLanguage',
  ]);
  if (!isEqual(company, useSession.getState().company))
    void saveDeviceState({company});
  updateSession({user, company});
}

/**
 * After a sign-in, the day may be under way on another phone, so the screens
 * wait for the server's copy. After a restart they open on the phone's own.
 */
export async function beginSession(
  ledger: Ledger,
  {awaitServer}: {awaitServer: boolean},
): Promise<void> {
  setCurrentLedger(ledger);
  showProfile(ledger);
  identifyForCrashReports(ledger.actor);
  const expire = (): void =>
    void endSession({
      erase: false,
      expiredEmail: useSession.getState().user?.email ?? null,
    });
  const session = {
    ledger,
    sync: startSync(ledger, appBackend()),
    stops: [
      ledger.subscribe(() => showProfile(ledger)),
      onLoginEnded(appBackend(), ledger.actor.userId, expire),
    ],
  };
  running = session;
  if (awaitServer) {
    updateSession({phase: 'loading'});
    await Promise.race([session.sync.loaded, delay(FIRST_LOAD_MS)]);
  }
  if (running === session)
    updateSession({phase: 'signedIn', expiredEmail: null});
}

export async function endSession({
  erase,
  expiredEmail,
}: {
  erase: boolean;
  expiredEmail: string | null;
}): Promise<void> {
  if (!running) return;
  const {ledger, sync, stops} = running;
  running = null;
  stops.forEach(stop => stop());
  updateSession({phase: 'starting', user: null, expiredEmail});
  setCurrentLedger(null);
  identifyForCrashReports(null);
  await sync.stop();
  await saveDeviceState({actor: null, expiredEmail});
  await ledger.close({erase}).catch(reportError);
  // Not awaited: on a silent network Auth may still be starting.
  logOut(appBackend()).catch(reportError);
  updateSession({phase: 'signedOut'});
}
