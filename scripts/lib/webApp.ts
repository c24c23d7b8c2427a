import {difference, once} from 'es-toolkit';
import type {EmulatorAddresses} from '../../src/shared/config/settings';
import {assertFree, HOST, stackPorts} from './ports';
import {inRepo, succeeds, toolPath} from './script';

/** One folder per stack, so that a build never empties what another is serving. */
export const webFolderFor = (port: number): string =>
  inRepo('.cache', `web-${port}`);

/** Makes the optimised browser build that talks to the emulators. */
export async function buildWebApp(folder: string): Promise<void> {
  const built = await succeeds(
    toolPath('vite'),
    [
      'build',
      '--mode=demo',
      `--outDir=${folder}`,
      '--emptyOutDir',
      '--logLevel=error',
    ],
    {env: {NODE_ENV: 'production'}},
  );
  if (!built) throw new Error('The browser build failed.');
}

/** The folder of the build that tests, benchmarks and screenshots use. A run makes it once. */
export const builtWebApp = once(async (): Promise<string> => {
  const folder = webFolderFor(stackPorts().web);
  if (!process.env.DDR_SKIP_BUILD) await buildWebApp(folder);
  return folder;
});

export interface WebServer {
  url: string;
  close(): Promise<void>;
}

/** Serves a build and tells it where the emulators are. Port 0 takes any free one. */
export async function serveWebApp(
  folder: string,
  port: number,
  emulators: EmulatorAddresses,
): Promise<WebServer> {
  await assertFree([port]);
  const {preview} = await import('vite');
  const ownHandlers = process.listeners('SIGTERM');
  const server = await preview({
    configFile: false,
    logLevel: 'error',
    build: {outDir: folder},
    preview: {host: HOST, port, strictPort: true},
    plugins: [
      {
        name: 'emulator-address',
        configurePreviewServer({middlewares}) {
          middlewares.use('/emulators.js', (_request, response) => {
            response.setHeader('content-type', 'text/javascript');
            response.end(
              `globalThis.DDR_EMULATORS = ${JSON.stringify(emulators)};`,
            );
          });
        },
      },
    ],
  });
  // Vite's handler would end the process before the demo has saved its data.
  for (const handler of difference(process.listeners('SIGTERM'), ownHandlers))
    process.off('SIGTERM', handler);
  const {port: taken} = server.httpServer.address() as {port: number};
  return {url: `http://${HOST}:${taken}`, close: () => server.close()};
}
