import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import type { BookingRecord } from '@lintel/core/contract/bookings';
import { ApiError } from '@lintel/core/contract/errors';
import type { WaitlistEntryRecord } from '@lintel/core/contract/parking';
import { getLocalDate } from '@lintel/core/rules/building-time';
import type { ResourceSchedule } from '@lintel/core/rules/schedules';
import { formatIsoRange } from '@lintel/core/rules/time-ranges';
import { getGrantRange, getLatestExpiry } from '@lintel/core/rules/waitlist';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { BuildingTransaction } from '../../../context';
import { targetManagers, targetUsers } from '../../../socket/audience';
import { getBuildingRules } from '../../buildings/queries';
import type { MembershipKey } from '../../members/queries';
import { sendNotification } from '../../notifications/operations/send-notification';
import { recordUnmetParkingRequest } from '../../usage/operations';
import { loadParkingSnapshot } from '../queries/availability';
import { isActiveMember } from '../queries/reservation';
import {
  listBuildingWaitlist,
  listOwnWaitlistEntries,
  listWaitingUserIds,
  upsertWaitlistEntry,
  type QueuedEntry,
} from '../queries/waitlist';
import { waitlistEntries } from '../tables';
import { notifyOwner } from './booking-notifications';
import { checkOpeningHours } from './building-rules';
import { findFreeSpace } from './choose-parking-space';
import {
  checkParkingLimit,
  checkTimeRules,
  createNotMemberError,
  reserveResource,
} from './reserve-resource';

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

/** Returns undefined if no free space fits, or if a rule forbids the booking at present. */
async function grantSpace(
  transaction: BuildingTransaction,
  entry: QueuedEntry,
  schedules: ResourceSchedule[],
): Promise<BookingRecord | undefined> {
  const request = { ...entry, ...getGrantRange(entry, transaction.clock.now()) };
  const space = await findFreeSpace(transaction.db, entry, schedules, request);
  if (!space) return undefined;
  try {
    const reservation = { ...request, id: randomUUID(), resourceId: space.id, title: null };
    return await reserveResource(transaction, reservation);
  } catch (error) {
    if (error instanceof ApiError) return undefined;
    throw error;
  }
}

/** Returns whether the entry is finished. A granted booking is added to `schedules`. */
async function serveEntry(
  transaction: BuildingTransaction,
  entry: QueuedEntry,
  schedules: ResourceSchedule[],
): Promise<boolean> {
  if (entry.heldBookingId) return true;
  if (entry.expiresAt <= transaction.clock.now()) {
    await recordUnmetParkingRequest(transaction, entry);
    await sendNotification(transaction, {
      kind: 'waitlist_expired',
      facts: formatIsoRange(entry),
      buildingId: entry.buildingId,
      to: [entry.userId],
    });
    return true;
  }
  const booking = await grantSpace(transaction, entry, schedules);
  if (!booking) return false;
  schedules.find(({ resource }) => resource.id === booking.resourceId)?.busyRanges.push(booking);
  await notifyOwner(transaction, 'space_granted', booking);
  return true;
}

/**
 * Grants each free space to the earliest entry that it fits, and deletes the entries that are
 * granted, expired or superseded by another parking booking. Needs the exclusive lock.
 */
export async function serveWaitlist(
  transaction: BuildingTransaction,
  buildingId: string,
): Promise<void> {
  const { db } = transaction;
  const entries = await listBuildingWaitlist(db, buildingId);
  if (entries.length === 0) return;
  const parking = await loadParkingSnapshot(db, buildingId, {
    start: min(entries.map(({ start }) => start)),
    end: max(entries.map(({ end }) => end)),
  });

  const finishedEntryIds: string[] = [];
  for (const entry of entries) {
    const schedules = parking.listSchedules(entry.userId);
    if (await serveEntry(transaction, entry, schedules)) finishedEntryIds.push(entry.id);
  }
  if (finishedEntryIds.length > 0) {
    await deleteEntries(transaction, buildingId, inArray(waitlistEntries.id, finishedEntryIds));
  }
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
  await checkParkingLimit(db, entry, rules);

  await upsertWaitlistEntry(db, entry);
  publishEvent(targetUsers([userId]), 'waitlist:changed', { buildingId });
  publishEvent(targetManagers(buildingId), 'board:changed', { buildingId });
  await serveWaitlist(transaction, buildingId);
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
