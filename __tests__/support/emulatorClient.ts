import {randomUUID} from 'node:crypto';
import {retry} from 'es-toolkit';
import {initializeApp} from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import {REGION} from '../../functions/src/lib/admin';
import {emulatorAddress, PROJECT_ID} from '../../scripts/lib/emulatorAccess';
import {PASSWORD} from './emulatorCompany';

export type Caller = <Answer>(name: string, data: unknown) => Promise<Answer>;

/** Signs in now and calls functions with that token, as a phone would. Null stays signed out. */
export async function callerFor(
  user: {email: string} | null,
  password = PASSWORD,
): Promise<Caller> {
  const {host, authPort, functionsPort} = emulatorAddress();
  const app = initializeApp(
    {projectId: PROJECT_ID, apiKey: 'test'},
    randomUUID(),
  );
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${host}:${authPort}`, {
    disableWarnings: true,
  });
  const functions = getFunctions(app, REGION);
  connectFunctionsEmulator(functions, host, functionsPort);
  if (user) await signInWithEmailAndPassword(auth, user.email, password);
  return async <Answer>(name: string, data: unknown) =>
    (await httpsCallable<unknown, Answer>(functions, name)(data)).data;
}

/** Repeats a check until it passes, for what a trigger does in its own time. */
export function eventually<T>(check: () => Promise<T>): Promise<T> {
  return retry(check, {retries: 300, delay: 100});
}
