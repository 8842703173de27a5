import { getMediaId } from '@lintel/core/contract/media';
import {
  fileHelpRequest,
  getRequestScope,
  resolveHelpRequest,
  setHelpStatus,
} from '../../support/help';
import { uploadPhoto } from '../../support/media';
import type { MarkerSource } from './marker-source';

export const helpMarkers: MarkerSource = {
  async fillFields({ building, person, colleague, createMarker, trackMarker }) {
    const { buildingId, manager } = building;
    const photoUrl = await uploadPhoto(person);
    trackMarker('help request photo', 'hidden', getMediaId(photoUrl));
    const ownRequest = await fileHelpRequest(person, buildingId, {
      location: createMarker('help request location', 'erased'),
      description: createMarker('help request description', 'erased'),
      photoUrls: [photoUrl],
    });
    await resolveHelpRequest(manager, ownRequest);
    await setHelpStatus(person, ownRequest, 'open', createMarker('help reopening note', 'erased'));

    const handledRequest = await fileHelpRequest(colleague, buildingId);
    await person.call('updateHelpRequest', {
      ...getRequestScope(handledRequest),
      status: 'in_progress',
      assigneeId: person.id,
      note: createMarker('help status note', 'erased'),
    });
  },

  readAsOthers({ building: { buildingId, manager }, colleague }) {
    return Promise.all([
      manager.call('listHelpRequests', { buildingId }),
      manager.call('listHelpAssignees', { buildingId }),
      colleague.call('listHelpRequests', { buildingId }),
    ]);
  },
};
