import { subMinutes } from 'date-fns/subMinutes';
import { callHandler, getCyclicItem, getSeedRange, type SeedContext } from './seed-context';

/** After the other seeded meetings have ended, so that none of them is in the way. */
const EVENING: [number, number] = [19, 20];
const DAY_OFFSET = 8;

/** Tomas books three rooms for colleagues, then moves one booking and cancels another. */
export async function seedActivity(seed: SeedContext): Promise<void> {
  const { server, buildingId, clock, now } = seed;
  const manager = seed.logins.tomas;
  const range = getSeedRange(seed, DAY_OFFSET, EVENING);
  const { items } = await callHandler(server, manager, 'getAvailability', {
    buildingId,
    type: 'room',
    ...range,
  });
  const freeRooms = items.filter(({ free }) => free);

  async function bookForColleague(index: number, minutesAgo: number): Promise<string> {
    clock.set(subMinutes(now, minutesAgo));
    const booking = await callHandler(server, manager, 'createMemberBooking', {
      userId: getCyclicItem(seed.colleagues, index).userId,
      resourceId: getCyclicItem(freeRooms, index).id,
      ...range,
    });
    return booking.id;
  }

  const movedBookingId = await bookForColleague(0, 1500);
  const cancelledBookingId = await bookForColleague(1, 1320);
  await bookForColleague(2, 190);

  clock.set(subMinutes(now, 75));
  await callHandler(server, manager, 'moveMemberBooking', {
    bookingId: movedBookingId,
    resourceId: getCyclicItem(freeRooms, 3).id,
    ...range,
    reason: 'This room has the screen you asked for.',
  });
  clock.set(subMinutes(now, 20));
  await callHandler(server, manager, 'cancelMemberBooking', {
    bookingId: cancelledBookingId,
    reason: 'The visit was called off.',
  });
}
