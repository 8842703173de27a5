import * as SecureStore from 'expo-secure-store';
import type { Tokens, TokenStore } from '../../ports';

const TOKENS_KEY = 'lintel.tokens';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function readTokens(): Promise<Tokens | null> {
  const json = await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS);
  return json ? (JSON.parse(json) as Tokens) : null;
}

export function createSecureTokenStore(): TokenStore {
  // Every request needs the tokens, and reading the keystore is slow.
  let cachedTokens: Promise<Tokens | null> | undefined;
  return {
    usesRefreshCookie: false,
    load: () => {
      cachedTokens ??= readTokens().catch((error: unknown) => {
        // The failure can be temporary, as while the keychain is locked.
        cachedTokens = undefined;
        throw error;
      });
      return cachedTokens;
    },
    save: (tokens) => {
      cachedTokens = Promise.resolve(tokens);
      return SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS);
    },
    clear: () => {
      cachedTokens = Promise.resolve(null);
      return SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS);
    },
  };
}
