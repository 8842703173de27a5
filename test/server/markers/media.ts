import { getMediaId } from '@lintel/core/contract/media';
import { createPdf, uploadFile, uploadPhoto } from '../../support/media';
import type { MarkerSource } from './marker-source';

export const mediaMarkers: MarkerSource = {
  async fillFields({ person, trackMarker }) {
    const photoUrl = await uploadPhoto(person);
    await person.call('updateProfile', { photoUrl });
    trackMarker('profile photo', 'hidden', getMediaId(photoUrl));
    trackMarker('unused photo', 'erased', getMediaId(await uploadPhoto(person)));
    const unusedDocument = await uploadFile(person, 'document', createPdf());
    trackMarker('unused document', 'erased', getMediaId(unusedDocument.url));
  },
};
