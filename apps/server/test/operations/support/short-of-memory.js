/** Loaded into a server. While the file STARVE exists, its redrawing process has 60 MB to spare. */
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

if (/redraw/.test(process.argv[1]) && existsSync(process.env.STARVE)) {
  // The library's threads start with its first picture, and their stacks count too.
  const { default: sharp } = await import('sharp');
  await sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
  const [, kilobytes] = /VmData:\s+(\d+)/.exec(readFileSync('/proc/self/status', 'utf8'));
  execFileSync('prlimit', [`--pid=${process.pid}`, `--data=${kilobytes * 1024 + 60e6}:`]);
}
