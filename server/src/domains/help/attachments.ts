import { and, eq } from 'drizzle-orm';
import type { AttachmentType } from '../media/attachment-type';
import { helpRequests } from './tables';

/** Seen by the requester and by managers. */
export const helpPhotoAttachment: AttachmentType = {
  name: 'help_photo',
  purpose: 'photo',
  recordIdColumn: helpRequests.id,
  canView: async (db, { userId, isManager }, requestId) => {
    if (isManager) return true;
    const isOwnRequest = and(eq(helpRequests.id, requestId), eq(helpRequests.userId, userId));
    return (await db.$count(helpRequests, isOwnRequest)) > 0;
  },
};
