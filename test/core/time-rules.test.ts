import { findTimeViolation, getAvailabilityWindow } from '@lintel/core/rules/booking-rules';
import {
  getDayRange,
  getLocalDate,
  getMinuteOfDay,
  resolveWallClock,
} from '@lintel/core/rules/building-time';
import { findParkingConflict } from '@lintel/core/rules/parking';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCalendarDays, listQuarterHours, readClock, STEP_MS } from './time-oracle';
import { assertInAllZones } from './zoned-property';

const validStepCounts = fc.integer({ min: 1, max: 40 });

/** Starts `offsetSteps` quarter-hours after the one that is running at `instant`. */
function createRange(instant: Date, offsetSteps: number, stepCount: number) {
  const startMs = instant.getTime() - (instant.getTime() % STEP_MS) + offsetSteps * STEP_MS;
  return { start: new Date(startMs), end: new Date(startMs + stepCount * STEP_MS) };
}

test("the local date and time equal the zone's clock", () => {
  assertInAllZones({}, ({ timeZone, now }) => {
    expect({
      date: getLocalDate(now, timeZone),
      minuteOfDay: getMinuteOfDay(now, timeZone),
    }).toEqual(readClock(now, timeZone));
  });
});

test("a day's range spans exactly the instants with its date", () => {
  assertInAllZones({}, ({ timeZone, now }) => {
    const { date } = readClock(now, timeZone);
    const quarterHours = listQuarterHours(date, timeZone);

    expect(getDayRange(date, timeZone)).toEqual(
      createRange(quarterHours[0], 0, quarterHours.length),
    );
  });
});

test('every clock time of a day resolves to its first occurrence', () => {
  assertInAllZones({}, ({ timeZone, now }) => {
    const { date } = readClock(now, timeZone);
    const firstByMinute = new Map(
      listQuarterHours(date, timeZone)
        .reverse()
        .map((instant) => [readClock(instant, timeZone).minuteOfDay, instant]),
    );

    const resolved = [...firstByMinute.keys()].map((minute) =>
      resolveWallClock(date, minute, timeZone),
    );

    expect(resolved).toEqual([...firstByMinute.values()]);
  });
});

test.each([
  ['Europe/Paris', '2027-03-28', 150, '2027-03-28T03:30+02:00'],
  ['Australia/Lord_Howe', '2027-10-03', 135, '2027-10-03T02:45+11:00'],
  ['America/Havana', '2027-03-14', 0, '2027-03-14T01:00-04:00'],
])('a skipped time in %s moves forward by the gap', (timeZone, date, minuteOfDay, expected) => {
  expect(resolveWallClock(date, minuteOfDay, timeZone)).toEqual(new Date(expected));
});

test('the length limits apply to elapsed time', () => {
  const stepCount = fc.constantFrom(-1, 0, 1, 37, 40, 41, 44);
  assertInAllZones({ stepCount }, ({ timeZone, now, stepCount }) => {
    const expected = stepCount >= 1 && stepCount <= 40 ? null : 'invalid_length';

    expect(findTimeViolation(createRange(now, 1, stepCount), now, timeZone)).toBe(expected);
  });
});

test('the earliest start is the running quarter-hour', () => {
  assertInAllZones({}, ({ timeZone, now }) => {
    expect(findTimeViolation(createRange(now, 0, 4), now, timeZone)).toBeNull();
    expect(findTimeViolation(createRange(now, -1, 4), now, timeZone)).toBe('in_the_past');
  });
});

test("the latest start is the last quarter-hour of the building's day 30", () => {
  // The second value puts a clock change at the end of the window instead of at its start.
  assertInAllZones(
    { daysEarlier: fc.constantFrom(0, 30) },
    ({ timeZone, now: instant, daysEarlier }) => {
      const now = new Date(instant.getTime() - daysEarlier * 96 * STEP_MS);
      const lastDate = addCalendarDays(readClock(now, timeZone).date, 30);
      const lastStart = listQuarterHours(lastDate, timeZone).at(-1)!;

      expect(findTimeViolation(createRange(lastStart, 0, 40), now, timeZone)).toBeNull();
      expect(findTimeViolation(createRange(lastStart, 1, 1), now, timeZone)).toBe('too_far_ahead');
    },
  );
});

test('the availability window covers every booking that can start on the day', () => {
  assertInAllZones({ stepCount: validStepCounts }, ({ timeZone, now, stepCount }) => {
    const quarterHours = listQuarterHours(readClock(now, timeZone).date, timeZone);
    const latestEnd = createRange(quarterHours.at(-1)!, 0, 40).end;

    const window = getAvailabilityWindow(createRange(now, 0, stepCount), timeZone);

    expect(window.start).toEqual(quarterHours[0]);
    expect(window.end.getTime()).toBeGreaterThanOrEqual(latestEnd.getTime());
  });
});

test('parking bookings conflict if they share a start date or a quarter-hour', () => {
  const arbitraries = {
    heldSteps: validStepCounts,
    newSteps: validStepCounts,
    offsetSteps: fc.integer({ min: -100, max: 100 }),
  };
  assertInAllZones(arbitraries, ({ timeZone, now, heldSteps, newSteps, offsetSteps }) => {
    const held = createRange(now, 0, heldSteps);
    const range = createRange(now, offsetSteps, newSteps);
    const sharesDate =
      readClock(held.start, timeZone).date === readClock(range.start, timeZone).date;
    const sharesTime = offsetSteps < heldSteps && offsetSteps + newSteps > 0;

    expect(findParkingConflict([held], range, timeZone)).toBe(
      sharesDate || sharesTime ? held : undefined,
    );
  });
});
