/** npm runs this before `npm pack`, and when it installs the project from git. */
import { basename } from 'node:path';
import { build } from './workspace.js';

// pnpm runs it too, after each install, where a build would start another install.
if (!basename(process.env.npm_execpath ?? '').startsWith('pnpm')) build();
