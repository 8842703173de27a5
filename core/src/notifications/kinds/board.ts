import { defineNotificationKind } from '../kind';
import { getBookingPath, type BookingFacts } from './bookings';

export const boardNotificationKinds = {
  booking_created: defineNotificationKind<BookingFacts>({
    category: 'bookings',
    text: {
      title: '{{resourceName}} was booked for you',
      body: '{{actor}} booked it for {{date}}, {{time}}.',
    },
    getPath: getBookingPath,
  }),
  booking_moved: defineNotificationKind<BookingFacts & { note: string }>({
    category: 'bookings',
    text: {
      title: 'Your booking was moved',
      body: '{{actor}} moved it to {{resourceName}} on {{date}}, {{time}}.',
      body_note: '{{actor}} moved it to {{resourceName}} on {{date}}, {{time}}. Reason: {{note}}',
    },
    getPath: getBookingPath,
  }),
};
