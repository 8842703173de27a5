import type { Handlers } from '@lintel/core/contract/handlers';
import type { mediaEndpoints, MediaPurpose } from '@lintel/core/contract/media';
import { secondsInHour } from 'date-fns/constants';
import type { ServerContext } from '../../context';
import { consumeRateLimit, type RateLimit } from '../../rate-limit';
import { serveMedia } from './operations/serve-media';
import { storeMedia } from './operations/store-media';

const UPLOADS_PER_USER: Record<MediaPurpose, RateLimit> = {
  photo: { name: 'photo_uploads', maxAttempts: 300, windowSeconds: secondsInHour },
  document: { name: 'document_uploads', maxAttempts: 100, windowSeconds: secondsInHour },
};

export const mediaHandlers: Handlers<ServerContext, typeof mediaEndpoints> = {
  uploadMedia: async (context, { userId }, upload) => {
    await consumeRateLimit(context, UPLOADS_PER_USER[upload.purpose], userId);
    return storeMedia(context, userId, upload);
  },
  getMedia: serveMedia,
};
