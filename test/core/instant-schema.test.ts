import { instantSchema } from '@lintel/core/contract/schemas';
import { expect, test } from 'vitest';

test.each([
  '2027-06-08T08:00:00.000Z',
  '2027-06-08T10:00+02:00',
  '2027-06-08T10:00:00+0200',
  '2027-06-08T10:00:00+02',
  '2027-06-08T10:00:00 02:00',
  '2027-06-08T05:30:00.000000-02:30',
])('reads %s as 08:00 UTC', (text) => {
  expect(instantSchema.parse(text)).toEqual(new Date('2027-06-08T08:00:00Z'));
});

test('keeps every millisecond', () => {
  const instants = Array.from({ length: 2000 }, (_, index) => new Date(1_812_441_600_000 + index));

  expect(instants.map((instant) => instantSchema.parse(instant.toISOString()))).toEqual(instants);
});

test.each([
  '2027-06-08T10:00:00',
  '2027-06-08',
  '2027-02-30T10:00:00Z',
  '2027-06-08T25:00:00Z',
  '2027-06-08T10:00:00+25:00',
])('rejects %s', (text) => {
  expect(instantSchema.safeParse(text).success).toBe(false);
});
