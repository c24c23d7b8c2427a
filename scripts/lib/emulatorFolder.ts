import {mkdir, symlink, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {mapValues, omit} from 'es-toolkit';
import firebaseConfig from '../../firebase.json';
import {buildFunctions} from './functionsBundle';
import {HOST, type Ports} from './ports';
import {inRepo} from './script';

export const FUNCTIONS_FOLDER = 'functions';

/** Lays out a Firebase project and the CLI's settings for one stack, so that stacks share nothing. */
export async function fillEmulatorFolder(
  folder: string,
  ports: Ports,
): Promise<void> {
  const writeJson = (file: string, value: object): Promise<void> =>
    writeFile(path.join(folder, file), JSON.stringify(value));
  const listeners = mapValues(
    omit(ports, ['web', 'secondWeb', 'websocket']),
    port => ({host: HOST, port}),
  );

  await buildFunctions(path.join(folder, FUNCTIONS_FOLDER));
  await symlink(inRepo('node_modules'), path.join(folder, 'node_modules'));
  await writeJson('firebase.json', {
    firestore: {rules: inRepo(firebaseConfig.firestore.rules)},
    functions: {...firebaseConfig.functions, source: FUNCTIONS_FOLDER},
    emulators: {
      ...listeners,
      firestore: {...listeners.firestore, websocketPort: ports.websocket},
      ui: {enabled: false},
    },
  });
  // With news this fresh and usage reports off, the CLI calls no server.
  await mkdir(path.join(folder, 'configstore'));
  await writeJson('configstore/firebase-tools.json', {
    motd: {fetched: Date.now()},
    usage: false,
  });
}
