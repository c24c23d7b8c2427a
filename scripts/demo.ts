import {existsSync} from 'node:fs';
import {mkdir, rename, rm} from 'node:fs/promises';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {parseArgs} from 'node:util';
import {noop} from 'es-toolkit';
import {demoProject} from '../src/shared/config/demoProject';
import {seedDemo} from './demo/seed';
import {emulatorAddress} from './lib/emulatorAccess';
import {assertJava, startEmulators, type Emulators} from './lib/emulators';
import {assertFree, DEMO_PORT_BASE, stackPorts} from './lib/ports';
import {inRepo, interruption, runScript} from './lib/script';
import {buildWebApp, serveWebApp, webFolderFor} from './lib/webApp';

const SAVE_EVERY_MS = 60_000;

const dataFolder = inRepo(process.env.DDR_DEMO_DATA || '.demo-data');
const saved = path.join(dataFolder, 'saved');

/** The earlier copy stays until the new one is whole. */
async function save(emulators: Emulators): Promise<void> {
  const next = path.join(dataFolder, 'saving');
  await mkdir(dataFolder, {recursive: true});
  await emulators.save(next);
  await rm(saved, {recursive: true, force: true});
  await rename(next, saved);
}

runScript(async () => {
  const {fresh} = parseArgs({options: {fresh: {type: 'boolean'}}}).values;
  const ports = stackPorts(DEMO_PORT_BASE);
  assertJava();
  await assertFree(Object.values(ports));

  const signal = interruption();
  const webFolder = webFolderFor(ports.web);
  const building = buildWebApp(webFolder);
  const starting = startEmulators({
    ports,
    importFrom: !fresh && existsSync(saved) ? saved : undefined,
  });
  await Promise.allSettled([building, starting]);
  const emulators = await starting;
  try {
    signal.throwIfAborted();
    await building;
    await seedDemo(Date.now());
    const servers = await Promise.all(
      [ports.web, ports.secondWeb].map(port =>
        serveWebApp(webFolder, port, emulatorAddress(ports)),
      ),
    );
    const {companyCode, password, accounts} = demoProject;
    console.log(
      `Company code ${companyCode}, password ${password}. Ctrl-C stops the demo.`,
    );
    console.log(`Accounts: ${accounts.map(({email}) => email).join(', ')}`);
    console.log(`Ready: ${servers.map(({url}) => url).join(' ')}`);

    do {
      await Promise.race([
        sleep(SAVE_EVERY_MS, null, {signal}).catch(noop),
        emulators.ended,
      ]);
      if (!fresh) await save(emulators);
    } while (!signal.aborted);
  } finally {
    await emulators.stop();
  }
});
