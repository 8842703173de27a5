import { findTimeViolation } from '@lintel/core/rules/booking-rules';
import {
  fitSlotToOpeningHours,
  getDefaultOpenDate,
  listOpenTimes,
} from '@lintel/core/rules/open-slots';
import { isWithinOpeningHours } from '@lintel/core/rules/opening-hours';
import { DEFAULT_HOURS, getDefaultSlot } from '@lintel/core/rules/slots';
import { parseIsoRange } from '@lintel/core/rules/time-ranges';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { OFFICE_HOURS } from '../support/closures';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE, getParisInstant, getParisRange } from '../support/time';
import { assertInAllZones } from './zoned-property';

const NOW = new Date(DEFAULT_NOW);
const OFFICE = { timezone: DEFAULT_TIME_ZONE, openingHours: OFFICE_HOURS };

function getTime(time: string, date?: string) {
  return new Date(getParisInstant(time, date));
}

function getRange(startTime: string, endTime: string) {
  return parseIsoRange(getParisRange(startTime, endTime));
}

test('a range crosses midnight only if both days are open at it', () => {
  const night = { start: getTime('23:00'), end: getTime('01:00', '2027-06-09') };
  const createBuilding = (wednesdayStartMinute) => ({
    timezone: DEFAULT_TIME_ZONE,
    openingHours: [
      { weekday: 2, startMinute: 480, endMinute: 1440 },
      { weekday: 3, startMinute: wednesdayStartMinute, endMinute: 1080 },
    ],
  });

  expect(isWithinOpeningHours(createBuilding(0), night)).toBe(true);
  expect(isWithinOpeningHours(createBuilding(15), night)).toBe(false);
});

test('the hours follow the wall clock on the day of a clock change', () => {
  const building = { ...OFFICE, openingHours: [{ weekday: 7, startMinute: 480, endMinute: 1080 }] };
  const isOpen = (start, end) => isWithinOpeningHours(building, parseIsoRange({ start, end }));

  expect(isOpen('2027-03-28T08:00+02:00', '2027-03-28T18:00+02:00')).toBe(true);
  expect(isOpen('2027-03-28T18:00+02:00', '2027-03-28T18:15+02:00')).toBe(false);
});

test.each([
  ['shortens one that overlaps them', ['07:00', '17:00'], ['08:00', '17:00']],
  ['moves an earlier one to the opening', ['07:00', '07:30'], ['08:00', '08:30']],
  ['moves a later one to the closing', ['20:00', '21:00'], ['17:00', '18:00']],
] as const)('fitting a slot to the hours %s', (_name, slot, expectedSlot) => {
  expect(fitSlotToOpeningHours(getRange(slot[0], slot[1]), OFFICE, NOW)).toEqual(
    getRange(expectedSlot[0], expectedSlot[1]),
  );
});

test('the pickers offer times from opening to closing', () => {
  const { startTimes, endTimes } = listOpenTimes(getRange('10:00', '11:00'), OFFICE, NOW);

  expect([startTimes[0], startTimes.at(-1)]).toEqual([getTime('08:00'), getTime('17:45')]);
  expect(endTimes.at(-1)).toEqual(getTime('18:00'));
});

test('Book opens on a bookable slot under any opening hours, at any time and in any zone', () => {
  const dailyHours = fc.record({
    weekday: fc.integer({ min: 1, max: 7 }),
    startMinute: fc.constantFrom(0, 375, 600),
    endMinute: fc.constantFrom(615, 1020, 1440),
  });
  const arbitraries = {
    openingHours: fc.uniqueArray(dailyHours, { selector: (day) => day.weekday, minLength: 1 }),
    usualHours: fc.constantFrom(...Object.values(DEFAULT_HOURS)),
  };

  assertInAllZones(arbitraries, ({ timeZone, now, openingHours, usualHours }) => {
    const building = { timezone: timeZone, openingHours };
    const usualSlot = getDefaultSlot(getDefaultOpenDate(building, now), usualHours, now, timeZone);
    const slot = fitSlotToOpeningHours(usualSlot, building, now);

    expect(findTimeViolation(slot, now, timeZone)).toBeNull();
    expect(isWithinOpeningHours(building, slot)).toBe(true);
  });
});
