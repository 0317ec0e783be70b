/**
 * Shrinks the JPEG on standard input. A large picture gets a process of its own, because the C library
 * would keep the memory that it took for as long as the server runs.
 */
import process from 'node:process';
import { buffer } from 'node:stream/consumers';
import { shrink } from './pixels.js';

const limits = JSON.parse(process.argv[2]);

try {
  process.stdout.write(await shrink(await buffer(process.stdin), limits.photoEdgePx, limits));
} catch (error) {
  process.stderr.write(error.message);
  process.exitCode = 1;
}
