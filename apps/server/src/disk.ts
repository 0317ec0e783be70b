import { open, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

/** Null when the file or folder is not there. Any other failure is passed on. */
export const ifPresent = <Result>(reading: Promise<Result>): Promise<Result | null> =>
  reading.catch((error: unknown) => {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  });

export const entriesOf = async (folder: string): Promise<string[]> =>
  (await ifPresent(readdir(folder))) ?? [];

export async function removeFilesOlderThan(folder: string, ageMs: number): Promise<void> {
  for (const name of await entriesOf(folder)) {
    const file = await ifPresent(stat(join(folder, name)));
    if (file?.isFile() && Date.now() - file.mtimeMs > ageMs) await rm(join(folder, name), { force: true });
  }
}

export async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder to sync it, and journals its entries itself.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  try {
    await folder.sync();
  } finally {
    await folder.close();
  }
}
