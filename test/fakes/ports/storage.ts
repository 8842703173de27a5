import type { Ports, Tokens } from '@lintel/app/src/ports';

export function createFakeStoragePorts(): Pick<Ports, 'storage' | 'tokenStore'> {
  const items = new Map<string, string>();
  let savedTokens: Tokens | null = null;
  return {
    storage: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => void items.set(key, value),
      removeItem: async (key) => void items.delete(key),
      getAllKeys: async () => [...items.keys()],
    },
    tokenStore: {
      usesRefreshCookie: false,
      load: async () => savedTokens,
      save: async (tokens) => {
        savedTokens = tokens;
      },
      clear: async () => {
        savedTokens = null;
      },
    },
  };
}
