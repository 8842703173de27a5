import { getMediaId } from '@lintel/core/contract/media';
import { uploadPhoto } from '../../support/media';
import type { MarkerSource } from './marker-source';

export const newsMarkers: MarkerSource = {
  async fillFields({ building: { buildingId }, person, createMarker, trackMarker }) {
    const imageUrl = await uploadPhoto(person);
    trackMarker('news image', 'hidden', getMediaId(imageUrl));
    await person.call('createNewsPost', {
      buildingId,
      title: createMarker('news title', 'kept'),
      body: createMarker('news body', 'kept'),
      imageUrl,
      notify: true,
    });
  },

  readAsOthers: ({ building: { buildingId }, colleague }) =>
    colleague.call('listNewsPosts', { buildingId }),
};
