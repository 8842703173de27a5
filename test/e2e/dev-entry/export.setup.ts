import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { resolveProjectPath } from '@lintel/dev/server/environment';
import { test as setup } from '@playwright/test';

const COLD_EXPORT_TIMEOUT_MS = 400_000;

setup('export the web build of the dev entry', async () => {
  setup.setTimeout(COLD_EXPORT_TIMEOUT_MS);
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  await promisify(execFile)(process.execPath, [expoCli, 'export', '--platform', 'web'], {
    cwd: resolveProjectPath('dev'),
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});
