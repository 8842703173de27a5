import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import type { BookingRecord } from '@lintel/core/contract/bookings';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import type { BuildingTransaction, Database, ServerContext } from '../../../context';
import type { MembershipKey } from '../../members/queries';
import { getResource } from '../../resources/queries';
import { findOwnBooking, type BookingOwner } from '../queries/bookings';
import { runBuildingTransaction, runReservationTransaction } from './building-transaction';
import { chooseParkingSpace } from './choose-parking-space';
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
  { resourceType, ...owner }: MembershipKey & Pick<MemberCaller, 'resourceType'>,
  input: ParsedInput<'createBooking'>,
  onReserved?: (transaction: BuildingTransaction, booking: BookingRecord) => Promise<void>,
): Promise<BookingRecord> {
  const type =
    resourceType ?? (await getResource(context.db, owner.buildingId, input.resourceId)).type;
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
      ? runReservationTransaction(context, owner.buildingId, operation)
      : runBuildingTransaction(context, owner.buildingId, operation, 'shared');
  });
}

export function bookAnySpace(
  context: ServerContext,
  owner: BookingOwner,
  { id: requestedId, title, ...request }: ParsedInput<'bookAnySpace'>,
): Promise<BookingRecord> {
  return createIdempotently(context.db, owner, requestedId, (id) =>
    runReservationTransaction(context, owner.buildingId, async (transaction) => {
      const { id: resourceId } = await chooseParkingSpace(transaction, owner, request);
      const reservation = { ...owner, ...request, id, resourceId, title: title || null };
      return reserveResource(transaction, reservation);
    }),
  );
}
