import { addZone, rateZone } from '../../support/feedback';
import type { MarkerSource } from './marker-source';

export const feedbackMarkers: MarkerSource = {
  async fillFields({ building, person, createMarker, trackMarker }) {
    const zone = await addZone(building.manager, building.buildingId);
    const { id } = await rateZone(person, zone, {
      comment: createMarker('feedback comment', 'erased'),
    });
    trackMarker('rating', 'kept', id);
  },
};
