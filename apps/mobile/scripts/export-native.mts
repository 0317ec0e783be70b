/** Makes both release bundles, and compiles them with Hermes's own compiler. */
import { expoExport } from './expo-export.mts';

const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
if (!hasCompiler)
  console.warn(`Hermes has no compiler for Linux on ${process.arch}. The bundles are not compiled.`);

const platforms = ['--platform', 'android', '--platform', 'ios'];
expoExport([...platforms, '--output-dir', 'dist/native', ...(hasCompiler ? [] : ['--no-bytecode'])]);
