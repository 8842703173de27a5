import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import type { Resource } from '@lintel/core/contract/resources';
import { getWallClock } from '@lintel/core/rules/building-time';
import { subMinutes } from 'date-fns/subMinutes';
import { addFullParkingDay, addWeeklySeries } from './booking-situations';
import {
  callHandler,
  getCyclicItem,
  getResourceId,
  getSeedInstant,
  getSeedRange,
  listSeedResources,
  type SeedContext,
} from './seed-context';

const FIRST_DAY_OFFSET = -14;
const LAST_DAY_OFFSET = 10;
const DEACTIVATED_DESK = 'Desk 36';

type HourRange = [startHour: number, endHour: number];

interface PlannedBooking {
  owner: MemberCaller;
  resourceName: string;
  dayOffset: number;
  hours: HourRange;
  title?: string;
}

// prettier-ignore
const ROOM_DAYS: HourRange[][] = [
  [[8.5, 9.5], [13, 15]],
  [[9, 11.5], [14, 15], [15, 17]],
  [[9.5, 10.5], [16, 18]],
  [[8, 10], [11, 12.5], [14, 17]],
  [[10, 13], [13.5, 15.5]],
  [[9, 10], [10, 11], [11.5, 13], [15, 16.5]],
  [[14, 14.5]],
];
// prettier-ignore
const WORKING_DAYS: HourRange[] = [[8, 18], [9, 17], [8.5, 17.5], [9, 13], [8, 18]];
const TITLES = ['Team check-in', 'Client call', undefined, 'Interview', 'Planning', 'Workshop'];

/** None is parking today, so each test login can try the parking limit. */
function planLoginBookings({ logins: { tomas, mira, ines, ravi } }: SeedContext): PlannedBooking[] {
  return [
    { owner: mira, resourceName: 'P14', dayOffset: -3, hours: [8, 18] },
    { owner: mira, resourceName: 'P14', dayOffset: -1, hours: [8, 18] },
    { owner: mira, resourceName: 'Desk 31', dayOffset: 0, hours: [9, 19] },
    { owner: mira, resourceName: 'Birch', dayOffset: 0, hours: [17, 18], title: 'Design review' },
    { owner: mira, resourceName: 'P14', dayOffset: 3, hours: [8, 18] },
    { owner: mira, resourceName: DEACTIVATED_DESK, dayOffset: 3, hours: [9, 17] },
    { owner: mira, resourceName: 'Harbour', dayOffset: 3, hours: [10, 11], title: 'Roadmap' },
    { owner: tomas, resourceName: 'Office 2A', dayOffset: 0, hours: [8.5, 18.5] },
    {
      owner: tomas,
      resourceName: 'Terrace',
      dayOffset: 0,
      hours: [17.5, 20],
      title: 'Welcome drinks',
    },
    { owner: tomas, resourceName: 'Quay', dayOffset: 4, hours: [14, 15], title: 'Safety briefing' },
    { owner: ines, resourceName: 'Linden', dayOffset: 0, hours: [13, 15], title: 'Budget' },
    { owner: ines, resourceName: 'Desk 22', dayOffset: 2, hours: [9, 17] },
    { owner: ravi, resourceName: 'Booth 1', dayOffset: 1, hours: [8.5, 9] },
  ];
}

/** The share of resources that are in use: high on working days, falling off into the future. */
function getOccupancyPercent(seed: SeedContext, dayOffset: number): number {
  const weekday = getWallClock(getSeedInstant(seed, dayOffset, 12), seed.timezone).getUTCDay();
  const isWeekend = weekday === 0 || weekday === 6;
  if (isWeekend) return dayOffset === 0 || dayOffset === 1 ? 45 : 5;
  return 80 - 6 * Math.max(dayOffset, 0);
}

function planColleagueBookings(
  seed: SeedContext,
  resources: Resource[],
  dayOffset: number,
): PlannedBooking[] {
  const dayIndex = dayOffset - FIRST_DAY_OFFSET;
  const occupancyPercent = getOccupancyPercent(seed, dayOffset);
  return resources.flatMap(({ type, name }, resourceIndex) => {
    // Multiplying by primes spreads the bookings evenly, and the same way on every run.
    const variation = resourceIndex * 37 + dayIndex * 53;
    if (variation % 100 >= occupancyPercent) return [];
    const ranges =
      type === 'room'
        ? getCyclicItem(ROOM_DAYS, variation)
        : [getCyclicItem(WORKING_DAYS, variation)];
    return ranges.map((hours, rangeIndex) => ({
      owner: getCyclicItem(
        seed.colleagues,
        type === 'room' ? variation + rangeIndex : resourceIndex,
      ),
      resourceName: name,
      dayOffset,
      hours,
      title: type === 'room' ? TITLES[(variation + rangeIndex) % TITLES.length] : undefined,
    }));
  });
}

export async function seedBookings(seed: SeedContext): Promise<void> {
  const { server, buildingId, clock } = seed;
  const resources = await listSeedResources(seed);
  await addWeeklySeries(seed, getResourceId(resources, 'Linden'));

  const plannedBookings = planLoginBookings(seed);
  for (let dayOffset = FIRST_DAY_OFFSET; dayOffset <= LAST_DAY_OFFSET; dayOffset++) {
    plannedBookings.push(...planColleagueBookings(seed, resources, dayOffset));
  }

  for (const { owner, resourceName, dayOffset, hours, title } of plannedBookings) {
    clock.set(getSeedInstant(seed, Math.min(dayOffset, 0) - 1, 12));
    try {
      await callHandler(server, owner, 'createBooking', {
        resourceId: getResourceId(resources, resourceName),
        ...getSeedRange(seed, dayOffset, hours),
        title,
      });
    } catch (error) {
      // A colleague's booking gives way where a test login already has the resource.
      if (!(error instanceof ApiError && error.status === 409)) throw error;
    }
  }

  clock.set(subMinutes(seed.now, 40));
  await addFullParkingDay(seed);
  await callHandler(server, seed.logins.tomas, 'updateResource', {
    buildingId,
    resourceId: getResourceId(resources, DEACTIVATED_DESK),
    active: false,
  });
}
