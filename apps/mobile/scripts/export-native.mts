/** Makes both release bundles, and compiles them with Hermes's own compiler. Arguments go to `expo export`. */
import { expoExport } from './expo-export.mts';

const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
if (!hasCompiler)
  console.warn(`Hermes has no compiler for Linux on ${process.arch}. The bundles are not compiled.`);

const options = ['--platform', 'android', '--platform', 'ios', '--output-dir', 'dist/native'];
expoExport([...options, ...(hasCompiler ? [] : ['--no-bytecode']), ...process.argv.slice(2)]);
