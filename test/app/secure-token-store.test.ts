import { beforeEach, expect, jest, test } from '@jest/globals';
import { createSecureTokenStore } from '@lintel/app/src/adapters/phone/secure-token-store';
import { installPorts } from '@lintel/app/src/ports';
import { restoreSession } from '@lintel/app/src/services/client/session';
import * as SecureStore from 'expo-secure-store';
import { createFakeBackend } from '../fakes/backend';
import { createFakeDevice } from '../fakes/device';

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (key: string) => mockKeychain.get(key) ?? null),
  setItemAsync: async (key: string, value: string) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockKeychain.delete(key),
}));

beforeEach(() => createSecureTokenStore().save(TOKENS));

test('loads the tokens that an earlier run saved', async () => {
  expect(await createSecureTokenStore().load()).toEqual(TOKENS);
});

test('clears both the keychain and its cached copy', async () => {
  const tokenStore = createSecureTokenStore();
  await tokenStore.load();

  await tokenStore.clear();

  expect(await tokenStore.load()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('reads the keychain again after a failed read', async () => {
  const tokenStore = createSecureTokenStore();
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('The keychain is locked'));
  await expect(tokenStore.load()).rejects.toThrow('The keychain is locked');

  expect(await tokenStore.load()).toEqual(TOKENS);
});

test('the first launch deletes the tokens that an earlier installation left', async () => {
  const tokenStore = createSecureTokenStore();
  installPorts(createFakeDevice(createFakeBackend(), { tokenStore }).ports);

  await restoreSession();

  expect(mockKeychain.size).toBe(0);
});
