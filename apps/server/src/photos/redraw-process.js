/**
 * Shrinks the JPEG on standard input. A large picture gets a process of its own, because the C library
 * would keep the memory that it took for as long as the server runs.
 */
import process from 'node:process';
import { buffer } from 'node:stream/consumers';
import { shrink } from './pixels.js';

const [edge, quality] = process.argv.slice(2).map(Number);

try {
  process.stdout.write(await shrink(await buffer(process.stdin), edge, quality));
} catch (error) {
  process.stderr.write(error.message);
  process.exitCode = 1;
}
