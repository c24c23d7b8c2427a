import {delay} from 'es-toolkit';
import {isSilent} from '@/domain/changes/change';
import type {Actor} from '@/domain/changes/command';
import {companyCodeSchema, emailSchema} from '@/domain/company/entry';
import type {Company, User} from '@/domain/company/records';
import {openDayOf} from '@/domain/day/sheet';
import {currentLedger, useLink} from '@/entities/ledger/model/ledgerStore';
import {
  loadDeviceState,
  saveDeviceState,
} from '@/entities/session/model/deviceState';
import {useSession} from '@/entities/session/model/sessionStore';
import {updateSession} from '@/entities/session/model/updateSession';
import {
  findCompany,
  logIn,
  logOut,
  type LoginRefusal,
} from '@/shared/firebase/account';
import {appBackend} from '@/shared/firebase/appBackend';
import {ownCompany, ownProfile} from '@/shared/firebase/queries/standing';
import {readOnce} from '@/shared/firebase/readOnce';
import {reportError} from '@/shared/platform/crashReports';
import {claimStorage} from '@/shared/platform/singleInstance';
import {beginSession, currentSync, endSession, openLedger} from './userSession';

export type CompanyError = 'companyNotFound' | 'unreachable';
export type SignInError = LoginRefusal | 'unreachable' | 'storageFailed';

const LAST_SEND_MS = 2000;

let hasStorage = false;
let starting: Promise<void> | null = null;

async function openFromPhone(): Promise<void> {
  const {actor, company, theme, expiredEmail} = await loadDeviceState();
  updateSession({company, theme, expiredEmail});
  const ledger = actor && (await openLedger(actor));
  if (ledger?.view.get('users', ledger.actor.userId))
    await beginSession(ledger, {awaitServer: false});
  else updateSession({phase: company ? 'signedOut' : 'needsCompany'});
}

/**
 * Opens the app from the phone's own data, waiting for neither Auth nor the
 * network. Screens and background tasks share one start. After a failure, it tries anew.
 */
export function startApp(): Promise<void> {
  const giveUp = (phase: 'otherTab' | 'storageFailed'): void => {
    starting = null;
    updateSession({phase});
  };
  starting ??= (async () => {
    hasStorage ||= await claimStorage();
    if (!hasStorage) return giveUp('otherTab');
    await openFromPhone().catch(error => {
      reportError(error);
      giveUp('storageFailed');
    });
  })();
  return starting;
}

export async function enterCompany(
  typedCode: string,
): Promise<CompanyError | null> {
  const code = companyCodeSchema.cast(typedCode);
  const brand = await findCompany(appBackend(), code).catch(
    () => 'unreachable' as const,
  );
  if (brand === 'unreachable') return brand;
  if (!brand) return 'companyNotFound';
  const company = {...brand, code};
  await saveDeviceState({company});
  updateSession({company, phase: 'signedOut'});
  return null;
}

export function leaveCompany(): Promise<void> {
  const cleared = {company: null, expiredEmail: null};
  updateSession({...cleared, phase: 'needsCompany'});
  return saveDeviceState(cleared);
}

interface Account {
  actor: Actor;
  user: User;
  company: Company;
}

async function readAccount(
  email: string,
  password: string,
): Promise<Account | LoginRefusal> {
  const actor = await logIn(appBackend(), email, password);
  if (typeof actor === 'string') return actor;
  const [user] = (await readOnce(appBackend(), ownProfile(actor))) as User[];
  if (!user?.active) return 'accountDisabled';
  const [company] = (await readOnce(
    appBackend(),
    ownCompany(actor),
  )) as Company[];
  return company && company.code === useSession.getState().company?.code
    ? {actor, user, company}
    : 'otherCompany';
}

export async function signIn(
  typedEmail: string,
  password: string,
): Promise<SignInError | null> {
  const refuse = (error: SignInError): SignInError => {
    logOut(appBackend()).catch(reportError);
    return error;
  };
  const account = await readAccount(
    emailSchema.cast(typedEmail),
    password,
  ).catch(() => 'unreachable' as const);
  if (typeof account === 'string') return refuse(account);
  const {actor, user, company} = account;
  const ledger = await openLedger(actor).catch(reportError);
  if (!ledger) return refuse('storageFailed');
  ledger.absorb(ownCompany(actor), [company]);
  ledger.absorb(ownProfile(actor), [user]);
  await saveDeviceState({actor, expiredEmail: null});
  await beginSession(ledger, {awaitServer: true});
  return null;
}

/**
 * Erases the user's data, unsent actions included: ask first. It stays, for that
 * user alone, only for the sake of GPS points that nobody agreed to lose.
 */
export async function signOut(): Promise<void> {
  const ledger = currentLedger();
  if (!ledger) return;
  if (useLink.getState().link === 'online')
    await Promise.race([currentSync()?.drain(), delay(LAST_SEND_MS)]);
  const {changes, view, actor} = ledger;
  const mayHoldPoints =
    changes.length > 0 ||
    openDayOf(view.list('workdays'), actor.userId) !== undefined;
  await endSession({
    erase: !(mayHoldPoints && changes.every(isSilent)),
    expiredEmail: null,
  });
}
