import { and, eq, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { AttachmentType } from '../media/attachment-type';
import { memberships } from '../members/tables';
import { users } from './tables';

const viewerMemberships = alias(memberships, 'viewer_memberships');

/** Seen by its user, by fellow active members, and by the managers whose member lists name them. */
export const profilePhotoAttachment: AttachmentType = {
  name: 'profile_photo',
  purpose: 'photo',
  recordIdColumn: users.id,
  canView: async (db, viewer, userId) => {
    if (viewer.userId === userId) return true;
    const sharedBuildings = await db
      .select({ buildingId: memberships.buildingId })
      .from(memberships)
      .innerJoin(viewerMemberships, eq(viewerMemberships.buildingId, memberships.buildingId))
      .where(
        and(
          eq(memberships.userId, userId),
          eq(viewerMemberships.userId, viewer.userId),
          eq(viewerMemberships.status, 'active'),
          or(eq(memberships.status, 'active'), eq(viewerMemberships.role, 'manager')),
        ),
      )
      .limit(1);
    return sharedBuildings.length > 0;
  },
};
