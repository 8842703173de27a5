import type { NotificationRecord } from '@lintel/core/contract/notifications';
import type { Page, PageInput } from '@lintel/core/contract/schemas';
import type { NotificationKind } from '@lintel/core/notifications/kind';
import { notificationKinds } from '@lintel/core/notifications/registry';
import { and, count, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../../context';
import { requireFirstRow } from '../../../db/errors';
import { createPage, decodeCursor, instantCursorSchema } from '../../../db/pagination';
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

async function selectNotifications(
  db: Database,
  userId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<NotificationRecord[]> {
  const rows = await db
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
    .where(and(eq(notifications.userId, userId), condition))
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(limit);
  return rows.map((row) => {
    const kind: NotificationKind = notificationKinds[row.kind];
    return { ...row, category: kind.category, path: kind.getPath(row.facts) };
  });
}

export async function listNotifications(
  db: Database,
  userId: string,
  { cursor, limit }: PageInput,
): Promise<Page<NotificationRecord>> {
  const key = decodeCursor(cursor, instantCursorSchema);
  const isOlder = key && sql`${[notifications.createdAt, notifications.id]} < ${key}`;
  const rows = await selectNotifications(db, userId, isOlder, limit + 1);
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export async function findNotification(
  db: Database,
  { userId, notificationId }: NotificationKey,
): Promise<NotificationRecord | undefined> {
  const [row] = await selectNotifications(db, userId, eq(notifications.id, notificationId), 1);
  return row;
}

export async function countUnreadNotifications(
  db: Database,
  userId: string,
): Promise<{ count: number }> {
  return requireFirstRow(
    await db
      .select({ count: count() })
      .from(notifications)
      .innerJoin(memberships, activeMembershipJoin)
      .where(and(eq(notifications.userId, userId), isNull(notifications.readAt))),
  );
}
