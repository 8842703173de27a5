import { and, eq, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { definePreparedQuery, type Placeholders } from '../../db/prepared-query';
import type { AttachmentType } from '../media/attachment-type';
import { memberships } from '../members/tables';
import { users } from './tables';

const viewerMemberships = alias(memberships, 'viewer_memberships');

const sharedBuildingsQuery = definePreparedQuery(
  'list_shared_buildings',
  (db, { userId, viewerId }: Placeholders<{ userId: string; viewerId: string }>) =>
    db
      .select({ buildingId: memberships.buildingId })
      .from(memberships)
      .innerJoin(viewerMemberships, eq(viewerMemberships.buildingId, memberships.buildingId))
      .where(
        and(
          eq(memberships.userId, userId),
          eq(viewerMemberships.userId, viewerId),
          eq(viewerMemberships.status, 'active'),
          or(eq(memberships.status, 'active'), eq(viewerMemberships.role, 'manager')),
        ),
      ),
);

/** Seen by its user, by fellow active members, and by the managers whose member lists name them. */
export const profilePhotoAttachment: AttachmentType = {
  name: 'profile_photo',
  purpose: 'photo',
  recordIdColumn: users.id,
  canView: async (db, { userId: viewerId }, userId) =>
    viewerId === userId || (await sharedBuildingsQuery(db, { userId, viewerId })).length > 0,
};
