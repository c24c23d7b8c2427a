import {watchFile} from 'node:fs';
import {copyFile, mkdir, symlink, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {mapValues, omit} from 'es-toolkit';
import firebaseConfig from '../../firebase.json';
import {buildFunctions, watchFunctions} from './functionsBundle';
import {HOST, type Ports} from './ports';
import {inRepo} from './script';

const FUNCTIONS_FOLDER = 'functions';
const {rules} = firebaseConfig.firestore;

const copyRules = (folder: string): Promise<void> =>
  copyFile(inRepo(rules), path.join(folder, rules));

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
  await copyRules(folder);
  await symlink(inRepo('node_modules'), path.join(folder, 'node_modules'));
  await writeJson('firebase.json', {
    firestore: {rules},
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

/** Keeps the folder's rules and functions current. The emulators reload them. */
export async function followSource(folder: string): Promise<void> {
  watchFile(
    inRepo(rules),
    {interval: 1000},
    ({size}) => size > 0 && copyRules(folder),
  );
  await watchFunctions(path.join(folder, FUNCTIONS_FOLDER));
}
