import { getParisRange } from '../../../support/time';
import type { AccessSamples, SampleContext } from '../sample';

const RANGE = getParisRange('10:00', '11:00');
const date = '2027-06-08';

async function createBookingInput({ manager, addRoom }: SampleContext) {
  const { id: resourceId } = await addRoom();
  const booking = await manager.call('createBooking', { resourceId, ...RANGE });
  return { bookingId: booking.id, reason: 'Repairs' };
}

export const boardSamples: AccessSamples = {
  getBoard: {
    allowed: 'managers',
    createInput: ({ buildingId }) => ({ buildingId, date, type: 'room' }),
  },
  getDaySummary: { allowed: 'managers', createInput: ({ buildingId }) => ({ buildingId, date }) },
  createMemberBooking: {
    allowed: 'managers',
    createInput: async ({ manager, addRoom }) => ({
      userId: manager.id,
      resourceId: (await addRoom()).id,
      ...RANGE,
    }),
  },
  moveMemberBooking: {
    allowed: 'managers',
    createInput: async (context) => ({
      ...(await createBookingInput(context)),
      resourceId: (await context.addRoom('Linden')).id,
      ...RANGE,
    }),
  },
  cancelMemberBooking: { allowed: 'managers', createInput: createBookingInput },
};
