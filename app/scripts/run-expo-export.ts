import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

/** Runs `expo export` without contacting Expo's servers. */
export function runExpoExport(args: string[]): void {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expoCli, 'export', ...args], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
