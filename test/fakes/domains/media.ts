import { randomUUID } from 'node:crypto';
import { ApiError } from '@lintel/core/contract/errors';
import { getMediaUrl, type mediaEndpoints } from '@lintel/core/contract/media';
import { defineState, type FakeHandlers } from '../context';

const getMediaIds = defineState(() => new Set<string>());

/** Only the server reads a file's bytes and decides who may see it. */
export const fakeMediaHandlers: FakeHandlers<typeof mediaEndpoints> = {
  uploadMedia: (context) => {
    const mediaId = randomUUID();
    getMediaIds(context).add(mediaId);
    return {
      url: getMediaUrl(mediaId),
      mimeType: 'image/jpeg',
      sizeBytes: 1,
      width: 64,
      height: 48,
    };
  },

  getMedia: (context, _caller, { mediaId, variant }) => {
    if (!getMediaIds(context).has(mediaId)) {
      throw new ApiError('not_found', `No media has id ${mediaId}`);
    }
    return { contentType: 'image/jpeg', body: `${variant} of ${mediaId}` };
  },
};
