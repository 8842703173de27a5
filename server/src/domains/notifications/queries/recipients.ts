import {
  notificationCategories,
  type Delivery,
  type NotificationCategory,
} from '@lintel/core/notifications/categories';
import { and, eq, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../../context';
import { users } from '../../accounts/tables';
import { visibleUserJoin } from '../../members/queries';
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

function matchAddressees(to: RecipientFilter['to']): SQL | undefined {
  if (to === 'members') return undefined;
  if (to === 'managers') return eq(memberships.role, 'manager');
  return sql`${memberships.userId} = any(${sql.param(to)})`;
}

/** Lists active members with no pending deletion, in id order, each with their settings applied. */
export function listRecipients(
  db: Database,
  category: NotificationCategory,
  { buildingId, to, actorId }: RecipientFilter,
): Promise<Recipient[]> {
  const { defaults, isOptIn } = notificationCategories[category];
  const alert = sql<boolean>`coalesce(${notificationSettings.alert}, ${defaults.alert})`;
  const email = sql<boolean>`(${users.emailConfirmed} and coalesce(${notificationSettings.email}, ${defaults.email}))`;
  return db
    .select({ userId: memberships.userId, alert, email })
    .from(memberships)
    .innerJoin(users, visibleUserJoin)
    .leftJoin(
      notificationSettings,
      and(eq(notificationSettings.userId, users.id), eq(notificationSettings.category, category)),
    )
    .where(
      and(
        eq(memberships.buildingId, buildingId),
        eq(memberships.status, 'active'),
        matchAddressees(to),
        actorId ? ne(memberships.userId, actorId) : undefined,
        isOptIn ? or(notificationSettings.alert, notificationSettings.email) : undefined,
      ),
    )
    .orderBy(memberships.userId);
}
