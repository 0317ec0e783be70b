#!/usr/bin/env node
import { runCommand } from './commands';
import { reasonOf } from './reason';

// Records, photos and mail are readable by their owner alone, whichever library writes them.
process.umask(0o077);

try {
  await runCommand(process.argv.slice(2), process.env);
} catch (error) {
  console.error(reasonOf(error));
  process.exitCode = 1;
}
