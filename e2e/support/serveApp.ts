import {cp, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {emulatorAddress} from '../../scripts/lib/emulatorAccess';
import {stackPorts} from '../../scripts/lib/ports';
import {builtWebApp, serveWebApp} from '../../scripts/lib/webApp';

/** Serves a copy outside the repository, so that the build has nothing else to lean on. */
export default async function serveApp() {
  const copy = await mkdtemp(path.join(tmpdir(), 'ddr-web-'));
  await cp(await builtWebApp(), copy, {recursive: true});
  const server = await serveWebApp(copy, stackPorts().web, emulatorAddress());
  return async () => {
    await server.close();
    await rm(copy, {recursive: true});
  };
}
