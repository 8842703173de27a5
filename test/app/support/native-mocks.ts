import { jest } from '@jest/globals';

// Stand-ins for the native modules that jest-expo does not cover. Most come from their libraries.

// React keeps this function, and calls it for each component; React Native's mock would record every
// call. With a stopped clock, React also captures the costly stacks of only its first elements.
performance.now = () => 0;

// Each export is a getter that calls `require`, which is slow in Jest.
const reactNative = jest.requireActual<object>('react-native');
for (const name of ['Platform', 'Pressable', 'StyleSheet', 'Text', 'View', 'useWindowDimensions']) {
  Object.defineProperty(reactNative, name, { value: reactNative[name] });
}

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));

// FlashList renders nothing until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual<object>('expo-constants'),
  default: {
    executionEnvironment: 'standalone',
    expoConfig: jest.requireActual<{ expo: object }>('@lintel/app/app.json').expo,
  },
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ timeZone: process.env.TZ, uses24hourClock: true }],
}));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual<object>('expo-crypto'),
  randomUUID: () => crypto.randomUUID(),
}));

// Android's picker dialogs. `pickTime` sets the result of the next one.
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`, () => ({
    __esModule: true,
    default: { open: jest.fn(), dismiss: jest.fn() },
  }));
}

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  __esModule: true,
  ...jest.requireActual<object>('expo-image-picker'),
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
