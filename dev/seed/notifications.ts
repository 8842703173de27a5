import type { BookingRecord } from '@lintel/core/contract/bookings';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import { runTransaction } from '@lintel/server/db/transaction';
import { deleteExpiredNotifications } from '@lintel/server/domains/notifications/operations/inbox';
import { sendNotification } from '@lintel/server/domains/notifications/operations/send-notification';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { callHandler, type SeedContext } from './seed-context';

function notifyOwner(
  { server }: SeedContext,
  { userId, buildingId }: MemberCaller,
  kind: 'booking_reminder' | 'space_granted',
  { id, resource, start, end }: BookingRecord,
): Promise<void> {
  const facts = {
    bookingId: id,
    resourceName: resource.name,
    start: start.toISOString(),
    end: end.toISOString(),
  };
  return runTransaction(server, (transaction) =>
    sendNotification(transaction, { kind, facts, buildingId, to: [userId] }),
  );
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
      await notifyOwner(seed, login, 'booking_reminder', booking);
    }

    clock.set(subMinutes(now, 40));
    const parking = items.find(({ resource, end }) => resource.type === 'parking' && end > now);
    if (parking) await notifyOwner(seed, login, 'space_granted', parking);
  }
}
