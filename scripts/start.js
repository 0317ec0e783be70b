import { build } from './workspace.js';

build();

// In this process, so that a signal sent to npm reaches the server.
process.argv.splice(2, 0, 'demo');
await import('../apps/server/dist/cli/main.js');
