// Makes the release JavaScript of both phone apps and compiles it as their
// builds do. That catches what only a browser accepts, without any phone SDK.
import {mkdir, readFile, stat} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {demoTracesIn} from './lib/demoTraces';
import {inRepo, runScript, succeeds, toolPath} from './lib/script';

const folder = inRepo('.cache', 'bundles');
const hermesc = inRepo(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

async function buildBundle(platform: string): Promise<void> {
  const source = `${folder}/${platform}.js`;
  const bytecode = `${folder}/${platform}.hbc`;

  const bundled = await succeeds(toolPath('react-native'), [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${source}`,
    `--assets-dest=${folder}/${platform}-assets`,
  ]);
  if (!bundled) throw new Error(`Metro could not bundle for ${platform}.`);

  const traces = demoTracesIn(await readFile(source, 'utf8'));
  if (traces.length > 0)
    throw new Error(`The ${platform} release holds ${traces.join(', ')}.`);

  if (
    !(await succeeds(hermesc, [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      bytecode,
      source,
    ]))
  )
    throw new Error(`Hermes could not compile the ${platform} bundle.`);
  const {size} = await stat(bytecode);
  console.log(`${platform}: ${(size / 1e6).toFixed(1)} MB of Hermes bytecode`);
}

runScript(async () => {
  const {positionals} = parseArgs({allowPositionals: true});
  await mkdir(folder, {recursive: true});
  for (const platform of positionals.length > 0
    ? positionals
    : ['android', 'ios'])
    await buildBundle(platform);
});
