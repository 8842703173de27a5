import {
  findRoomForNow,
  listNearestSlots,
  listSimilarResources,
} from '@lintel/core/rules/alternatives';
import { findRenewalDate, getMaxLastDate } from '@lintel/core/rules/recurrence';
import type { Resource } from '@lintel/core/contract/resources';
import { parseIsoRange, type TimeRange } from '@lintel/core/rules/time-ranges';
import { listExpiryTimes } from '@lintel/core/rules/waitlist';
import { expect, test } from 'vitest';
import { DEFAULT_TIME_ZONE, getParisInstant, getParisRange } from '../support/time';

function getTime(time: string) {
  return new Date(getParisInstant(time));
}

function getRange(startTime: string, endTime: string) {
  return parseIsoRange(getParisRange(startTime, endTime));
}

function createSchedule(
  name: string,
  fields: Partial<Resource> = {},
  busyRanges: TimeRange[] = [],
) {
  const defaults = { buildingId: '', type: 'room', floor: '2', capacity: 6, active: true } as const;
  const resource = { id: name, name, equipment: [], ...defaults, ...fields };
  return { resource, busyRanges, closedRanges: [], heldRanges: [] };
}

const SLOT = getRange('10:00', '11:00');

test('ranks similar rooms by enough seats, then equipment, then size', () => {
  const birch = createSchedule('Birch', { equipment: ['Screen'] }, [SLOT]);
  const schedules = [
    birch,
    createSchedule('Booth', { capacity: 2, equipment: ['Screen'] }),
    createSchedule('Juniper'),
    createSchedule('Skylight', { capacity: 20, equipment: ['Screen'] }),
    createSchedule('Quay', { capacity: 8, equipment: ['Screen'] }),
  ];

  const names = listSimilarResources(schedules, birch.resource, SLOT).map(({ name }) => name);

  expect(names).toEqual(['Quay', 'Skylight', 'Juniper', 'Booth']);
});

test('never suggests an accessible space in place of an ordinary one', () => {
  const ordinary = createSchedule('P07', { type: 'parking' }, [SLOT]);
  const accessible = createSchedule('P01', { type: 'parking', equipment: ['Accessible'] });

  expect(listSimilarResources([ordinary, accessible], ordinary.resource, SLOT)).toEqual([]);
});

test.each([
  ['07:00', [getRange('08:30', '09:30'), getRange('13:00', '14:00')]],
  ['09:00', [getRange('13:00', '14:00')]],
])('suggests the nearest gaps that are long enough and not past at %s', (time, expectedSlots) => {
  const birch = createSchedule('Birch', {}, [
    getRange('09:30', '11:00'),
    getRange('11:30', '13:00'),
  ]);

  const proposals = listNearestSlots([birch], SLOT, getTime(time), DEFAULT_TIME_ZONE);

  expect(proposals.map(({ slot }) => slot)).toEqual(expectedSlots);
});

test.each([
  ['09:02', getRange('09:00', '10:00')],
  ['09:57', getRange('10:00', '10:30')],
  ['10:20', undefined],
])('fits a room for now, at %s, before the next booking', (time, expectedSlot) => {
  const birch = createSchedule('Birch', {}, [getRange('10:30', '12:00')]);

  expect(findRoomForNow([birch], getTime(time))?.slot).toEqual(expectedSlot);
});

test('ends six months from 31 August on the last day of February', () => {
  expect(getMaxLastDate('2027-08-31')).toBe('2028-02-29');
});

test.each([
  ['2027-06-20', '2027-07-06'],
  ['2027-07-10', '2027-07-20'],
])('keeps the two-week phase of a series that is renewed on %s', (today, expectedDate) => {
  const series = {
    weekdays: [2],
    intervalWeeks: 2 as const,
    firstDate: '2027-06-08',
    lastDate: '2027-06-22',
  };

  expect(findRenewalDate(series, today)).toBe(expectedDate);
});

test('offers waitlist expiry times from the next quarter-hour to one step before the end', () => {
  expect(listExpiryTimes(SLOT, getTime('10:20'))).toEqual([getTime('10:30'), getTime('10:45')]);
});
