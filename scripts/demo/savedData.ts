import {mkdir, readdir, rename, rm} from 'node:fs/promises';
import path from 'node:path';
import type {Emulators} from '../lib/emulators';
import {inRepo} from '../lib/script';

const folder = inRepo(process.env.DDR_DEMO_DATA || '.demo-data');

/** Oldest first. There are two only if the demo was killed while it saved. */
export async function savedCopies(): Promise<string[]> {
  const names = await readdir(folder).catch(() => []);
  return names
    .filter(name => /^saved-\d+$/.test(name))
    .sort()
    .map(name => path.join(folder, name));
}

/** The earlier copy stays until the new one is whole. */
export async function saveData(emulators: Emulators): Promise<void> {
  const earlier = await savedCopies();
  const partial = path.join(folder, 'saving');
  await mkdir(folder, {recursive: true});
  await emulators.save(partial);
  await rename(partial, path.join(folder, `saved-${Date.now()}`));
  for (const copy of earlier) await rm(copy, {recursive: true});
}
