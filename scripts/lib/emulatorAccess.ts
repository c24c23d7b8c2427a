import {demoProject} from '../../src/shared/config/demoProject';
import type {EmulatorAddresses} from '../../src/shared/config/settings';
import {HOST, stackPorts, type Ports} from './ports';

/** The `demo-` prefix keeps Firebase's tools away from every real service. */
export const PROJECT_ID = demoProject.config.firebase.projectId;

export function emulatorAddress(ports = stackPorts()): EmulatorAddresses {
  return {
    host: HOST,
    authPort: ports.auth,
    firestorePort: ports.firestore,
    functionsPort: ports.functions,
  };
}

/** Without these, Google's libraries look for a cloud metadata server. */
export function noMetadataServer(ports: Ports): Record<string, string> {
  return {
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${HOST}:${ports.hub}`,
  };
}

/** Points this process's firebase-admin at the emulators. Call it before the first use. */
export function aimAdminAtEmulators(ports = stackPorts()): void {
  Object.assign(process.env, noMetadataServer(ports), {
    FIREBASE_CONFIG: JSON.stringify({projectId: PROJECT_ID}),
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
  });
}
