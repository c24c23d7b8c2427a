import {withTimeout} from 'es-toolkit';
import {onAuthStateChanged, signInWithEmailAndPassword} from 'firebase/auth';
import {httpsCallable} from 'firebase/functions';
import type {Actor} from '@/domain/changes/command';
import type {CompanyBrand} from '@/domain/company/records';
import type {Backend} from './backend';
import {codeOf} from './errors';
import {REQUEST_TIMEOUT_MS} from './readOnce';

export type LoginRefusal =
  'wrongCredentials' | 'tooManyAttempts' | 'accountDisabled' | 'otherCompany';

const loginRefusals: Record<string, LoginRefusal> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/missing-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
};

/** Null for an unknown code. Throws when the server is out of reach. */
export async function findCompany(
  {functions}: Backend,
  code: string,
): Promise<CompanyBrand | null> {
  // Twice the usual time, because the function may have to start first.
  const lookUp = httpsCallable<{code: string}, CompanyBrand>(
    functions,
    'lookUpCompany',
    {timeout: 2 * REQUEST_TIMEOUT_MS},
  );
  try {
    return (await lookUp({code})).data;
  } catch (error) {
    if (codeOf(error) === 'functions/not-found') return null;
    throw error;
  }
}

/** Throws when the server is out of reach. */
export async function logIn(
  {auth}: Backend,
  email: string,
  password: string,
): Promise<Actor | LoginRefusal> {
  try {
    const {user} = await withTimeout(
      () => signInWithEmailAndPassword(auth, email, password),
      REQUEST_TIMEOUT_MS,
    );
    const {companyId} = (await user.getIdTokenResult()).claims;
    return typeof companyId === 'string'
      ? {userId: user.uid, companyId}
      : 'otherCompany';
  } catch (error) {
    const refusal = loginRefusals[codeOf(error)];
    if (refusal) return refusal;
    throw error;
  }
}

export const logOut = ({auth}: Backend): Promise<void> => auth.signOut();

export function onLoginEnded(
  {auth}: Backend,
  userId: string,
  listener: () => void,
): () => void {
  return onAuthStateChanged(auth, user => user?.uid !== userId && listener());
}

/** Fetches the latest claims. If the server has revoked the login, this ends it. */
export async function renewToken({auth}: Backend): Promise<void> {
  await auth.currentUser?.getIdToken(true).catch(() => {});
}
