import { noop } from 'es-toolkit';
import type { LogTarget } from '../api/logging';

const UNREAD_BYTES = 1024 * 1024;

/** Drops lines while the disk under the log is full or its reader has stopped, so that the server goes on. */
export function standardOutputLog(): LogTarget {
  const { stdout, stderr } = process;
  stdout.on('error', noop);
  stderr.on('error', noop);
  const lines: string[] = [];

  function flush(): void {
    const text = lines.splice(0).join('');
    if (stdout.writableLength < UNREAD_BYTES) stdout.write(text);
  }

  return {
    write(line) {
      if (lines.push(line) === 1) setImmediate(flush);
    },
  };
}
