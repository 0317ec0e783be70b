import { readdirSync } from 'node:fs';
import { join } from 'node:path';

export function describeFilesIn(folder: string, except: string[] = []) {
  const path = join(__dirname, '..', folder);
  for (const name of readdirSync(path, { recursive: true }).sort()) {
    if (/\.test\.tsx?$/.test(name) && !except.includes(name))
      describe(`${folder}/${name}`, () => void require(join(path, name)));
  }
}
