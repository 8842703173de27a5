import { randomUUID } from 'node:crypto';

const UNKNOWN_ID = randomUUID();

function encodeCursor(key: unknown) {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

const WRONG_TYPES = [
  undefined,
  null,
  true,
  false,
  {},
  [],
  [null],
  [[]],
  { toString: 1, valueOf: 1 },
];

const NUMBERS = [0, -1, 1.5, 2 ** 15, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];

const TEXTS = [
  '',
  ' \n\t',
  'a\0b',
  'a\ud800b',
  '\udc00',
  '\u0301\u200b\u202e',
  '％＿＼',
  `'";--%_\\`,
  '([{*+?&|!:',
  'a\r\nBcc: b@example.test',
  '{{name}} $t(key) $1',
  '__proto__',
  'constructor',
  '../..',
  'x'.repeat(10_000),
];

const DATES = ['0000-01-01', '0001-01-01', '1969-12-31', '2027-02-30', '2999-12-31', '9999-12-31'];

const INSTANTS = [
  ...DATES.map((date) => `${date}T23:45:00Z`),
  '1970-01-01T00:00:00Z',
  '2027-06-08T10:00:00',
  '2027-06-08T23:59:60Z',
  '2027-06-08T10:00:00.123456789+23:59',
  '+275760-09-13T00:00:00Z',
];

const TIMES_AND_ZONES = ['00:00', '24:00', '25:61', '+02:00', 'Etc/GMT-14', 'Mars/Olympus'];

const IDS = [UNKNOWN_ID, UNKNOWN_ID.toUpperCase(), '00000000-0000-0000-0000-000000000000'];

const SORT_VALUES = [null, 'a\0b', 'a\ud800b', 'text', ...NUMBERS, ...INSTANTS];

export const ODD_VALUES: unknown[] = [
  ...WRONG_TYPES,
  ...NUMBERS,
  ...TEXTS,
  ...DATES,
  ...INSTANTS,
  ...TIMES_AND_ZONES,
  ...IDS,
  `/media/${UNKNOWN_ID}`,
];

/** Correctly encoded, so that they reach the code that reads their content. */
export const ODD_CURSORS = [
  ...NUMBERS.map((value) => [value]),
  ...SORT_VALUES.map((value) => [value, UNKNOWN_ID]),
].map(encodeCursor);
