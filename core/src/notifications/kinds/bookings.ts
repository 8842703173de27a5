import { formatIsoRange, type TimeRange } from '../../rules/time-ranges';
import { defineNotificationKind } from '../kind';

export type BookingFacts = { bookingId: string; resourceName: string; start: string; end: string };

type SlotFacts = { start: string; end: string };

export function getBookingFacts(
  booking: TimeRange & { id: string; resource: { name: string } },
): BookingFacts {
  return { bookingId: booking.id, resourceName: booking.resource.name, ...formatIsoRange(booking) };
}

export function getBookingPath({ bookingId }: BookingFacts): string {
  return `bookings/${bookingId}`;
}

function getSearchPath(type: string, { start, end }: SlotFacts): string {
  return `book?type=${type}&start=${encodeURIComponent(start)}&end=${encodeURIComponent(end)}`;
}

export const bookingNotificationKinds = {
  space_granted: defineNotificationKind<BookingFacts>({
    category: 'waitingList',
    text: {
      title: 'You have a parking space',
      body: '{{resourceName}} came free and is yours on {{date}}, {{time}}.',
    },
    getPath: getBookingPath,
  }),
  waitlist_expired: defineNotificationKind<SlotFacts>({
    category: 'waitingList',
    text: {
      title: 'No parking space came free',
      body: "You're no longer in line for {{date}}, {{time}}.",
    },
    getPath: () => 'book?type=parking',
  }),
  occurrence_skipped: defineNotificationKind<SlotFacts & { resourceName: string; type: string }>({
    category: 'bookings',
    text: {
      title: "A repeat couldn't be booked",
      body: "{{resourceName}} isn't available on {{date}}, {{time}}. See what else is free.",
    },
    getPath: ({ type, ...slot }) => getSearchPath(type, slot),
  }),
  series_ending: defineNotificationKind<BookingFacts>({
    category: 'bookings',
    text: {
      title: 'Your parking repeat is running out',
      body: 'Its last day is {{date}}. Renew it to keep parking.',
    },
    getPath: getBookingPath,
  }),
  booking_reminder: defineNotificationKind<BookingFacts>({
    category: 'reminders',
    text: { title: 'Your booking starts soon', body: '{{resourceName}} is yours {{time}}.' },
    getPath: getBookingPath,
  }),
  resource_deactivated: defineNotificationKind<BookingFacts>({
    category: 'bookings',
    text: {
      title: '{{resourceName}} was taken out of use',
      body: 'Your bookings there stay, and you can move them. The next is on {{date}}, {{time}}.',
    },
    getPath: getBookingPath,
  }),
};
