import { BookingScreen } from '../../screens/bookings/BookingScreen';
import { BookScreen } from '../../screens/bookings/BookScreen';
import { MyBookingsScreen } from '../../screens/bookings/MyBookingsScreen';
import type { RouteTable } from '../route';

declare global {
  interface ScreenParams {
    Book:
      | { type?: string; view?: string; resourceId?: string; start?: string; end?: string }
      | undefined;
    MyBookings: { period?: string } | undefined;
    Booking: { bookingId: string };
  }
}

export const bookingRoutes = {
  Book: {
    path: 'book',
    component: BookScreen,
    access: 'member',
    menuItem: { labelKey: 'bookings.book.title', icon: 'calendar-outline', activeIcon: 'calendar' },
  },
  MyBookings: {
    path: 'bookings',
    component: MyBookingsScreen,
    access: 'member',
    parent: 'Book',
    paletteItem: { labelKey: 'bookings.mine.title', icon: 'list-outline' },
  },
  Booking: {
    path: 'bookings/:bookingId',
    component: BookingScreen,
    access: 'member',
    parent: 'Book',
  },
} satisfies RouteTable;
