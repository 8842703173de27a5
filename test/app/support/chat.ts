import { jest } from '@jest/globals';
import type { Message } from '@lintel/core/contract/chat';
import { screen, within } from '@testing-library/react-native';
import { createFakeBackend } from '../../fakes/backend';
import { getChannelScope } from '../../support/chat';
import { createBuilding } from '../../support/factories';
import { fillField, openTab, pressButton } from './actions';
import { renderAppAs } from './render-app';

export async function openChannel() {
  await openTab('Chat');
  await pressButton(/^Alder House ·/);
}

export async function sendText(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
}

export function listShownTexts(pattern: string | RegExp) {
  return screen.queryAllByTestId('message').flatMap((row) => within(row).queryAllByText(pattern));
}

/** Mira's phone, on Home. Tomas, the manager, acts through the API. */
export async function renderHome() {
  const backend = createFakeBackend();
  const { buildingId, manager: tomas, addEmployee } = await createBuilding(backend);
  const mira = await addEmployee();
  const channel = await getChannelScope(tomas, buildingId);
  const listener = { onConnect: jest.fn(), onDisconnect: jest.fn(), onEvent: jest.fn() };
  const socket = backend.socketTransport.open(async () => tomas.tokens.accessToken, listener);
  const device = await renderAppAs(backend, mira);
  const sendAsTomas = (text: string, scope = channel) =>
    socket.emit('message:send', { ...scope, id: crypto.randomUUID(), text }) as Promise<Message>;
  return { buildingId, tomas, mira, channel, device, sendAsTomas };
}

export async function renderChannel() {
  const chat = await renderHome();
  await openChannel();
  return chat;
}
