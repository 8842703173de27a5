import { profilePhotoAttachment } from '../accounts/attachments';
import type { AttachmentType } from './attachment-type';

export const attachmentTypes: AttachmentType[] = [profilePhotoAttachment];
