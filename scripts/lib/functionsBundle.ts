import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {pick} from 'es-toolkit';
import {build, context, type BuildOptions} from 'esbuild';
import firebaseConfig from '../../firebase.json';
import manifest from '../../package.json';
import {inRepo} from './script';

const dependencies = pick(manifest.devDependencies, [
  'firebase-admin',
  'firebase-functions',
]);

const optionsFor = (folder: string): BuildOptions => ({
  entryPoints: [inRepo('functions/src/index.ts')],
  outfile: path.join(folder, 'index.js'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  mainFields: ['module', 'main'],
  external: Object.keys(dependencies),
});

/** Makes a folder that installs and loads with nothing else of the repository. */
export async function buildFunctions(folder: string): Promise<void> {
  await build(optionsFor(folder));
  const bundleManifest = {
    name: `${manifest.name}-functions`,
    version: manifest.version,
    private: true,
    main: 'index.js',
    engines: {node: firebaseConfig.functions.runtime.replace('nodejs', '')},
    dependencies,
  };
  await writeFile(
    path.join(folder, 'package.json'),
    JSON.stringify(bundleManifest, null, 2),
  );
}

/** Rebuilds on every change of the source, until this process ends. */
export async function watchFunctions(folder: string): Promise<void> {
  await (await context(optionsFor(folder))).watch();
}
