import type { MediaPurpose } from '@lintel/core/contract/media';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';

/**
 * A row is inserted before the first byte is written and deleted after the last is removed, so a
 * crash never leaves a file without a row. For the same reason no cascade deletes a row.
 */
export const mediaFiles = pgTable(
  'media_files',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The uploader; null after their erasure. */
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    purpose: text().$type<MediaPurpose>().notNull(),
    status: text().$type<'uploading' | 'stored' | 'discarded'>().notNull(),
    mimeType: text().notNull().default(''),
    sizeBytes: integer().notNull().default(0),
    width: integer(),
    height: integer(),
    /** The name of an `AttachmentType`. This and the next two are null until it is attached. */
    attachmentType: text(),
    recordId: uuid(),
    buildingId: uuid(),
    /** Orders the files of one record. */
    sortIndex: integer().notNull().default(0),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index('media_files_owner_index').on(table.ownerId, table.id),
    index('media_files_record_index').on(table.recordId),
    index('media_files_discarded_index')
      .on(table.id)
      .where(sql`status = 'discarded'`),
  ],
);
export type MediaRow = typeof mediaFiles.$inferSelect;
