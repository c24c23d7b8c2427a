import {initializeApp, type FirebaseApp} from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  getFirestore,
  type Firestore,
} from 'firebase/firestore/lite';
import {
  connectFunctionsEmulator,
  getFunctions,
  type Functions,
} from 'firebase/functions';
import type {appConfig} from '@/shared/config/appConfig';

type BackendConfig = Pick<typeof appConfig, 'firebase' | 'emulators'>;

export interface Backend extends BackendConfig {
  app: FirebaseApp;
  auth: Auth;
  /** Writes go through the lite SDK, which never buffers or resends. */
  lite: Firestore;
  functions: Functions;
}

export function connectBackend(
  config: BackendConfig,
  persistence: Persistence,
  name?: string,
): Backend {
  const app = initializeApp(config.firebase, name);
  const auth = initializeAuth(app, {persistence});
  const lite = getFirestore(app);
  const functions = getFunctions(app, 'europe-west1');
  if (config.emulators) {
    const {host, authPort, firestorePort, functionsPort} = config.emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(lite, host, firestorePort);
    connectFunctionsEmulator(functions, host, functionsPort);
  }
  return {...config, app, auth, lite, functions};
}
