import { expect, jest, test } from '@jest/globals';
import { createPhonePorts } from '@lintel/app/src/adapters/phone/ports';
import {
  getDayRange,
  getWallClock,
  isValidTimeZone,
  resolveWallClock,
} from '@lintel/core/rules/building-time';
import { getDurationMinutes } from '@lintel/core/rules/time-ranges';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Hermes lacks it on iOS, and the app has no polyfill for it.
delete Intl.NumberFormat.prototype.formatToParts;

// Loading the phone's adapters installs the polyfills.
const { createDateFormat } = createPhonePorts('https://lintel.example.test');

test('the polyfill replaces Intl.DateTimeFormat', () => {
  expect(Intl.DateTimeFormat).toHaveProperty('polyfilled', true);
});

test.each([
  ['UTC', '2027-06-08T05:00:00Z', '2027-06-08T05:00'],
  ['Europe/London', '2027-01-08T05:00:00Z', '2027-01-08T05:00'],
  ['Europe/Paris', '2027-03-28T00:59:00Z', '2027-03-28T01:59'],
  ['Europe/Paris', '2027-03-28T01:00:00Z', '2027-03-28T03:00'],
  ['Europe/Paris', '2027-10-31T01:00:00Z', '2027-10-31T02:00'],
  ['Asia/Tokyo', '2027-05-31T23:00:00Z', '2027-06-01T08:00'],
  ['America/Los_Angeles', '2027-05-31T23:00:00Z', '2027-05-31T16:00'],
  ['America/St_Johns', '2027-01-08T05:00:00Z', '2027-01-08T01:30'],
  ['Asia/Kathmandu', '2027-06-08T05:00:00Z', '2027-06-08T10:45'],
  ['Asia/Calcutta', '2027-06-08T05:00:00Z', '2027-06-08T10:30'],
  ['Australia/Lord_Howe', '2027-06-08T05:00:00Z', '2027-06-08T15:30'],
])('the wall clock in %s at %s is %s', (timeZone, instant, expected) => {
  expect(getWallClock(new Date(instant), timeZone).toISOString()).toBe(`${expected}:00.000Z`);
});

test('every time zone that a browser can report is valid', () => {
  const timeZones = Intl.supportedValuesOf('timeZone');

  expect(timeZones.filter((timeZone) => !isValidTimeZone(timeZone))).toEqual([]);
});

test('an unknown time zone is invalid', () => {
  expect(isValidTimeZone('Europe/Atlantis')).toBe(false);
});

test('a skipped wall-clock time moves forward by the gap', () => {
  expect(resolveWallClock('2027-03-28', 150, 'Europe/Paris')).toEqual(
    new Date('2027-03-28T03:30:00+02:00'),
  );
});

test('the day on which clocks go back lasts 25 hours', () => {
  expect(getDurationMinutes(getDayRange('2027-10-31', 'Europe/Paris'))).toBe(25 * 60);
});

test("dates keep the device's locale, which the polyfill lacks", () => {
  const format = createDateFormat({ day: 'numeric', month: 'short', timeZone: 'UTC' });

  expect(format.format(new Date('2027-06-08T12:00:00Z'))).toBe('8 Jun');
});
