import type { AttachmentType } from '../media/attachment-type';
import { floorPlans } from './tables';

/** A `document`, so it stays with the building when its uploader is erased. */
export const floorPlanAttachment: AttachmentType = {
  name: 'floor_plan',
  purpose: 'document',
  recordIdColumn: floorPlans.id,
  canView: () => true,
};
