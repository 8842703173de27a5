import type { AccessSamples } from '../sample';

export const resourceSamples: AccessSamples = {
  listResources: { allowed: 'members', createInput: ({ buildingId }) => ({ buildingId }) },
  createResource: {
    allowed: 'managers',
    createInput: ({ buildingId }) => ({
      buildingId,
      type: 'room',
      name: 'Birch',
      floor: '2',
      capacity: 6,
    }),
  },
  createNumberedResources: {
    allowed: 'managers',
    createInput: ({ buildingId }) => ({
      buildingId,
      type: 'parking',
      firstName: 'P01',
      lastName: 'P03',
      floor: '-1',
      capacity: 1,
    }),
  },
  updateResource: {
    allowed: 'managers',
    createInput: async ({ buildingId, addRoom }) => {
      const room = await addRoom();
      return { buildingId, resourceId: room.id, active: false };
    },
  },
};
