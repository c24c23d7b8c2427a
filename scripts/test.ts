import {availableParallelism} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {partition, uniq} from 'es-toolkit';
import {ensureChromium} from './lib/chromium';
import {startEmulators} from './lib/emulators';
import {
  inRepo,
  interruption,
  runScript,
  succeeds,
  toolPath,
  untilInterrupted,
} from './lib/script';
import {builtWebApp} from './lib/webApp';

/** The emulators need a core too, and one set of them serves every worker. */
const WORKERS = availableParallelism() >= 4 ? 2 : 1;

/** The Firestore emulator keeps serving closed pages, and slows down with each one. */
const BROWSER_SHARDS = 4;

async function keepEmulatorsRunning(): Promise<void> {
  const interrupted = untilInterrupted();
  const emulators = await startEmulators();
  await emulators.followSource();
  console.log('Ready for `npx jest FILE` and `npx playwright test FILE`.');
  await Promise.race([interrupted, emulators.ended]).finally(emulators.stop);
}

/** Without files, runs every test. */
async function runTests(files: string[], title?: string): Promise<void> {
  const signal = interruption();
  const everything = files.length === 0;
  const [browserFiles, jestFiles] = partition(files, file =>
    file.startsWith('e2e'),
  );
  const runs: [tool: string, ...args: string[]][] = [];
  if (everything || jestFiles.length > 0)
    runs.push([
      'jest',
      `--maxWorkers=${WORKERS}`,
      ...jestFiles,
      ...(title ? ['-t', title] : []),
    ]);
  if (everything || browserFiles.length > 0) {
    await ensureChromium();
    await builtWebApp();
    const shards = everything ? BROWSER_SHARDS : 1;
    for (let shard = 1; shard <= shards; shard++)
      runs.push([
        'playwright',
        'test',
        `--shard=${shard}/${shards}`,
        `--output=test-results/${shard}`,
        `--workers=${WORKERS}`,
        ...browserFiles,
        ...(title ? ['-g', title, '--pass-with-no-tests'] : []),
      ]);
  }

  const standsAlone = (file: string): boolean =>
    /^__tests__\/[^/]+\.tsx?$/.test(file);
  const failed: string[] = [];
  for (const [tool, ...args] of runs) {
    signal.throwIfAborted();
    const emulators =
      everything || !files.every(standsAlone) ? await startEmulators() : null;
    try {
      await emulators?.warmUp();
      const options = {signal, env: {DDR_SKIP_BUILD: '1'}};
      if (!(await succeeds(toolPath(tool), args, options))) failed.push(tool);
    } finally {
      await emulators?.stop();
    }
  }
  if (failed.length > 0)
    throw new Error(`Tests failed in ${uniq(failed).join(' and ')}.`);
}

runScript(async () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {serve: {type: 'boolean'}, title: {type: 'string', short: 't'}},
  });
  const files = positionals.map(file => path.relative(inRepo(), file));
  await (values.serve ? keepEmulatorsRunning() : runTests(files, values.title));
});
