import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage, Ports, Tokens, TokenStore, Unsubscribe } from '../../ports';
import { createCommonPorts } from '../common-ports';
import { describeBrowser } from './device';
import { browserFileStore } from './file-store';
import { createFocusManager } from './focus-manager';
import { createBackInterceptor } from './intercept-back';

/** After a reload, the refresh cookie yields a new access token. */
function createMemoryTokenStore(): TokenStore {
  let savedTokens: Tokens | null = null;
  return {
    usesRefreshCookie: true,
    load: async () => savedTokens,
    save: async (tokens) => {
      savedTokens = tokens;
    },
    clear: async () => {
      savedTokens = null;
    },
  };
}

const storage: KeyValueStorage = {
  ...AsyncStorage,
  onExternalChange: (listener) => {
    const reportKey = (event: StorageEvent): void => listener(event.key);
    window.addEventListener('storage', reportKey);
    return () => window.removeEventListener('storage', reportKey);
  },
};

const tabStorage: Ports['tabStorage'] = {
  getItem: async (key) => window.sessionStorage.getItem(key),
  setItem: async (key, value) => window.sessionStorage.setItem(key, value),
  removeItem: async (key) => window.sessionStorage.removeItem(key),
};

function confirmUnload(): Unsubscribe {
  const requestConfirmation = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', requestConfirmation);
  return () => window.removeEventListener('beforeunload', requestConfirmation);
}

export function createBrowserPorts(apiUrl: string): Ports {
  return {
    ...createCommonPorts(apiUrl),
    webOrigin: window.location.origin,
    tokenStore: createMemoryTokenStore(),
    storage,
    tabStorage,
    fileStore: browserFileStore,
    device: describeBrowser(),
    interceptBack: 'navigation' in window ? createBackInterceptor() : undefined,
    confirmUnload,
    focusManager: 'checkVisibility' in Element.prototype ? createFocusManager() : undefined,
    createDateFormat: (options) => new Intl.DateTimeFormat(undefined, options),
  };
}
