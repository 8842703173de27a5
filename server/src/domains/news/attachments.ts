import type { AttachmentType } from '../media/attachment-type';
import { newsPosts } from './tables';

/** A `photo`, so it is erased with its uploader while the post's text stays. */
export const newsImageAttachment: AttachmentType = {
  name: 'news_image',
  purpose: 'photo',
  recordIdColumn: newsPosts.id,
  canView: () => true,
};
