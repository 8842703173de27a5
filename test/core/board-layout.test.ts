import {
  createBoardScale,
  findLongestGap,
  fitSlotAround,
  proposeSlot,
} from '@lintel/core/rules/board-layout';
import { findTimeViolation } from '@lintel/core/rules/booking-rules';
import type { ResourceSchedule } from '@lintel/core/rules/schedules';
import { parseIsoRange } from '@lintel/core/rules/time-ranges';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE, getParisInstant, getParisRange } from '../support/time';
import { addCalendarDays, readClock } from './time-oracle';
import { assertInAllZones } from './zoned-property';

const NOW = new Date(DEFAULT_NOW);
const BUILDING = { timezone: DEFAULT_TIME_ZONE, openingHours: null };
const hourFormat = new Intl.DateTimeFormat('en-GB', {
  hour: 'numeric',
  timeZone: DEFAULT_TIME_ZONE,
});

function getRange(startTime: string, endTime: string) {
  return parseIsoRange(getParisRange(startTime, endTime));
}

function createSchedule(
  fields: Partial<ResourceSchedule> = {},
  type: ResourceSchedule['resource']['type'] = 'room',
): ResourceSchedule {
  const resource = {
    id: 'birch',
    buildingId: 'alder',
    type,
    name: 'Birch',
    floor: '2',
    capacity: 6,
    equipment: [],
    active: true,
  };
  return { resource, busyRanges: [], closedRanges: [], heldRanges: [], ...fields };
}

function listHours(date: string, ...bookings: { start: string; end: string }[]) {
  const { hourStarts } = createBoardScale(BUILDING, date, bookings.map(parseIsoRange), NOW);
  return hourStarts.map((hour) => Number(hourFormat.format(hour)));
}

test('an empty day runs from 08:00 to 19:00', () => {
  expect(listHours('2027-06-09')).toEqual([8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18]);
});

test('opening hours replace the usual ones, widened to full hours', () => {
  const building = {
    ...BUILDING,
    openingHours: [{ weekday: 3, startMinute: 390, endMinute: 1275 }],
  };

  expect(createBoardScale(building, '2027-06-09', [], NOW)).toMatchObject(
    parseIsoRange(getParisRange('06:00', '22:00', '2027-06-09')),
  );
});

test('a booking across midnight widens each of its days up to midnight', () => {
  const booking = { start: '2027-06-09T22:00+02:00', end: '2027-06-10T06:00+02:00' };

  expect([listHours('2027-06-09', booking).at(-1), listHours('2027-06-10', booking)[0]]).toEqual([
    23, 0,
  ]);
});

test.each([
  ['omits the skipped hour', '2027-03-28', '+01:00', [1, 3, 4, 5]],
  ['shows the repeated hour twice', '2027-10-31', '+02:00', [1, 2, 2, 3]],
])('a clock change %s', (_name, date, offset, expectedHours) => {
  const booking = { start: `${date}T01:15${offset}`, end: `${date}T01:45${offset}` };

  expect(listHours(date, booking).slice(0, 4)).toEqual(expectedHours);
});

test("today's scale contains the current time", () => {
  assertInAllZones({}, ({ timeZone, now }) => {
    const { start, end } = createBoardScale(
      { ...BUILDING, timezone: timeZone },
      readClock(now, timeZone).date,
      [],
      now,
    );

    expect(start <= now && now < end).toBe(true);
  });
});

const busySchedule = createSchedule({
  busyRanges: [getRange('07:00', '10:00')],
  closedRanges: [{ ...getRange('10:45', '15:00'), reason: 'repairs', note: '' }],
});

test('a dragged slot stops at the booking and the closure around its anchor', () => {
  const anchor = new Date(getParisInstant('10:15'));

  expect(fitSlotAround(busySchedule, getRange('08:00', '16:00'), anchor)).toEqual(
    getRange('10:00', '10:45'),
  );
});

test('a drag that starts on closed time picks nothing', () => {
  const anchor = new Date(getParisInstant('14:45'));

  expect(fitSlotAround(busySchedule, getRange('14:45', '16:00'), anchor)).toBeNull();
});

test('proposes the first free time', () => {
  expect(proposeSlot(busySchedule, '2027-06-08', NOW, DEFAULT_TIME_ZONE)).toEqual(
    getRange('10:00', '10:45'),
  );
});

test('a proposed slot obeys the time rules', () => {
  const arbitraries = {
    dayOffset: fc.constantFrom(0, 1, 30),
    type: fc.constantFrom('room', 'office', 'parking'),
  };
  assertInAllZones(arbitraries, ({ timeZone, now, dayOffset, type }) => {
    const date = addCalendarDays(readClock(now, timeZone).date, dayOffset);

    expect(
      findTimeViolation(proposeSlot(createSchedule({}, type), date, now, timeZone), now, timeZone),
    ).toBeNull();
  });
});

test('finds the longest gap between bookings in any order', () => {
  const busyRanges = [getRange('13:00', '17:00'), getRange('08:30', '09:30')];

  expect(findLongestGap(getRange('08:00', '19:00'), busyRanges)).toEqual(
    getRange('09:30', '13:00'),
  );
});

test('the longest gap of a fully booked range is empty', () => {
  const busyRanges = [getRange('08:00', '12:00')];

  expect(findLongestGap(getRange('09:00', '11:00'), busyRanges)).toEqual(
    getRange('09:00', '09:00'),
  );
});
