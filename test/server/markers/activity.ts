import type { MarkerSource } from './marker-source';

/** The log has no text of its own to mark: it must not keep the person's id or show their name. */
export const activityMarkers: MarkerSource = {
  async fillFields({ building: { buildingId }, person }) {
    await person.call('createResource', {
      buildingId,
      type: 'room',
      name: 'Logged room',
      floor: '1',
      capacity: 4,
    });
  },

  readAsOthers: ({ building: { buildingId, manager } }) =>
    manager.call('listActivity', { buildingId }),
};
