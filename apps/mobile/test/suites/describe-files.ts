import { readdirSync } from 'node:fs';
import { join } from 'node:path';

export function describeFilesIn(folder: string, isWanted = (_name: string) => true) {
  const path = join(__dirname, '..', folder);
  const names = readdirSync(path, { recursive: true }).filter((name) => /\.test\.tsx?$/.test(name));
  for (const name of names.sort().filter(isWanted))
    describe(`${folder}/${name}`, () => void require(join(path, name)));
}
