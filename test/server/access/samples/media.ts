import { getMediaId } from '@lintel/core/contract/media';
import { createPdf, createUploadForm, uploadPhoto } from '../../../support/media';
import type { AccessSamples } from '../sample';

export const mediaSamples: AccessSamples = {
  uploadMedia: {
    allowed: 'signed_in',
    createInput: () => ({ purpose: 'document', file: null }),
    createRequestConfig: () => ({ data: createUploadForm('document', createPdf()) }),
  },
  getMedia: {
    allowed: 'signed_in',
    createInput: async ({ caller }) => ({ mediaId: getMediaId(await uploadPhoto(caller)) }),
    refusals: { employee: 'not_found', manager: 'not_found' },
  },
};
