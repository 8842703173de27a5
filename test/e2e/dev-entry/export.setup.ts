import { runExpoExport } from '@lintel/app/scripts/run-expo-export';
import { resolveProjectPath } from '@lintel/dev/server/environment';
import { test as setup } from '@playwright/test';

const COLD_EXPORT_TIMEOUT_MS = 400_000;

setup('export the web build of the dev entry', () => {
  setup.setTimeout(COLD_EXPORT_TIMEOUT_MS);
  // No other test runs in this project's worker process.
  process.chdir(resolveProjectPath('dev'));
  runExpoExport(['--platform', 'web', '--no-minify']);
});
