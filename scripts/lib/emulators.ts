import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {createWriteStream} from 'node:fs';
import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {stripVTControlCharacters} from 'node:util';
import {omit} from 'es-toolkit';
import {REGION} from '../../functions/src/lib/admin';
import {
  aimAdminAtEmulators,
  noMetadataServer,
  PROJECT_ID,
} from './emulatorAccess';
import {fillEmulatorFolder, followSource} from './emulatorFolder';
import {assertFree, HOST, stackPorts, type Ports} from './ports';
import {findOnPath, inRepo} from './script';

const FIREBASE_TOOLS = 'firebase-tools@14.27.0';

export interface Emulators {
  /** From now on, reloads the rules and the functions when their source changes. */
  followSource(): Promise<void>;
  /** Rejects when the emulators end. */
  ended: Promise<never>;
  /** Waits behind the queued triggers, and starts the function that the app calls first. */
  warmUp(): Promise<void>;
  /** Saves all accounts and documents, for a later `importFrom`. */
  save(folder: string): Promise<void>;
  stop(): Promise<void>;
}

export function assertJava(): void {
  if (spawnSync('java', ['-version']).status !== 0)
    throw new Error(
      'Java is missing. Install Java 17 or newer for the Firestore emulator.',
    );
}

function findFirebase(): string {
  const found =
    findOnPath('firebase') ??
    spawnSync(
      'npx',
      ['--yes', '-p', FIREBASE_TOOLS, '-c', 'command -v firebase'],
      {
        encoding: 'utf8',
      },
    ).stdout?.trim();
  if (!found)
    throw new Error(
      `The Firebase CLI is missing. Install it with: npm install --global ${FIREBASE_TOOLS}`,
    );
  return found;
}

/**
 * Interrupts a process group on request, and also when this process is killed:
 * either way the shell's input closes.
 */
function tether(groupId: number | undefined): () => void {
  const shell = spawn('sh', ['-c', `read _; kill -s INT -- -${groupId}`], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  return () => shell.stdin.end();
}

function post(port: number, route: string, body: object): Promise<Response> {
  return fetch(`http://${HOST}:${port}/${route}`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body),
  });
}

async function exportData(ports: Ports, folder: string): Promise<void> {
  const answer = await post(ports.hub, '_admin/export', {path: folder});
  if (!answer.ok)
    throw new Error(`Saving to ${folder} failed: ${await answer.text()}`);
}

async function warmUp(ports: Ports): Promise<void> {
  await post(ports.functions, `${PROJECT_ID}/${REGION}/lookUpCompany`, {
    data: {code: 'NONE'},
  });
}

/** Starts Auth, Firestore and Functions on loopback, and aims firebase-admin at them. */
export async function startEmulators({
  ports = stackPorts(),
  importFrom,
}: {ports?: Ports; importFrom?: string} = {}): Promise<Emulators> {
  assertJava();
  await assertFree(Object.values(omit(ports, ['web', 'secondWeb'])));
  const logFile = inRepo('.cache', `emulators-${ports.web}.log`);
  console.error(`Starting the emulators (log: ${logFile})`);
  const firebase = findFirebase();
  const folder = await mkdtemp(path.join(tmpdir(), 'ddr-'));
  await fillEmulatorFolder(folder, ports);
  await mkdir(path.dirname(logFile), {recursive: true});

  const cli = spawn(
    firebase,
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      ...(importFrom ? [`--import=${importFrom}`] : []),
    ],
    {
      cwd: folder,
      // Out of reach of Ctrl-C: on a second signal the CLI leaves Java running.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        ...noMetadataServer(ports),
        TMPDIR: folder,
        XDG_CONFIG_HOME: folder,
        NO_UPDATE_NOTIFIER: '1',
        npm_config_offline: 'true',
        // Finds the functions through a file instead of a random port.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        // Each call that runs at once gets a Node process; the default is 50.
        FUNCTIONS_EMULATOR_PARALLEL: '3',
      },
    },
  );
  const log = createWriteStream(logFile);
  cli.stdout.pipe(log, {end: false});
  cli.stderr.pipe(log, {end: false});
  const interrupt = tether(cli.pid);
  const exited = once(cli, 'exit');
  const stop = async (): Promise<void> => {
    interrupt();
    await exited;
    await rm(folder, {recursive: true, force: true});
  };
  let cause = 'The emulators stopped.';
  const ended = exited.then(() => {
    throw new Error(`${cause} See ${logFile}`);
  });
  const ready = new Promise<void>((resolve, reject) => {
    let loaded = true;
    createInterface({input: cli.stdout}).on('line', line => {
      cause = /^Error: (.+)/.exec(stripVTControlCharacters(line))?.[1] ?? cause;
      if (line.includes('Failed to load function definition')) loaded = false;
      if (!line.includes('All emulators ready')) return;
      if (loaded) resolve();
      else reject(new Error(`The functions did not load. See ${logFile}`));
    });
  });
  await Promise.race([ready, ended]).catch(async error => {
    await stop();
    throw error;
  });

  aimAdminAtEmulators(ports);
  return {
    followSource: () => followSource(folder),
    ended,
    warmUp: () => warmUp(ports),
    save: target => exportData(ports, target),
    stop,
  };
}
