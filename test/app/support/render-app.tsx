import { createApp } from '@lintel/app/src/create-app';
import { renderAsync, screen } from '@testing-library/react-native';
import type { FakeBackend } from '../../fakes/backend';
import { createFakeDevice, type FakeDevice } from '../../fakes/device';
import { PASSWORD } from '../../support/factories';
import { advanceTime, fillField, pressButton } from './actions';

// The query cache is stored at most once a second.
const STORAGE_THROTTLE_MS = 1000;

/** Starts the real app on `device`. */
export async function renderApp(device: FakeDevice) {
  const App = createApp(device.ports);
  await renderAsync(<App />);
  await advanceTime();
}

/** Lets the app store its state, stops it, and starts it again on the same `device`. */
export async function restartApp(device: FakeDevice) {
  await advanceTime(2 * STORAGE_THROTTLE_MS);
  await screen.unmountAsync();
  await renderApp(device);
}

export async function signIn({ email }: { email: string }) {
  await fillField('E-mail', email);
  await fillField('Password', PASSWORD);
  await pressButton('Sign in');
}

/** Starts the app on `device`, signs `user` in and opens Home in the building "Alder House". */
export async function renderAppAs(
  backend: FakeBackend,
  user: { email: string },
  device = createFakeDevice(backend),
) {
  await renderApp(device);
  await signIn(user);
  await pressButton(/Alder House/);
  return device;
}
