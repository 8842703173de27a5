import type { BookingRecord } from '@lintel/core/contract/bookings';
import { runTransaction } from '@lintel/server/db/transaction';
import { notifyOwners } from '@lintel/server/domains/bookings/operations/booking-notifications';
import { deleteExpiredNotifications } from '@lintel/server/domains/notifications/operations/inbox';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { callHandler, type SeedContext } from './seed-context';

function notifyOwner(
  { server }: SeedContext,
  kind: 'booking_reminder' | 'space_granted',
  booking: BookingRecord,
): Promise<void> {
  return runTransaction(server, (transaction) => notifyOwners(transaction, kind, [booking]));
}

/** Gives the test logins the reminders of their past rooms, and the grant of a parking space. */
export async function seedNotifications(seed: SeedContext): Promise<void> {
  const { server, clock, now, buildingId } = seed;
  await deleteExpiredNotifications(server);
  for (const login of Object.values(seed.logins)) {
    clock.set(subDays(now, 7));
    const { items } = await callHandler(server, login, 'listMyBookings', { buildingId });

    for (const booking of items) {
      if (booking.resource.type !== 'room' || booking.start > now) continue;
      clock.set(subMinutes(booking.start, 15));
      await notifyOwner(seed, 'booking_reminder', booking);
    }

    clock.set(subMinutes(now, 40));
    const parking = items.find(({ resource, end }) => resource.type === 'parking' && end > now);
    if (parking) await notifyOwner(seed, 'space_granted', parking);
  }
}
