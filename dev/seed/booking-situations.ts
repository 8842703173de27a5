import { hasErrorCode } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import { addLocalDays, getLocalDate } from '@lintel/core/rules/building-time';
import { getIsoWeekday } from '@lintel/core/rules/recurrence';
import { callHandler, getSeedRange, type SeedContext } from './seed-context';

const FULL_PARKING_DAY_OFFSET = 4;

/** A weekly meeting of which one occurrence is cancelled, and another was taken beforehand. */
export async function addWeeklySeries(seed: SeedContext, resourceId: string): Promise<void> {
  const { server, buildingId, logins } = seed;
  const range = getSeedRange(seed, 5, [11, 12]);
  const firstDate = getLocalDate(new Date(range.start), seed.timezone);
  await callHandler(server, logins.ravi, 'createBooking', {
    resourceId,
    ...getSeedRange(seed, 19, [10, 12]),
  });
  const series = await callHandler(server, logins.mira, 'createSeries', {
    buildingId,
    resourceId,
    ...range,
    title: 'Team sync',
    weekdays: [getIsoWeekday(firstDate)],
    intervalWeeks: 1,
    lastDate: addLocalDays(firstDate, 12 * 7),
  });
  const { items } = await callHandler(server, logins.mira, 'listMyBookings', { buildingId });
  const [, secondBooking] = items.filter((booking) => booking.series?.id === series.id);
  if (secondBooking) {
    await callHandler(server, logins.mira, 'cancelBooking', { bookingId: secondBooking.id });
  }
}

/** Colleagues take every ordinary space. Mira waits second of three; Inês holds a space to cancel. */
export async function addFullParkingDay(seed: SeedContext): Promise<void> {
  const { server, buildingId, logins } = seed;
  const request = { buildingId, ...getSeedRange(seed, FULL_PARKING_DAY_OFFSET, [8, 18]) };
  const refusedDrivers: MemberCaller[] = [];
  for (const driver of [logins.ines, ...seed.colleagues]) {
    try {
      await callHandler(server, driver, 'bookAnySpace', request);
    } catch (error) {
      if (hasErrorCode(error, 'parking_full')) refusedDrivers.push(driver);
      else if (!hasErrorCode(error, 'parking_limit')) throw error;
    }
  }
  for (const driver of refusedDrivers.slice(0, 2).toSpliced(1, 0, logins.mira)) {
    await callHandler(server, driver, 'joinWaitlist', request);
  }
}
