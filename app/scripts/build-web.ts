// Exports the release web app into dist/.
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { buildServiceWorker } from './build-service-worker';
import { compressFiles } from './compress-files';

const OUTPUT_DIRECTORY = 'dist';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

execFileSync(
  process.execPath,
  [expoCli, 'export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
await buildServiceWorker(OUTPUT_DIRECTORY);
await compressFiles(OUTPUT_DIRECTORY);
