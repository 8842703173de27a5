import { defineNotificationKind } from '../kind';
import { getBookingPath, type BookingFacts } from './bookings';

type HoldFacts = { resourceName: string; start: string };

/** `note` is the manager's reason, and can be empty. */
type CancellationFacts = BookingFacts & { note: string };

export const closureNotificationKinds = {
  booking_cancelled: defineNotificationKind<CancellationFacts>({
    category: 'bookings',
    text: {
      title: 'Your booking was cancelled',
      body: '{{actor}} cancelled {{resourceName}} on {{date}}, {{time}}.',
      body_note: '{{actor}} cancelled {{resourceName}} on {{date}}, {{time}}. Reason: {{note}}',
    },
    getPath: getBookingPath,
  }),
  bookings_cancelled: defineNotificationKind<CancellationFacts & { bookingCount: number }>({
    category: 'bookings',
    text: {
      title: '{{bookingCount}} of your bookings were cancelled',
      body: '{{actor}} cancelled them, starting with {{resourceName}} on {{date}}, {{time}}.',
      body_note:
        '{{actor}} cancelled them, starting with {{resourceName}} on {{date}}, {{time}}. Reason: {{note}}',
    },
    getPath: () => 'bookings?period=past',
  }),
  booked_resource_closed: defineNotificationKind<BookingFacts & { reasonText: string }>({
    category: 'bookings',
    text: {
      title: '{{resourceName}} is closed during your booking',
      body: '{{reasonText}}. Your booking on {{date}}, {{time}} was not cancelled.',
    },
    getPath: getBookingPath,
  }),
  resource_held: defineNotificationKind<HoldFacts>({
    category: 'bookings',
    text: {
      title: '{{resourceName}} is held for you',
      body: '{{actor}} set it aside from {{date}}, {{time}}. You can use it without booking it.',
    },
    getPath: () => 'bookings',
  }),
  hold_changed: defineNotificationKind<HoldFacts>({
    category: 'bookings',
    text: {
      title: '{{resourceName}} is held for you at a new time',
      body: '{{actor}} changed when it is set aside. My bookings shows the new time.',
    },
    getPath: () => 'bookings',
  }),
  hold_ended: defineNotificationKind<HoldFacts>({
    category: 'bookings',
    text: {
      title: '{{resourceName}} is no longer held for you',
      body: '{{actor}} opened it to everyone. Any booking that you made there stays.',
    },
    getPath: () => 'bookings',
  }),
};
