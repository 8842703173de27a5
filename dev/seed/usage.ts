import { randomUUID } from 'node:crypto';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { getIsoWeekday } from '@lintel/core/rules/recurrence';
import { bookings } from '@lintel/server/domains/bookings/tables';
import { unmetParkingDemand } from '@lintel/server/domains/usage/tables';
import { getCyclicItem, getSeedInstant, listSeedResources, type SeedContext } from './seed-context';

const FIRST_DAY_OFFSET = -89;
/** The day before the first of `seedBookings`. */
const LAST_DAY_OFFSET = -15;

/** Monday first. At 100, the car park is full. */
const DEMAND_PERCENTS = [65, 100, 90, 100, 45, 3, 0];
const POPULARITY_FACTORS = [1, 0.9, 0.15, 0.75, 1, 0.4, 0.85];
// prettier-ignore
const MEETING_HOURS = [[9, 10], [10, 12], [13, 14], [14, 15.5], [16, 17]] as const;
// prettier-ignore
const WORKING_HOURS = [[8, 17], [9, 18], [8.5, 16]] as const;

/** Older history for the charts. It is inserted directly, because handlers would be too slow. */
export async function seedUsage(seed: SeedContext): Promise<void> {
  const { server, buildingId, timezone } = seed;
  const resources = await listSeedResources(seed);
  await server.pool.query('UPDATE resources SET created_at = $1 WHERE building_id = $2', [
    getSeedInstant(seed, FIRST_DAY_OFFSET, 0),
    buildingId,
  ]);

  for (let dayOffset = FIRST_DAY_OFFSET; dayOffset <= LAST_DAY_OFFSET; dayOffset++) {
    const dayIndex = dayOffset - FIRST_DAY_OFFSET;
    const date = getLocalDate(getSeedInstant(seed, dayOffset, 12), timezone);
    const demandPercent = getCyclicItem(DEMAND_PERCENTS, getIsoWeekday(date) - 1);
    const isParkingFull = demandPercent === 100;

    const rows = resources.flatMap(({ id: resourceId, type }, resourceIndex) => {
      const popularity =
        type === 'parking' && isParkingFull ? 1 : getCyclicItem(POPULARITY_FACTORS, resourceIndex);
      const variation = resourceIndex * 37 + dayIndex * 53;
      const ranges =
        type === 'room' ? [...MEETING_HOURS] : [getCyclicItem(WORKING_HOURS, variation)];
      return ranges
        .filter((_, rangeIndex) => (variation + rangeIndex * 29) % 100 < demandPercent * popularity)
        .map(([startHour, endHour]) => ({
          id: randomUUID(),
          buildingId,
          resourceId,
          userId: getCyclicItem(seed.colleagues, resourceIndex + dayIndex).userId,
          start: getSeedInstant(seed, dayOffset, startHour),
          end: getSeedInstant(seed, dayOffset, endHour),
          parkingDate: type === 'parking' ? date : null,
          createdAt: getSeedInstant(seed, dayOffset - 1, 12),
        }));
    });
    if (rows.length > 0) await server.db.insert(bookings).values(rows);
    if (isParkingFull) {
      await server.db
        .insert(unmetParkingDemand)
        .values({ buildingId, date, requestCount: 1 + (dayIndex % 4) });
    }
  }
}
