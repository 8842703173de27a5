import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import {
  declareAnonymizedRows,
  declareDeletedRows,
  type PersonalData,
} from '../../personal-data/declaration';
import { deleteMedia } from './operations/delete-media';
import { iterateUserPhotos, matchUserPhotos } from './queries';
import { getMediaPath, removeIndexedPhotos } from './storage';
import { mediaFiles } from './tables';

export const mediaPersonalData: PersonalData = {
  tables: [
    declareDeletedRows(mediaFiles, {
      owner: ({ userId }) => matchUserPhotos(userId),
      exported: [
        'id',
        'attachmentType',
        'recordId',
        'mimeType',
        'sizeBytes',
        'width',
        'height',
        'createdAt',
      ],
      internal: ['ownerId', 'purpose', 'status', 'buildingId', 'sortIndex'],
      counts: { photos: eq(mediaFiles.status, 'stored') },
    }),
    // Attached documents belong to the building.
    declareAnonymizedRows(mediaFiles, {
      owner: ({ userId }) =>
        and(eq(mediaFiles.ownerId, userId), eq(mediaFiles.purpose, 'document')),
      exported: [],
      erased: { ownerId: null },
      kept: [],
    }),
  ],

  async onErasure(transaction, { userId, erasedBuildingIds }) {
    const isUnusedUpload = sql`${eq(mediaFiles.ownerId, userId)} and ${isNull(mediaFiles.recordId)}`;
    await deleteMedia(transaction, matchUserPhotos(userId));
    await removeIndexedPhotos(transaction.config, userId);
    await deleteMedia(transaction, isUnusedUpload);
    await deleteMedia(transaction, inArray(mediaFiles.buildingId, erasedBuildingIds));
  },

  async *listExportFiles({ db, config }, { userId }) {
    for await (const { id } of iterateUserPhotos(db, userId)) {
      yield { name: `photos/${id}.jpg`, path: getMediaPath(config, id, 'full') };
    }
  },
};
