import type { Role } from '@lintel/core/contract/members';
import {
  notificationCategories,
  type Delivery,
  type NotificationCategory,
} from '@lintel/core/notifications/categories';
import { and, eq, ne, or, sql } from 'drizzle-orm';
import type { Database } from '../../../context';
import { definePreparedQuery, matchAnyId, type Placeholders } from '../../../db/prepared-query';
import { users } from '../../accounts/tables';
import { shownUserJoin } from '../../members/queries';
import { memberships } from '../../members/tables';
import { notificationSettings } from '../tables';

export interface RecipientFilter {
  buildingId: string;
  /** User ids, or a group within the building. */
  to: string[] | 'managers' | 'members';
  /** The user who caused the notification. They are never a recipient. */
  actorId?: string;
}

export interface Recipient extends Delivery {
  userId: string;
}

interface RecipientValues {
  buildingId: string;
  category: NotificationCategory;
  defaultAlert: boolean;
  defaultEmail: boolean;
  isOptIn?: true;
  isRemoved?: true;
  userIds?: string[];
  role?: Role;
  actorId?: string;
}

const recipientsQuery = definePreparedQuery(
  'list_recipients',
  (db, values: Placeholders<RecipientValues>) => {
    const { buildingId, category, defaultAlert, defaultEmail, userIds, role, actorId } = values;
    const alert = sql<boolean>`coalesce(${notificationSettings.alert}, ${defaultAlert})`;
    const email = sql<boolean>`(${users.emailConfirmed} and coalesce(${notificationSettings.email}, ${defaultEmail}))`;
    return db
      .select({ userId: memberships.userId, alert, email })
      .from(memberships)
      .innerJoin(users, shownUserJoin)
      .leftJoin(
        notificationSettings,
        and(eq(notificationSettings.userId, users.id), eq(notificationSettings.category, category)),
      )
      .where(
        and(
          eq(memberships.buildingId, buildingId),
          eq(memberships.status, values.isRemoved ? 'removed' : 'active').inlineParams(),
          userIds && matchAnyId(memberships.userId, userIds),
          role && eq(memberships.role, role),
          actorId && ne(memberships.userId, actorId),
          values.isOptIn && or(notificationSettings.alert, notificationSettings.email),
        ),
      )
      .orderBy(memberships.userId);
  },
);

/**
 * Lists active members with no pending deletion, in id order, each with their settings applied.
 * With `isRemoved`, it lists former members instead.
 */
export function listRecipients(
  db: Database,
  category: NotificationCategory,
  { buildingId, to, actorId, isRemoved }: RecipientFilter & { isRemoved?: true },
): Promise<Recipient[]> {
  const { defaults, isOptIn } = notificationCategories[category];
  return recipientsQuery(db, {
    buildingId,
    category,
    defaultAlert: defaults.alert,
    defaultEmail: defaults.email,
    isOptIn: isOptIn || undefined,
    isRemoved,
    userIds: Array.isArray(to) ? to : undefined,
    role: to === 'managers' ? 'manager' : undefined,
    actorId,
  });
}
