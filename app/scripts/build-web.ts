// Exports the release web app into dist/.
import { buildServiceWorker } from './build-service-worker';
import { compressFiles } from './compress-files';
import { minifyScripts } from './minify-scripts';
import { runExpoExport } from './run-expo-export';

const OUTPUT_DIRECTORY = 'dist';

runExpoExport(['--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY]);
await minifyScripts(OUTPUT_DIRECTORY);
await buildServiceWorker(OUTPUT_DIRECTORY);
await compressFiles(OUTPUT_DIRECTORY);
