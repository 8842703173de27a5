import { format } from 'node:util';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { DEFAULT_NOW } from '../../support/time';

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };

// In fake time, so a loaded machine cannot cause a timeout.
configure({ asyncUtilTimeout: 3000 });

let consoleErrors: string[];

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(DEFAULT_NOW),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
  consoleErrors = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...parts) => consoleErrors.push(format(...parts)));
});

afterEach(async () => {
  await cleanupAsync();
  expect(consoleErrors).toEqual([]);
});
