// Exports the release web app into dist/.
import { buildServiceWorker } from './build-service-worker';
import { compressFiles } from './compress-files';
import { runExpoExport } from './run-expo-export';

const OUTPUT_DIRECTORY = 'dist';

runExpoExport(['--platform', 'web', '--output-dir', OUTPUT_DIRECTORY]);
await buildServiceWorker(OUTPUT_DIRECTORY);
await compressFiles(OUTPUT_DIRECTORY);
