import type { Handlers } from '@lintel/core/contract/handlers';
import type { mediaEndpoints, MediaPurpose } from '@lintel/core/contract/media';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import type { ServerContext } from '../../context';
import { consumeRateLimit, type RateLimit } from '../../rate-limits/counters';
import { serveMedia } from './operations/serve-media';
import { storeMedia } from './operations/store-media';

const UPLOADS_PER_USER: Record<MediaPurpose, RateLimit[]> = {
  photo: [
    { name: 'photo_uploads', maxAttempts: 300, windowSeconds: secondsInHour },
    { name: 'daily_photo_uploads', maxAttempts: 1000, windowSeconds: secondsInDay },
  ],
  document: [
    { name: 'document_uploads', maxAttempts: 100, windowSeconds: secondsInHour },
    { name: 'daily_document_uploads', maxAttempts: 200, windowSeconds: secondsInDay },
  ],
};

export const mediaHandlers: Handlers<ServerContext, typeof mediaEndpoints> = {
  uploadMedia: async (context, { userId }, upload) => {
    for (const limit of UPLOADS_PER_USER[upload.purpose]) {
      await consumeRateLimit(context, limit, userId);
    }
    return storeMedia(context, userId, upload);
  },
  getMedia: serveMedia,
};
