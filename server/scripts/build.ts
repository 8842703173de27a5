// Bundles the server and `core` into dist/. Packages stay external, since some are native.
import { build } from 'esbuild';
import corePackage from '../../core/package.json' with { type: 'json' };
import serverPackage from '../package.json' with { type: 'json' };

const packageNames = Object.keys({ ...corePackage.dependencies, ...serverPackage.dependencies });

await build({
  entryPoints: ['src/main.ts', 'src/deletions-command.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: packageNames.filter((name) => name !== corePackage.name),
});
