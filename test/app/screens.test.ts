import { readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, expect, jest } from '@jest/globals';

const SUITE_DIRECTORY = join(dirname(expect.getState().testPath!), 'screens');

// Jest loads the app again for every test file, so all suites run in this one.
for (const fileName of readdirSync(SUITE_DIRECTORY)) {
  describe(fileName, () => {
    jest.requireActual(join(SUITE_DIRECTORY, fileName));
  });
}
