import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import type { BookingRecord } from '@lintel/core/contract/bookings';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import type { BuildingTransaction, Database, ServerContext } from '../../../context';
import type { MembershipKey } from '../../members/queries';
import { getResource } from '../../resources/queries';
import { findOwnBooking, type BookingOwner } from '../queries/bookings';
import { loadScheduleSnapshot } from '../queries/schedule-snapshot';
import { runLockedTransaction, runReservationTransaction } from './building-transaction';
import { createReservationPlan } from './reservation-plan';
import { checkTimeRules } from './reservation-rules';
import { reserveResource } from './reserve-resource';

/** A retry of a request that succeeded gets its booking, whichever rule it would violate now. */
async function getEarlierBookingOrThrow(
  db: Database,
  owner: MembershipKey,
  requestedId: string | undefined,
  error: unknown,
): Promise<BookingRecord> {
  const earlierBooking =
    requestedId && error instanceof ApiError && (await findOwnBooking(db, owner, requestedId));
  if (earlierBooking) return earlierBooking;
  throw error;
}

/** `onReserved` runs in the booking's transaction, and not for a retry. */
export async function createBooking(
  context: ServerContext,
  owner: MembershipKey & Pick<MemberCaller, 'resourceType'>,
  input: ParsedInput<'createBooking'>,
  onReserved?: (transaction: BuildingTransaction, booking: BookingRecord) => Promise<void>,
): Promise<BookingRecord> {
  const { buildingId, userId } = owner;
  const { id = randomUUID(), resourceId, start, end, title } = input;
  const reservation = { id, buildingId, userId, resourceId, start, end, title: title || null };
  const type = owner.resourceType ?? (await getResource(context.db, buildingId, resourceId)).type;

  async function saveBooking(transaction: BuildingTransaction): Promise<BookingRecord> {
    const booking = await reserveResource(transaction, reservation);
    await onReserved?.(transaction, booking);
    return booking;
  }

  try {
    if (type === 'parking') return await runReservationTransaction(context, owner, saveBooking);
    return await runLockedTransaction(context, buildingId, saveBooking, 'shared');
  } catch (error) {
    return getEarlierBookingOrThrow(context.db, owner, input.id, error);
  }
}

export async function bookAnySpace(
  context: ServerContext,
  owner: BookingOwner,
  input: ParsedInput<'bookAnySpace'>,
): Promise<BookingRecord> {
  const { buildingId, userId, timezone } = owner;
  const { id = randomUUID(), title } = input;
  const request = { ...input, id, userId, resourceId: null, title: title || null };
  try {
    return await runReservationTransaction(context, owner, async (transaction) => {
      // This also bounds the window of the snapshot.
      checkTimeRules(request, transaction.clock.now(), timezone);
      const snapshot = await loadScheduleSnapshot(transaction.db, buildingId, request);
      const plan = await createReservationPlan(transaction, snapshot, [userId]);
      const booking = plan.addBooking(request);
      await plan.saveBookings(transaction);
      return booking;
    });
  } catch (error) {
    return getEarlierBookingOrThrow(context.db, owner, input.id, error);
  }
}
