import type { WaitlistEntryRecord } from '@lintel/core/contract/parking';
import type { LocalDate } from '@lintel/core/rules/building-time';
import {
  and,
  count,
  eq,
  getTableColumns,
  gt,
  inArray,
  lte,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../../context';
import { definePreparedQuery, type Placeholders } from '../../../db/prepared-query';
import type { MembershipKey } from '../../members/queries';
import { bookings, isConfirmed, waitlistEntries, type WaitlistRow } from '../tables';

export interface QueuedEntry extends WaitlistRow {
  /** The user's confirmed parking booking on the entry's date. */
  heldBookingId: string | null;
}

export interface EntryFilter {
  userId?: string;
  /** Selects the entries that have started or expired at this time. */
  dueAt?: Date;
}

function matchDueEntries(now: Date | Placeholder): SQL | undefined {
  return or(lte(waitlistEntries.start, now), lte(waitlistEntries.expiresAt, now));
}

const buildingWaitlistQuery = definePreparedQuery(
  'list_building_waitlist',
  (db, values: Placeholders<EntryFilter & { buildingId: string }>) =>
    db
      .select({ ...getTableColumns(waitlistEntries), heldBookingId: bookings.id })
      .from(waitlistEntries)
      .leftJoin(
        bookings,
        and(
          eq(bookings.userId, waitlistEntries.userId),
          eq(bookings.buildingId, waitlistEntries.buildingId),
          eq(bookings.parkingDate, waitlistEntries.date),
          isConfirmed,
        ),
      )
      .where(
        and(
          eq(waitlistEntries.buildingId, values.buildingId),
          values.userId && eq(waitlistEntries.userId, values.userId),
          values.dueAt && matchDueEntries(values.dueAt),
        ),
      )
      .orderBy(waitlistEntries.sequence),
);

/** In the order of joining. */
export function listBuildingWaitlist(
  db: Database,
  buildingId: string,
  filter: EntryFilter,
): Promise<QueuedEntry[]> {
  return buildingWaitlistQuery(db, { buildingId, ...filter });
}

const ownEntriesQuery = definePreparedQuery(
  'list_own_waitlist_entries',
  (db, values: Placeholders<MembershipKey & { now: Date }>) => {
    const { userId, sequence, ...columns } = getTableColumns(waitlistEntries);
    const competitors = alias(waitlistEntries, 'competitors');
    return db
      .select({ ...columns, position: count() })
      .from(waitlistEntries)
      .innerJoin(
        competitors,
        and(
          eq(competitors.buildingId, columns.buildingId),
          eq(competitors.date, columns.date),
          lte(competitors.sequence, sequence),
          gt(competitors.expiresAt, values.now),
          // An entry without a feature can also be granted a space with a charger.
          sql`coalesce(${competitors.feature}, 'evCharger') = coalesce(${columns.feature}, 'evCharger')`,
        ),
      )
      .where(
        and(
          eq(userId, values.userId),
          eq(columns.buildingId, values.buildingId),
          gt(columns.expiresAt, values.now),
        ),
      )
      .groupBy(columns.id)
      .orderBy(columns.date);
  },
);

export function listOwnWaitlistEntries(
  db: Database,
  { buildingId, userId }: MembershipKey,
  now: Date,
): Promise<WaitlistEntryRecord[]> {
  return ownEntriesQuery(db, { buildingId, userId, now });
}

/** An existing entry for the date keeps its `sequence`, and with it its position. */
export async function upsertWaitlistEntry(
  db: Database,
  entry: Omit<WaitlistRow, 'id' | 'sequence'>,
): Promise<void> {
  const { userId, buildingId, date } = waitlistEntries;
  await db
    .insert(waitlistEntries)
    .values(entry)
    .onConflictDoUpdate({ target: [userId, buildingId, date], set: entry });
}

export async function listWaitingUserIds(
  db: Database,
  buildingId: string,
  dates: LocalDate[],
): Promise<string[]> {
  const rows = await db
    .selectDistinct({ userId: waitlistEntries.userId })
    .from(waitlistEntries)
    .where(and(eq(waitlistEntries.buildingId, buildingId), inArray(waitlistEntries.date, dates)));
  return rows.map(({ userId }) => userId);
}

/** The buildings with an entry that has started or expired. */
export async function listBuildingsWithDueEntries(db: Database, now: Date): Promise<string[]> {
  const rows = await db
    .selectDistinct({ buildingId: waitlistEntries.buildingId })
    .from(waitlistEntries)
    .where(matchDueEntries(now));
  return rows.map(({ buildingId }) => buildingId);
}
