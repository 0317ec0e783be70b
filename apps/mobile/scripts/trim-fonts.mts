import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { range } from 'es-toolkit';
import subsetFont from 'subset-font';
import { filesUnder } from './files-under.mts';

const require = createRequire(import.meta.url);
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const WEIGHTS = ['400Regular', '700Bold', '800ExtraBold'];

/** Europe's Latin alphabets, and punctuation. A browser draws any other letter in the system's font. */
const LETTERS = [...range(0x20, 0x180), ...range(0x218, 0x21c), ...range(0x2010, 0x2027), 0x20ac, 0x2212];

/** Every icon whose name is quoted anywhere in the source, filled and outlined. */
function iconsInUse(): number[] {
  const codes: Record<string, number> = require(`${ICONS}/glyphmaps/Ionicons.json`);
  const source = filesUnder('src')
    .map((file) => readFileSync(file, 'utf8'))
    .join();
  const quoted = new Set(source.match(/(?<=['"`])[a-z\d-]+(?=['"`])/g));
  return Object.keys(codes)
    .filter((name) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')))
    .map((name) => codes[name]);
}

/** Writes copies of the app's fonts that hold only what it draws. metro.config.js puts them in the browser build. */
export async function trimFonts(folder: string): Promise<void> {
  const fonts: [string, number[]][] = [
    [`${ICONS}/Fonts/Ionicons.ttf`, iconsInUse()],
    ...WEIGHTS.map((weight) => [`@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`, LETTERS]),
  ];
  mkdirSync(folder, { recursive: true });
  for (const [path, codes] of fonts) {
    const trimmed = await subsetFont(readFileSync(require.resolve(path)), String.fromCodePoint(...codes));
    writeFileSync(join(folder, basename(path)), trimmed);
  }
}
