import type { AttachmentType } from '../media/attachment-type';
import { documents } from './tables';

/** Seen by every member of the building. */
export const documentFileAttachment: AttachmentType = {
  name: 'document_file',
  purpose: 'document',
  recordIdColumn: documents.id,
  canView: () => true,
};
