import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

const ENTRY_PATH = fileURLToPath(new URL('../service-worker/service-worker.ts', import.meta.url));
const MAX_FILE_BYTES = 20_000_000;

/** Writes service-worker.js into `outputDirectory`, with the list of the other files there. */
export async function buildServiceWorker(outputDirectory: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // This replaces the default, which skips "node_modules": Expo keeps that name in asset paths.
    globIgnores: ['service-worker.js', 'metadata.json'],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
  });
  if (warnings.length > 0) throw new Error(`Incomplete precache list: ${warnings.join(' ')}`);

  await build({
    entryPoints: [ENTRY_PATH],
    outfile: join(outputDirectory, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { 'self.__WB_MANIFEST': JSON.stringify(manifestEntries) },
  });
}
