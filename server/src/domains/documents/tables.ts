import type { DocumentFolder } from '@lintel/core/contract/documents';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';
import { buildings } from '../buildings/tables';

/** A document's URL, type and size are those of its one stored row in `media_files`. */
export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey(),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    folder: text().$type<DocumentFolder>().notNull(),
    title: text().notNull(),
    /** `normalizeSearchText(title)`, for sorting and searching. */
    searchTitle: text().notNull(),
    uploaderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    uploadedAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index('documents_title_index').on(table.buildingId, table.searchTitle, table.id),
    index('documents_folder_index').on(table.buildingId, table.folder, table.searchTitle, table.id),
    index('documents_uploader_index').on(table.uploaderId),
  ],
);
