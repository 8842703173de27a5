import { createErrorReporter } from '@lintel/app/src/adapters/sentry';
import { registerRootComponent } from 'expo';
import { beforeEach, expect, test, vi } from 'vitest';

// Only the entry points run: the modules that they assemble need React Native.
vi.mock('expo', () => ({ registerRootComponent: vi.fn() }));
vi.mock('@lintel/app/src/create-app', () => ({ createApp: (ports: object) => ports }));
vi.mock('@lintel/app/src/adapters/browser/register-service-worker', () => ({}));
vi.mock('@lintel/app/src/adapters/browser/ports', () => ({}));
vi.mock('@lintel/app/src/adapters/phone/ports', () => ({
  createPhonePorts: (apiUrl: string) => ({ apiUrl }),
}));

const initializeSentry = vi.hoisted(() => vi.fn());
vi.mock('@sentry/react-native', () => ({ init: initializeSentry }));

beforeEach(() => {
  vi.resetModules();
});

test('the phone app starts with an https API address', async () => {
  vi.stubEnv('EXPO_PUBLIC_API_URL', 'https://lintel.example.test/');

  await import('@lintel/app/index');

  expect(registerRootComponent).toHaveBeenCalledWith({ apiUrl: 'https://lintel.example.test' });
});

test.each([
  'http://lintel.example.test',
  'http://localhost:4000',
  'lintel.example.test',
  undefined,
])('the phone app refuses the API address %s', async (apiUrl) => {
  vi.stubEnv('EXPO_PUBLIC_API_URL', apiUrl);

  await expect(import('@lintel/app/index')).rejects.toThrow(
    'EXPO_PUBLIC_API_URL must be an https:// URL',
  );
});

test('the web app refuses a page that was served over http', async () => {
  vi.stubGlobal('window', { location: new URL('http://lintel.example.test/app/') });

  await expect(import('@lintel/app/index.web')).rejects.toThrow(
    'The page origin must be an https:// URL',
  );
});

async function getSentryOptions() {
  vi.stubEnv('EXPO_PUBLIC_SENTRY_DSN', 'https://key@sentry.example.test/1');
  createErrorReporter();
  await vi.dynamicImportSettled();
  return initializeSentry.mock.lastCall![0];
}

test('a crash report holds the exception and no product data', async () => {
  const { beforeSend } = await getSentryOptions();
  const exception = { values: [{ type: 'TypeError' }] };
  const target = 'button[aria-label="Ravi Menon · See you at two"]';

  const report = beforeSend({
    exception,
    request: { url: 'https://lintel.example.test/app/join/ABCD2345' },
    user: { email: 'mira@example.test' },
    breadcrumbs: [{ message: target }],
    extra: { arguments: [{ type: 'click', target }] },
  });

  expect(report).toEqual({ exception });
});

test("a crash report keeps the frames of code, and none with a screen's URL", async () => {
  const { beforeSend } = await getSentryOptions();
  const createException = (filenames: string[]) => ({
    values: [{ stacktrace: { frames: filenames.map((filename) => ({ filename })) } }],
  });
  const codeFilenames = [
    'app:///index-662b28ee.js',
    'app:///index.android.bundle',
    'app:///main.jsbundle',
    'native',
  ];
  const screenUrls = ['app:///ABCD2345', 'app:///new?description=Cannot+open+plan.js'];

  const report = beforeSend({ exception: createException([...codeFilenames, ...screenUrls]) });

  expect(report).toEqual({ exception: createException(codeFilenames) });
});
