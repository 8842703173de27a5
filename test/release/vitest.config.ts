import { defineConfig } from 'vitest/config';

// These tests need the output of `npm run build`.
export default defineConfig({
  test: {
    root: import.meta.dirname,
    globalSetup: '../support/global-setup.ts',
    setupFiles: './support/file-setup.ts',
    // The servers are child processes, so files can share loaded modules.
    isolate: false,
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    unstubEnvs: true,
    unstubGlobals: true,
  },
});
