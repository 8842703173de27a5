import type { NotificationRecord } from '@lintel/core/contract/notifications';
import type { Page, PageInput } from '@lintel/core/contract/schemas';
import type { NotificationKind } from '@lintel/core/notifications/kind';
import { notificationKinds } from '@lintel/core/notifications/registry';
import { and, count, desc, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../../context';
import { requireFirstRow } from '../../../db/errors';
import {
  createPage,
  getPageValues,
  instantCursorSchema,
  matchNextRows,
  type PageValues,
} from '../../../db/pagination';
import { definePreparedQuery, type Placeholders } from '../../../db/prepared-query';
import { selectIfUserShown } from '../../accounts/shown-user';
import { users } from '../../accounts/tables';
import { buildings } from '../../buildings/tables';
import { memberships } from '../../members/tables';
import { notifications } from '../tables';

export interface NotificationKey {
  userId: string;
  notificationId: string;
}

type NotificationValues = Omit<typeof notifications.$inferSelect, 'userId' | 'count' | 'readAt'>;

// A removal deletes the member's rows; this join also hides one that was sent at the same moment.
const activeMembershipJoin = and(
  eq(memberships.buildingId, notifications.buildingId),
  eq(memberships.userId, notifications.userId),
  eq(memberships.status, 'active'),
);

/**
 * Inserts one row per user, or replaces the user's row with the same id. `userIds` must be sorted,
 * so that concurrent calls lock rows in the same order.
 */
export function upsertNotifications(
  db: Database,
  userIds: string[],
  { id, buildingId, kind, actorId, facts, createdAt }: NotificationValues,
): Promise<{ userId: string; count: number }[]> {
  const collapses = and(isNull(notifications.readAt), eq(notifications.kind, kind));
  return db
    .insert(notifications)
    .select(
      sql`select ${id}, user_id, ${buildingId}, ${kind}, ${actorId}, ${JSON.stringify(facts)},
        1 as count, ${createdAt}, null as read_at
        from unnest(${sql.param(userIds)}::uuid[]) as user_id`,
    )
    .onConflictDoUpdate({
      target: [notifications.id, notifications.userId],
      set: {
        kind,
        actorId,
        facts,
        count: sql`case when ${collapses} then ${notifications.count} + 1 else 1 end`,
        createdAt,
        readAt: null,
      },
    })
    .returning({ userId: notifications.userId, count: notifications.count });
}

/** Inserts new notifications of one kind, each with its own id, user and facts. */
export async function insertNotifications(
  db: Database,
  entries: Pick<typeof notifications.$inferSelect, 'id' | 'userId' | 'facts'>[],
  { buildingId, kind, actorId, createdAt }: Omit<NotificationValues, 'id' | 'facts'>,
): Promise<void> {
  await db.insert(notifications).select(
    sql`select id, "userId", ${buildingId}, ${kind}, ${actorId}, facts,
      1 as count, ${createdAt}, null as read_at
      from jsonb_to_recordset(${JSON.stringify(entries)}) as (id uuid, "userId" uuid, facts jsonb)`,
  );
}

interface NotificationFilter extends PageValues {
  userId: string;
  notificationId?: string;
}

const notificationsQuery = definePreparedQuery(
  'list_notifications',
  (db, filter: Placeholders<NotificationFilter>) =>
    db
      .select({
        id: notifications.id,
        kind: notifications.kind,
        buildingId: notifications.buildingId,
        buildingName: buildings.name,
        timezone: buildings.timezone,
        actorName: selectIfUserShown(users.displayName),
        facts: notifications.facts,
        count: notifications.count,
        createdAt: notifications.createdAt,
        readAt: notifications.readAt,
      })
      .from(notifications)
      .innerJoin(memberships, activeMembershipJoin)
      .innerJoin(buildings, eq(buildings.id, notifications.buildingId))
      .leftJoin(users, eq(users.id, notifications.actorId))
      .where(
        and(
          eq(notifications.userId, filter.userId),
          filter.notificationId && eq(notifications.id, filter.notificationId),
          matchNextRows([notifications.createdAt, notifications.id], 'descending', filter),
        ),
      )
      .orderBy(desc(notifications.createdAt), desc(notifications.id))
      .limit(filter.rowLimit),
);

async function loadNotifications(
  db: Database,
  filter: NotificationFilter,
): Promise<NotificationRecord[]> {
  const rows = await notificationsQuery(db, filter);
  return rows.map((row) => {
    const kind: NotificationKind = notificationKinds[row.kind];
    return { category: kind.category, path: kind.getPath(row.facts), ...row };
  });
}

export async function listNotifications(
  db: Database,
  userId: string,
  { cursor, limit }: PageInput,
): Promise<Page<NotificationRecord>> {
  const page = getPageValues({ cursor, limit }, instantCursorSchema);
  const rows = await loadNotifications(db, { userId, ...page });
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export async function findNotification(
  db: Database,
  { userId, notificationId }: NotificationKey,
): Promise<NotificationRecord | undefined> {
  const [row] = await loadNotifications(db, { userId, notificationId, rowLimit: 1 });
  return row;
}

const unreadCountQuery = definePreparedQuery(
  'count_unread_notifications',
  (db, { userId }: Placeholders<{ userId: string }>) =>
    db
      .select({ count: count() })
      .from(notifications)
      .innerJoin(memberships, activeMembershipJoin)
      .where(and(eq(notifications.userId, userId), isNull(notifications.readAt))),
);

export async function countUnreadNotifications(
  db: Database,
  userId: string,
): Promise<{ count: number }> {
  return requireFirstRow(await unreadCountQuery(db, { userId }));
}
