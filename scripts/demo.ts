import {setTimeout as sleep} from 'node:timers/promises';
import {parseArgs} from 'node:util';
import {noop} from 'es-toolkit';
import {demoProject} from '../src/shared/config/demoProject';
import {saveData, savedCopies} from './demo/savedData';
import {seedDemo} from './demo/seed';
import {emulatorAddress} from './lib/emulatorAccess';
import {assertJava, startEmulators} from './lib/emulators';
import {assertFree, DEMO_PORT_BASE, stackPorts} from './lib/ports';
import {interruption, runScript} from './lib/script';
import {buildWebApp, serveWebApp, webFolderFor} from './lib/webApp';

const SAVE_EVERY_MS = 60_000;

runScript(async () => {
  const {fresh} = parseArgs({options: {fresh: {type: 'boolean'}}}).values;
  const ports = stackPorts(DEMO_PORT_BASE);
  assertJava();
  await assertFree(Object.values(ports));

  const importFrom = fresh ? undefined : (await savedCopies()).at(-1);
  const signal = interruption();
  const webFolder = webFolderFor(ports.web);
  const building = buildWebApp(webFolder);
  const starting = startEmulators({ports, importFrom});
  await Promise.allSettled([building, starting]);
  const emulators = await starting;
  try {
    signal.throwIfAborted();
    await building;
    await seedDemo(Date.now());
    await emulators.warmUp();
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
      if (!fresh) await saveData(emulators);
    } while (!signal.aborted);
  } finally {
    await emulators.stop();
  }
});
