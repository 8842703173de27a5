import { hashToken } from '@lintel/server/crypto';
import type { MarkerSource } from './marker-source';

export const calendarMarkers: MarkerSource = {
  async fillFields({ building, person, trackMarker }) {
    const { url } = await person.call('createCalendarFeed', { buildingId: building.id });
    trackMarker('feed token hash', 'erased', hashToken(url.split('/').at(-2)!));
  },
};
