import { getParisRange } from '../../../support/time';
import type { AccessSamples } from '../sample';

export const calendarSamples: AccessSamples = {
  exportBookingCalendar: {
    allowed: 'members',
    refusals: { employee: 'not_found', manager: 'not_found' },
    createInput: async ({ caller, addRoom }) => {
      const booking = await caller.call('createBooking', {
        resourceId: (await addRoom()).id,
        ...getParisRange('10:00', '11:00'),
      });
      return { bookingId: booking.id };
    },
  },
  getCalendarFeed: { allowed: 'members', createInput: ({ buildingId }) => ({ buildingId }) },
  createCalendarFeed: { allowed: 'members', createInput: ({ buildingId }) => ({ buildingId }) },
  deleteCalendarFeed: { allowed: 'members', createInput: ({ buildingId }) => ({ buildingId }) },
  readCalendarFeed: {
    allowed: 'anyone',
    createInput: async ({ buildingId, manager }) => {
      const { url } = await manager.call('createCalendarFeed', { buildingId });
      return { token: url.split('/').at(-2)! };
    },
  },
};
