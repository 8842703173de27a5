import { ApiError } from '@lintel/core/contract/errors';
import { addLocalDays, getLocalDate, type LocalDate } from '@lintel/core/rules/building-time';
import { addElapsedDays } from '@lintel/core/rules/time-ranges';
import { eq } from 'drizzle-orm';
import type { BuildingTransaction } from '../../../context';
import { insertInBatches } from '../../../db/batch-insert';
import { targetMembers } from '../../../socket/audience';
import { listParkingSince, setParkingDates, type DatedParking } from '../queries/parking-dates';
import { waitlistEntries, type WaitlistRow } from '../tables';
import { notifyOfExpiredEntries } from './booking-notifications';

/** Covers the current week in any time zone. No rule reads an older `parkingDate`. */
const RECOMPUTED_DAYS = 10;
/** Also covers the older bookings with which a recomputed date can collide. */
const LOADED_DAYS = RECOMPUTED_DAYS + 5;

function getDayKey(userId: string, date: LocalDate | null): string {
  return `${userId} ${date}`;
}

function checkOneBookingPerDay(upcomingBookings: DatedParking[], timezone: string): void {
  const usedKeys = new Set<string>();
  const nameByUserId = new Map<string, string>();
  for (const { userId, ownerName, start } of upcomingBookings) {
    const key = getDayKey(userId, getLocalDate(start, timezone));
    if (usedKeys.has(key)) nameByUserId.set(userId, ownerName);
    usedKeys.add(key);
  }
  if (nameByUserId.size === 0) return;
  throw new ApiError(
    'time_zone_conflict',
    `In timezone ${timezone}, each of memberNames would have two parking bookings on one date`,
    { memberNames: [...nameByUserId.values()].toSorted() },
  );
}

async function recomputeParkingDates(
  { db, clock }: BuildingTransaction,
  buildingId: string,
  timezone: string,
): Promise<void> {
  const now = clock.now();
  const latestFirst = await listParkingSince(db, buildingId, addElapsedDays(now, -LOADED_DAYS));
  const upcomingBookings = latestFirst.filter(({ end }) => end > now);
  checkOneBookingPerDay(upcomingBookings, timezone);

  const firstRecomputedDate = addLocalDays(getLocalDate(now, timezone), -RECOMPUTED_DAYS);
  const keepsDate = ({ parkingDate }: DatedParking): boolean =>
    parkingDate !== null && parkingDate < firstRecomputedDate;
  const usedKeys = new Set(
    latestFirst.filter(keepsDate).map(({ userId, parkingDate }) => getDayKey(userId, parkingDate)),
  );
  const dateByBookingId = new Map<string, LocalDate | null>();
  const recomputedBookings = latestFirst.filter((booking) => !keepsDate(booking));
  for (const { id, userId, start, parkingDate } of recomputedBookings) {
    const date = getLocalDate(start, timezone);
    const key = getDayKey(userId, date);
    // The unique index admits one booking per date, so an ended one gives way to a later one.
    const newDate = usedKeys.has(key) ? null : date;
    if (newDate !== parkingDate) dateByBookingId.set(id, newDate);
    usedKeys.add(key);
  }
  await setParkingDates(db, dateByBookingId);
}

/** Of a user's entries that now fall on one date, the one that joined first stays. */
async function recomputeWaitlistDates(
  transaction: BuildingTransaction,
  buildingId: string,
  timezone: string,
): Promise<void> {
  const { db } = transaction;
  // The unique index is checked row by row, so the rows are replaced instead of updated.
  const entries = await db
    .delete(waitlistEntries)
    .where(eq(waitlistEntries.buildingId, buildingId))
    .returning();
  const entryByDay = new Map<string, WaitlistRow>();
  const droppedEntries: WaitlistRow[] = [];
  for (const entry of entries.toSorted((a, b) => a.sequence - b.sequence)) {
    const date = getLocalDate(entry.start, timezone);
    const key = getDayKey(entry.userId, date);
    if (entryByDay.has(key)) droppedEntries.push(entry);
    else entryByDay.set(key, { ...entry, date });
  }
  await notifyOfExpiredEntries(transaction, buildingId, droppedEntries);
  await insertInBatches(db, waitlistEntries, [...entryByDay.values()]);
}

/** Bookings and waitlist entries keep their instants, so the local dates stored with them move. */
export async function applyTimeZoneChange(
  transaction: BuildingTransaction,
  buildingId: string,
  timezone: string,
): Promise<void> {
  await recomputeParkingDates(transaction, buildingId, timezone);
  await recomputeWaitlistDates(transaction, buildingId, timezone);
  transaction.publishEvent(targetMembers(buildingId), 'bookings:changed', { buildingId });
}
