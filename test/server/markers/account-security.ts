import type { MarkerSource } from './marker-source';

export const accountSecurityMarkers: MarkerSource = {
  async fillFields({ person, createMarker }) {
    await person.call('describeDevice', {
      type: 'phone',
      name: createMarker('device name', 'erased'),
    });
  },
};
