import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { watchNetwork } from '@lintel/app/src/adapters/network';
import { androidStorage } from '@lintel/app/src/adapters/phone/android-storage';
import { phoneFileStore } from '@lintel/app/src/adapters/phone/file-store';
import { iosCalendar } from '@lintel/app/src/adapters/phone/ios-calendar';
import { createSecureTokenStore } from '@lintel/app/src/adapters/phone/secure-token-store';
import { initializeI18n } from '@lintel/app/src/i18n/initialize';
import { installPorts } from '@lintel/app/src/ports';
import { addBookingToCalendar } from '@lintel/app/src/services/calendars';
import { restoreSession } from '@lintel/app/src/services/client/session';
import { useToastStore } from '@lintel/app/src/stores/toast';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { requestCalendarPermissions } from 'expo-calendar';
import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { createFakeBackend } from '../fakes/backend';
import { createFakeDevice } from '../fakes/device';
import { listDeviceFiles } from './support/photos';

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

const mockKeychain = new Map<string, string>();
const mockAddEventWithForm = jest.fn();

jest.mock('expo-calendar', () => ({
  requestCalendarPermissions: jest.fn(),
  getDefaultCalendarSync: () => ({ addEventWithForm: mockAddEventWithForm }),
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (key: string) => mockKeychain.get(key) ?? null),
  setItemAsync: async (key: string, value: string) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockKeychain.delete(key),
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: jest.fn(() => ({ remove: () => {} })),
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

test('a false "offline" event is corrected within five seconds', async () => {
  const listener = jest.fn();
  const stopWatching = watchNetwork(listener);
  await jest.advanceTimersByTimeAsync(0);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;

  emitState({ isConnected: false });
  await jest.advanceTimersByTimeAsync(5000);

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
  stopWatching();
});

describe("a value above Android's row limit", () => {
  const key = 'lintel:user:1:queries';
  const longValue = 'x'.repeat(2_100_000);

  beforeEach(() => androidStorage.setItem(key, longValue));

  test('is read back whole, from outside its row', async () => {
    expect(await androidStorage.getItem(key)).toHaveLength(longValue.length);
    expect((await AsyncStorage.getItem(key))!.length).toBeLessThan(100);
  });

  test('leaves no file when it is removed', async () => {
    await androidStorage.removeItem(key);

    expect(listDeviceFiles()).toEqual([]);
  });

  test('leaves no file when a short value replaces it', async () => {
    await androidStorage.setItem(key, '{}');

    expect(await androidStorage.getItem(key)).toBe('{}');
    expect(listDeviceFiles()).toEqual([]);
  });
});

test('clearing the file store deletes a photo that the picker left behind', async () => {
  new File(Paths.cache, 'ImagePicker', 'original.jpg').create({ intermediates: true });

  await phoneFileStore.clear();

  expect(listDeviceFiles()).toEqual([]);
});

describe('the iOS calendar', () => {
  const booking = {
    title: 'Design review',
    start: '2027-06-08T08:00:00.000Z',
    end: '2027-06-08T09:00:00.000Z',
    resource: { type: 'room', name: 'Birch', floor: '2' },
  };

  beforeEach(() => {
    initializeI18n();
    mockAddEventWithForm.mockClear();
    installPorts(createFakeDevice(createFakeBackend(), { calendar: iosCalendar }).ports);
  });

  test('opens its form with the booking', async () => {
    jest.mocked(requestCalendarPermissions).mockResolvedValue({ granted: true });

    await addBookingToCalendar(booking);

    expect(mockAddEventWithForm).toHaveBeenCalledWith({
      title: 'Design review',
      location: 'Birch · Floor 2',
      startDate: new Date(booking.start),
      endDate: new Date(booking.end),
    });
  });

  test('explains a denied permission', async () => {
    jest.mocked(requestCalendarPermissions).mockResolvedValue({ granted: false });

    await addBookingToCalendar(booking);

    expect(useToastStore.getState().toast?.text).toBe('Lintel has no access to your calendar');
  });
});

test('a calendar file goes to a view intent on Android only', async () => {
  await phoneFileStore.share({ path: 'cache/account/1/booking.ics', mimeType: 'text/calendar' });

  expect(startActivityAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
