import { getMediaId } from '@lintel/core/contract/media';
import { addDocument } from '../../support/documents';
import type { MarkerSource } from './marker-source';

export const documentMarkers: MarkerSource = {
  async fillFields({ building: { buildingId }, person, createMarker, trackMarker }) {
    const title = createMarker('document title', 'kept');
    const { fileUrl } = await addDocument({ buildingId, manager: person }, { title });
    trackMarker('document file', 'kept', getMediaId(fileUrl));
  },
  readAsOthers: ({ building: { buildingId }, colleague }) =>
    colleague.call('listDocuments', { buildingId }),
};
