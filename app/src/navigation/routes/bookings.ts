import { deferScreen } from '../defer-screen';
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
    component: deferScreen('BookScreen'),
    access: 'member',
    menuItem: { labelKey: 'bookings.book.title', icon: 'calendar-outline', activeIcon: 'calendar' },
  },
  MyBookings: {
    path: 'bookings',
    component: deferScreen('MyBookingsScreen'),
    access: 'member',
    parent: 'Book',
    paletteItem: { labelKey: 'bookings.mine.title', icon: 'list-outline' },
  },
  Booking: {
    path: 'bookings/:bookingId',
    component: deferScreen('BookingScreen'),
    access: 'member',
    parent: 'Book',
  },
} satisfies RouteTable;
