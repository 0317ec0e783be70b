import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs `expo export` with no contact with Expo's servers. */
export function expoExport(options: string[], settings: Record<string, string> = {}): void {
  execFileSync(process.execPath, [EXPO, 'export', ...options], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
    stdio: 'inherit',
  });
}
