import type { Device } from '@lintel/core/contract/account-security';
import type { AxiosAdapter } from 'axios';
import type { FileStore } from './file-store';
import type { PushGateway } from './push-gateway';

// What the app needs from its platform. An entry point passes implementations to `createApp`.

export type Unsubscribe = () => void;

export interface Tokens {
  accessToken: string;
  /** Absent in a browser, where it is an HttpOnly cookie. */
  refreshToken?: string;
}

export interface TokenStore {
  usesRefreshCookie: boolean;
  load(): Promise<Tokens | null>;
  save(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

/** Persistent and unencrypted: never for tokens. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  /** Reports the keys that other browser tabs change. */
  onExternalChange?(listener: (key: string | null) => void): Unsubscribe;
}

export interface SocketListener {
  onConnect(): void;
  /** `reason` is "rejected" when the server refused or ended the connection; then no retry follows. */
  onDisconnect(reason: 'rejected' | 'lost'): void;
  onEvent(name: string, payload: unknown): void;
}

export interface SocketConnection {
  /** Connects now, unless already connected. */
  connect(): void;
  /** Resolves with the acknowledgement; rejects on a timeout or a lost connection. */
  emit(name: string, payload: unknown): Promise<unknown>;
  close(): void;
}

export interface SocketTransport {
  open(
    getAccessToken: () => Promise<string | undefined>,
    listener: SocketListener,
  ): SocketConnection;
}

/** Keeps the keyboard's and the screen reader's focus on what the app shows. */
export interface FocusManager {
  /** For a screen that has appeared: focuses its title or, after Back, the control last used. */
  focusScreen(): void;
  /** For a dialog whose backdrop has the focus: passes it to the first field, or wraps Tab around. */
  focusDialog(): void;
}

export interface CalendarEvent {
  title: string;
  location: string;
  startDate: Date;
  endDate: Date;
}

export interface DeviceCalendar {
  /** Resolves with whether the app may add events. */
  requestPermission(): Promise<boolean>;
  /** Shows the system's form for a new event, filled in with `event`. */
  openEventForm(event: CalendarEvent): Promise<void>;
}

export interface Ports {
  apiUrl: string;
  /** The origin of the web app, for links that are shared with other people. */
  webOrigin: string;
  /** Defaults to axios's XHR adapter. */
  httpAdapter?: AxiosAdapter;
  socketTransport: SocketTransport;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  /** Survives a reload and ends with the browser tab. Absent on phones, which never reload. */
  tabStorage?: Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;
  fileStore: FileStore;
  /** Absent where a calendar app imports an .ics file. */
  calendar?: DeviceCalendar;
  /** Shown in the user's list of signed-in devices. */
  device: Device;
  /** Absent in the release, which has no push vendor. */
  pushGateway?: PushGateway;
  /** Reports the current state, then every change. */
  watchNetwork(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Has the browser's Back call `listener` instead. Android's modals get Back by themselves. */
  interceptBack?(listener: () => void): Unsubscribe;
  /** Has the browser ask before it reloads or closes the page. */
  confirmUnload?(): Unsubscribe;
  /** Absent on phones, whose system moves the focus. */
  focusManager?: FocusManager;
  /** Formats in the device's locale. */
  createDateFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat;
  reportError(error: unknown): void;
}

let installedPorts: Ports | undefined;

export function installPorts(ports: Ports): void {
  installedPorts = ports;
}

export function getPorts(): Ports {
  if (!installedPorts) throw new Error('getPorts was called before createApp');
  return installedPorts;
}
