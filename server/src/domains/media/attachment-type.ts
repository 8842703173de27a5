import type { MediaPurpose } from '@lintel/core/contract/media';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../context';

interface Viewer {
  userId: string;
  /** Whether the viewer manages the record's building. */
  isManager: boolean;
}

/** A kind of record that has files. A domain declares its own in `attachments.ts`. */
export interface AttachmentType {
  /** Stored in `media_files`, so it never changes. */
  name: string;
  purpose: MediaPurpose;
  /** The records' UUID key. Files whose record no longer exists are deleted. */
  recordIdColumn: PgColumn;
  /** Called only if the record exists and the viewer is an active member of its building, if any. */
  canView(db: Database, viewer: Viewer, recordId: string): boolean | Promise<boolean>;
}
