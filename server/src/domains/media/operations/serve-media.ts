import { open } from 'node:fs/promises';
import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { UserCaller } from '@lintel/core/contract/handlers';
import type { FileResponse } from '@lintel/core/contract/schemas';
import type { Database, ServerContext } from '../../../context';
import { findAvailableMedia } from '../queries';
import { attachmentTypes } from '../registry';
import { getMediaPath } from '../storage';
import type { MediaRow } from '../tables';
import { ensureDarkVariant } from './dark-variant';

async function findVisibleMedia(
  db: Database,
  mediaId: string,
  userId: string,
): Promise<MediaRow | null> {
  const result = await findAvailableMedia(db, mediaId, userId);
  if (!result) return null;
  const { media, viewerRole } = result;
  if (media.recordId === null) return media.ownerId === userId ? media : null;
  if (media.buildingId !== null && viewerRole === null) return null;

  const type = attachmentTypes.find(({ name }) => name === media.attachmentType);
  if (!type) throw new Error(`Attachment type ${media.attachmentType} is not registered`);
  const viewer = { userId, isManager: viewerRole === 'manager' };
  return (await type.canView(db, viewer, media.recordId)) ? media : null;
}

/** A file that the caller may not see is reported like one that does not exist. */
export async function serveMedia(
  { db, config }: ServerContext,
  { userId }: UserCaller,
  { mediaId, variant }: ParsedInput<'getMedia'>,
): Promise<FileResponse> {
  const notFoundMessage = `No ${variant} variant of media ${mediaId} is available to the caller`;
  const media = await findVisibleMedia(db, mediaId, userId);
  if (!media) throw new ApiError('not_found', notFoundMessage);

  const isDocumentImage = media.purpose === 'document' && media.width !== null;
  if (variant === 'dark' && isDocumentImage) await ensureDarkVariant(config, mediaId);

  // A PDF has no thumbnail, and any file can be deleted after the query.
  const file = await open(getMediaPath(config, mediaId, variant)).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? new ApiError('not_found', notFoundMessage) : error;
    },
  );
  const body = file.createReadStream();
  const contentType = variant === 'thumbnail' ? 'image/jpeg' : media.mimeType;
  return { contentType, sizeBytes: variant === 'full' ? media.sizeBytes : undefined, body };
}
