import { build } from './workspace.js';

const parent = process.ppid;

build();

process.argv.splice(2, 0, 'demo');
await import('../apps/server/dist/cli/main.js');

// A signal sent to npm alone ends the shell between us, and would leave the demo holding its port.
setInterval(() => process.ppid !== parent && process.kill(process.pid, 'SIGTERM'), 500).unref();
