import { profilePhotoAttachment } from '../accounts/attachments';
import { messagePhotoAttachment } from '../chat/attachments';
import { documentFileAttachment } from '../documents/attachments';
import { floorPlanAttachment } from '../floor-plans/attachments';
import { helpPhotoAttachment } from '../help/attachments';
import { newsImageAttachment } from '../news/attachments';
import type { AttachmentType } from './attachment-type';

export const attachmentTypes: AttachmentType[] = [
  profilePhotoAttachment,
  messagePhotoAttachment,
  newsImageAttachment,
  helpPhotoAttachment,
  documentFileAttachment,
  floorPlanAttachment,
];
