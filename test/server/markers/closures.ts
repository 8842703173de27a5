import { bookResource } from '../../support/booking-scenario';
import { addClosure } from '../../support/closures';
import { getParisRange } from '../../support/time';
import type { MarkerSource } from './marker-source';

export const closureMarkers: MarkerSource = {
  async fillFields({ building, person, colleague, createMarker }) {
    const room = await building.addRoom('Held room');
    // The colleague's cancelled booking and notification must not keep a copy of the note.
    await bookResource(colleague, room, getParisRange('10:00', '11:00'));
    // It has begun, so the deletion request shortens it instead of deleting it.
    await addClosure(building, {
      resourceId: room.id,
      ...getParisRange('06:00', '18:00'),
      reason: 'member',
      heldForUserId: person.id,
      note: createMarker('note of a hold', 'erased'),
      cancelBookings: true,
    });
  },

  readAsOthers: ({ building: { manager, buildingId } }) =>
    manager.call('listClosures', { buildingId, ...getParisRange('00:00', '23:00') }),
};
