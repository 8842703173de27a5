import { findTimeViolation } from '@lintel/core/rules/booking-rules';
import {
  DEFAULT_HOURS,
  findNearestTime,
  getDefaultDate,
  getDefaultSlot,
  listBookableDates,
  listEndTimes,
  listStartTimes,
  moveSlotToDate,
} from '@lintel/core/rules/slots';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_TIME_ZONE, getParisInstant, getParisRange } from '../support/time';
import { addCalendarDays, listQuarterHours, readClock, STEP_MS } from './time-oracle';
import { assertInAllZones } from './zoned-property';

const dayOffsets = fc.constantFrom(0, 1, 30);
const gridMinutes = fc.nat(95).map((stepIndex) => stepIndex * 15);

function getDateAfter(now: Date, dayOffset: number, timeZone: string) {
  return addCalendarDays(readClock(now, timeZone).date, dayOffset);
}

test("the dates on offer are the building's today and the next 30", () => {
  assertInAllZones({}, ({ timeZone, now }) => {
    const expected = Array.from({ length: 31 }, (_, index) => getDateAfter(now, index, timeZone));

    expect(listBookableDates(now, timeZone)).toEqual(expected);
  });
});

test('on 10 March at 23:30 in Paris the last date on offer is 9 April', () => {
  const now = new Date('2027-03-10T23:30+01:00');

  expect(listBookableDates(now, 'Europe/Paris').at(-1)).toBe('2027-04-09');
});

test("the starts on offer are the date's quarter-hours that have not ended", () => {
  assertInAllZones({ dayOffset: dayOffsets }, ({ timeZone, now, dayOffset }) => {
    const date = getDateAfter(now, dayOffset, timeZone);
    const expected = listQuarterHours(date, timeZone).filter(
      (start) => start.getTime() + STEP_MS > now.getTime(),
    );

    expect(listStartTimes(date, now, timeZone)).toEqual(expected);
  });
});

test('the 40 ends on offer all make a valid booking', () => {
  assertInAllZones({}, ({ timeZone, now }) => {
    const [start] = listStartTimes(getDateAfter(now, 0, timeZone), now, timeZone);

    const violations = listEndTimes(start).map((end) =>
      findTimeViolation({ start, end }, now, timeZone),
    );

    expect(violations).toEqual(Array(40).fill(null));
  });
});

test('the default slot is valid and on the chosen date, at any hour and for any usual hours', () => {
  const usualHours = fc.oneof(
    fc.constantFrom(...Object.values(DEFAULT_HOURS)),
    fc.record({ startMinute: gridMinutes, endMinute: gridMinutes }),
  );
  assertInAllZones(
    { usualHours, dayOffset: dayOffsets },
    ({ timeZone, now, usualHours, dayOffset }) => {
      const date = getDateAfter(now, dayOffset, timeZone);

      const slot = getDefaultSlot(date, usualHours, now, timeZone);

      expect(findTimeViolation(slot, now, timeZone)).toBeNull();
      expect(readClock(slot.start, timeZone).date).toBe(date);
    },
  );
});

test('a slot that moves to another date stays valid and keeps its length', () => {
  const arbitraries = {
    startIndex: fc.nat(95),
    stepCount: fc.integer({ min: 1, max: 40 }),
    dayOffset: dayOffsets,
  };
  assertInAllZones(arbitraries, ({ timeZone, now, startIndex, stepCount, dayOffset }) => {
    const starts = listQuarterHours(getDateAfter(now, 7, timeZone), timeZone);
    const start = starts[startIndex % starts.length];
    const slot = { start, end: new Date(start.getTime() + stepCount * STEP_MS) };
    const date = getDateAfter(now, dayOffset, timeZone);

    const movedSlot = moveSlotToDate(slot, date, now, timeZone);

    expect(findTimeViolation(movedSlot, now, timeZone)).toBeNull();
    expect(readClock(movedSlot.start, timeZone).date).toBe(date);
    expect(movedSlot.end.getTime() - movedSlot.start.getTime()).toBe(stepCount * STEP_MS);
  });
});

test('a slot stays on a date whose last hour is skipped', () => {
  const slot = {
    start: new Date('2027-03-26T23:30-02:00'),
    end: new Date('2027-03-27T00:30-02:00'),
  };

  const { start } = moveSlotToDate(slot, '2027-03-27', slot.start, 'America/Nuuk');

  expect(start).toEqual(new Date('2027-03-27T22:45-02:00'));
});

test.each([
  ['room', '10:07', getParisRange('10:15', '11:15')],
  ['parking', '10:07', getParisRange('10:15', '18:00')],
  ['room', '19:00', getParisRange('09:00', '10:00', '2027-06-09')],
] as const)('the default %s slot at %s', (type, time, expected) => {
  const now = new Date(getParisInstant(time));
  const date = getDefaultDate(now, DEFAULT_TIME_ZONE);

  const { start, end } = getDefaultSlot(date, DEFAULT_HOURS[type], now, DEFAULT_TIME_ZONE);

  expect({ start: start.toISOString(), end: end.toISOString() }).toEqual(expected);
});

test('in Tokyo on 31 May at 23:00Z, picking 10:00 gives 1 June at 01:00Z', () => {
  const now = new Date('2027-05-31T23:00Z');
  const starts = listStartTimes(getDefaultDate(now, 'Asia/Tokyo'), now, 'Asia/Tokyo');

  expect(findNearestTime(starts, 600, 'Asia/Tokyo')).toEqual(new Date('2027-06-01T01:00Z'));
});
