import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import type { BookingRecord } from '@lintel/core/contract/bookings';
import { ApiError } from '@lintel/core/contract/errors';
import type { WaitlistEntryRecord } from '@lintel/core/contract/parking';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { pickParkingSpace } from '@lintel/core/rules/parking';
import { getEnclosingRange } from '@lintel/core/rules/time-ranges';
import { getGrantRange, getLatestExpiry } from '@lintel/core/rules/waitlist';
import { min } from 'date-fns/min';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { BuildingTransaction } from '../../../context';
import { targetManagers, targetUsers } from '../../../socket/audience';
import { getBuildingRules } from '../../buildings/queries';
import { isActiveMember, type MembershipKey } from '../../members/queries';
import { recordUnmetParkingRequests } from '../../usage/operations';
import { listNearbyParking } from '../queries/parking-dates';
import { loadScheduleSnapshot } from '../queries/schedule-snapshot';
import {
  listBuildingWaitlist,
  listOwnWaitlistEntries,
  listWaitingUserIds,
  upsertWaitlistEntry,
  type EntryFilter,
  type QueuedEntry,
} from '../queries/waitlist';
import { waitlistEntries } from '../tables';
import { notifyOfExpiredEntries, notifyOwners } from './booking-notifications';
import { createReservationPlan } from './reservation-plan';
import {
  checkOpeningHours,
  checkParkingLimits,
  checkTimeRules,
  createNotMemberError,
} from './reservation-rules';

/** Also tells the other users who wait on those dates, since their positions change. */
async function deleteEntries(
  { db, publishEvent }: BuildingTransaction,
  buildingId: string,
  condition: SQL | undefined,
): Promise<void> {
  const deletedEntries = await db
    .delete(waitlistEntries)
    .where(and(eq(waitlistEntries.buildingId, buildingId), condition))
    .returning();
  if (deletedEntries.length === 0) return;
  const dates = deletedEntries.map(({ date }) => date);
  const userIds = [
    ...deletedEntries.map(({ userId }) => userId),
    ...(await listWaitingUserIds(db, buildingId, dates)),
  ];
  publishEvent(targetUsers(userIds), 'waitlist:changed', { buildingId });
  publishEvent(targetManagers(buildingId), 'board:changed', { buildingId });
}

/** Returns the ids of the entries that got a space. */
async function grantSpaces(
  transaction: BuildingTransaction,
  buildingId: string,
  entries: QueuedEntry[],
): Promise<string[]> {
  if (entries.length === 0) return [];
  const { db, clock } = transaction;
  const snapshot = await loadScheduleSnapshot(db, buildingId, getEnclosingRange(entries));
  const candidates = entries
    .map((entry) => ({ ...entry, ...getGrantRange(entry, clock.now()) }))
    .filter((entry) => pickParkingSpace(snapshot.listSchedules(entry.userId), entry));
  if (candidates.length === 0) return [];

  const userIds = candidates.map(({ userId }) => userId);
  const plan = await createReservationPlan(transaction, snapshot, userIds);
  const bookingByEntryId = new Map<string, BookingRecord>();
  for (const entry of candidates) {
    try {
      const request = { ...entry, id: randomUUID(), resourceId: null, title: null };
      bookingByEntryId.set(entry.id, plan.addBooking(request));
    } catch (error) {
      // The entry stays if earlier ones took its spaces, or if a rule forbids the booking at present.
      if (!(error instanceof ApiError)) throw error;
    }
  }
  await plan.saveBookings(transaction);
  await notifyOwners(transaction, 'space_granted', [...bookingByEntryId.values()]);
  return [...bookingByEntryId.keys()];
}

/**
 * Grants each free space to the earliest entry that it fits, and deletes the entries that are
 * granted, expired or superseded by another parking booking. Needs the exclusive lock.
 */
export async function serveWaitlist(
  transaction: BuildingTransaction,
  buildingId: string,
  filter: EntryFilter = {},
): Promise<void> {
  const { db, clock } = transaction;
  const entries = await listBuildingWaitlist(db, buildingId, filter);
  const now = clock.now();
  const supersededEntries = entries.filter(({ heldBookingId }) => heldBookingId);
  const unmetEntries = entries.filter(({ heldBookingId }) => !heldBookingId);
  const expiredEntries = unmetEntries.filter(({ expiresAt }) => expiresAt <= now);
  const waitingEntries = unmetEntries.filter(({ expiresAt }) => expiresAt > now);

  await recordUnmetParkingRequests(transaction, buildingId, expiredEntries);
  await notifyOfExpiredEntries(transaction, buildingId, expiredEntries);
  const finishedEntryIds = [
    ...[...supersededEntries, ...expiredEntries].map(({ id }) => id),
    ...(await grantSpaces(transaction, buildingId, waitingEntries)),
  ];
  if (finishedEntryIds.length > 0) {
    await deleteEntries(transaction, buildingId, inArray(waitlistEntries.id, finishedEntryIds));
  }
}

/**
 * Precedes every change that can take a parking space, because the passing of time alone can make
 * a space fit an entry that has started. No other entry can have become grantable.
 */
export function serveDueEntries(
  transaction: BuildingTransaction,
  buildingId: string,
): Promise<void> {
  return serveWaitlist(transaction, buildingId, { dueAt: transaction.clock.now() });
}

/**
 * Returns null if a space was free and has been granted. A closure does not prevent joining,
 * because it can end early.
 */
export async function joinWaitlist(
  transaction: BuildingTransaction,
  owner: MembershipKey,
  { start, end, feature, expiresAt: requestedExpiry = end }: ParsedInput<'joinWaitlist'>,
): Promise<WaitlistEntryRecord | null> {
  const { db, clock, publishEvent } = transaction;
  const { buildingId, userId } = owner;
  const rules = await getBuildingRules(db, buildingId);
  const now = clock.now();
  const date = getLocalDate(start, rules.timezone);
  const expiresAt = min([requestedExpiry, getLatestExpiry({ start, end })]);
  const entry = { buildingId, userId, date, start, end, feature, expiresAt };

  // Read under the lock: a removal can have committed since authorization.
  if (!(await isActiveMember(db, owner))) throw createNotMemberError(owner);
  checkTimeRules(entry, now, rules.timezone);
  checkOpeningHours(entry, rules);
  if (expiresAt <= now) {
    throw new ApiError('in_the_past', `expiresAt ${expiresAt.toISOString()} has passed`);
  }
  const nearbyParking = await listNearbyParking(db, buildingId, [userId], entry, rules.timezone);
  checkParkingLimits(entry, nearbyParking, rules);

  await upsertWaitlistEntry(db, entry);
  publishEvent(targetUsers([userId]), 'waitlist:changed', { buildingId });
  publishEvent(targetManagers(buildingId), 'board:changed', { buildingId });
  await serveDueEntries(transaction, buildingId);
  await serveWaitlist(transaction, buildingId, { userId });
  const ownEntries = await listOwnWaitlistEntries(db, owner, now);
  return ownEntries.find((ownEntry) => ownEntry.date === date) ?? null;
}

/** Without `entryId`, deletes all of the owner's entries in the building. */
export function leaveWaitlist(
  transaction: BuildingTransaction,
  { buildingId, userId }: MembershipKey,
  entryId?: string,
): Promise<void> {
  const matchesId = entryId ? eq(waitlistEntries.id, entryId) : undefined;
  return deleteEntries(transaction, buildingId, and(eq(waitlistEntries.userId, userId), matchesId));
}
