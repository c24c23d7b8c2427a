import {spawn} from 'node:child_process';
import {once as nextEvent} from 'node:events';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {once} from 'es-toolkit';

export const inRepo = (...parts: string[]): string =>
  path.resolve(__dirname, '../..', ...parts);

/** Runs a script's body. A failure prints its message alone and exits with 1. */
export function runScript(main: () => Promise<void>): void {
  main().then(
    () => process.exit(),
    (error: Error) => {
      console.error(process.env.DDR_DEBUG ? error : error.message);
      process.exit(1);
    },
  );
}

/**
 * Aborts on Ctrl-C or a request to terminate. From the first call on, those
 * signals no longer end the process, so the caller can clean up first.
 */
export const interruption = once((): AbortSignal => {
  const controller = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => controller.abort(new Error('Stopped.')));
  return controller.signal;
});

export async function untilInterrupted(): Promise<void> {
  if (!interruption().aborted) await nextEvent(interruption(), 'abort');
}

export function findOnPath(...names: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap(name => folders.map(folder => path.join(folder, name)))
    .find(existsSync);
}

/** Runs a command in the repository, showing its output, and tells whether it succeeded. */
export async function succeeds(
  command: string,
  args: readonly string[],
  {env, signal}: {env?: Record<string, string>; signal?: AbortSignal} = {},
): Promise<boolean> {
  signal?.throwIfAborted();
  const child = spawn(command, args, {
    cwd: inRepo(),
    env: {...process.env, ...env},
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  signal?.addEventListener('abort', () => child.kill('SIGINT'));
  const [code] = await nextEvent(child, 'exit');
  return code === 0;
}

export const toolPath = (name: string): string =>
  inRepo('node_modules/.bin', name);
