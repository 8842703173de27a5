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
async function createIdempotently(
  db: Database,
  owner: MembershipKey,
  requestedId: string | undefined,
  createWithId: (id: string) => Promise<BookingRecord>,
): Promise<BookingRecord> {
  try {
    return await createWithId(requestedId ?? randomUUID());
  } catch (error) {
    const earlierBooking =
      requestedId && error instanceof ApiError && (await findOwnBooking(db, owner, requestedId));
    if (earlierBooking) return earlierBooking;
    throw error;
  }
}

/** `onReserved` runs in the booking's transaction, and not for a retry. */
export async function createBooking(
  context: ServerContext,
  owner: MembershipKey & Pick<MemberCaller, 'resourceType'>,
  input: ParsedInput<'createBooking'>,
  onReserved?: (transaction: BuildingTransaction, booking: BookingRecord) => Promise<void>,
): Promise<BookingRecord> {
  const type =
    owner.resourceType ?? (await getResource(context.db, owner.buildingId, input.resourceId)).type;
  return createIdempotently(context.db, owner, input.id, (id) => {
    const { buildingId, userId } = owner;
    const { resourceId, start, end, title } = input;
    const reservation = { id, buildingId, userId, resourceId, start, end, title: title || null };
    const operation = async (transaction: BuildingTransaction): Promise<BookingRecord> => {
      const booking = await reserveResource(transaction, reservation);
      await onReserved?.(transaction, booking);
      return booking;
    };
    return type === 'parking'
      ? runReservationTransaction(context, owner, operation)
      : runLockedTransaction(context, owner.buildingId, operation, 'shared');
  });
}

export function bookAnySpace(
  context: ServerContext,
  owner: BookingOwner,
  { id: requestedId, title, ...request }: ParsedInput<'bookAnySpace'>,
): Promise<BookingRecord> {
  const { buildingId, userId, timezone } = owner;
  return createIdempotently(context.db, owner, requestedId, (id) =>
    runReservationTransaction(context, owner, async (transaction) => {
      // This also bounds the window of the snapshot.
      checkTimeRules(request, transaction.clock.now(), timezone);
      const snapshot = await loadScheduleSnapshot(transaction.db, buildingId, request);
      const plan = await createReservationPlan(transaction, snapshot, [userId]);
      const booking = plan.addBooking({
        ...request,
        id,
        buildingId,
        userId,
        resourceId: null,
        title: title || null,
      });
      await plan.saveBookings(transaction);
      return booking;
    }),
  );
}
