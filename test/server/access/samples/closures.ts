import { addClosure } from '../../../support/closures';
import { getParisRange } from '../../../support/time';
import type { AccessSamples } from '../sample';

const PERIOD = getParisRange('08:00', '18:00');

async function createClosureKey(building: Parameters<typeof addClosure>[0]) {
  const { id, buildingId } = await addClosure(building);
  return { buildingId, closureId: id };
}

export const closureSamples: AccessSamples = {
  listClosures: { allowed: 'members', createInput: ({ buildingId }) => ({ buildingId }) },
  previewClosure: {
    allowed: 'managers',
    createInput: async ({ buildingId, addRoom }) => {
      const room = await addRoom();
      return { buildingId, resourceId: room.id, ...PERIOD };
    },
  },
  createClosure: {
    allowed: 'managers',
    createInput: async ({ buildingId, addRoom }) => {
      const room = await addRoom();
      return { buildingId, resourceId: room.id, reason: 'repairs', ...PERIOD };
    },
  },
  updateClosure: {
    allowed: 'managers',
    createInput: async (building) => ({
      ...(await createClosureKey(building)),
      reason: 'cleaning',
      ...PERIOD,
    }),
  },
  cancelClosureBookings: { allowed: 'managers', createInput: createClosureKey },
  endClosure: { allowed: 'managers', createInput: createClosureKey },
};
