import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,contract,server}/**/*.test.ts'],
    globalSetup: './support/global-setup.ts',
    // Each file has its own database and server, so files can share loaded modules.
    isolate: false,
    // A server holds up to 13 connections, and a stock PostgreSQL allows 100.
    maxWorkers: Math.min(availableParallelism(), 3),
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
