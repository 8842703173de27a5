import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Database } from '../../../context';
import { definePreparedQuery, type Placeholders } from '../../../db/prepared-query';
import { buildings } from '../../buildings/tables';
import type { MembershipKey } from '../../members/queries';
import { memberships } from '../../members/tables';
import { calendarFeeds, type CalendarFeedRow } from '../tables';

function matchFeed({ userId, buildingId }: MembershipKey): SQL | undefined {
  return and(eq(calendarFeeds.userId, userId), eq(calendarFeeds.buildingId, buildingId));
}

export async function findFeed(
  db: Database,
  key: MembershipKey,
): Promise<CalendarFeedRow | undefined> {
  const [row] = await db.select().from(calendarFeeds).where(matchFeed(key));
  return row;
}

const activeFeedQuery = definePreparedQuery(
  'find_active_feed',
  (db, { tokenHash }: Placeholders<{ tokenHash: string }>) =>
    db
      .select({ ...getTableColumns(calendarFeeds), buildingName: buildings.name })
      .from(calendarFeeds)
      .innerJoin(buildings, eq(buildings.id, calendarFeeds.buildingId))
      .innerJoin(
        memberships,
        and(eq(memberships.buildingId, buildings.id), eq(memberships.userId, calendarFeeds.userId)),
      )
      .where(and(eq(calendarFeeds.tokenHash, tokenHash), eq(memberships.status, 'active'))),
);

/** Finds the feed only while its owner is an active member. */
export async function findFeedByTokenHash(
  db: Database,
  tokenHash: string,
): Promise<(CalendarFeedRow & { buildingName: string }) | undefined> {
  const [row] = await activeFeedQuery(db, { tokenHash });
  return row;
}

export async function upsertFeed(db: Database, feed: CalendarFeedRow): Promise<void> {
  await db
    .insert(calendarFeeds)
    .values(feed)
    .onConflictDoUpdate({ target: [calendarFeeds.userId, calendarFeeds.buildingId], set: feed });
}

export async function deleteMemberFeed(db: Database, key: MembershipKey): Promise<void> {
  await db.delete(calendarFeeds).where(matchFeed(key));
}

export async function deleteUserFeeds(db: Database, userId: string): Promise<void> {
  await db.delete(calendarFeeds).where(eq(calendarFeeds.userId, userId));
}
