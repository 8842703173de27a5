import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import type { BookingRecord } from '@lintel/core/contract/bookings';
import { ApiError } from '@lintel/core/contract/errors';
import type { ServerContext } from '../../../context';
import type { MembershipKey } from '../../members/queries';
import { getResource } from '../../resources/queries';
import { findOwnBooking } from '../queries/bookings';
import { runBuildingTransaction } from './building-transaction';
import { reserveResource } from './reserve-resource';

export async function createBooking(
  context: ServerContext,
  { buildingId, userId }: MembershipKey,
  { id, resourceId, start, end, title }: ParsedInput<'createBooking'>,
): Promise<BookingRecord> {
  const { type } = await getResource(context.db, buildingId, resourceId);
  const reservation = {
    id: id ?? randomUUID(),
    buildingId,
    userId,
    resourceId,
    start,
    end,
    title: title || null,
  };
  try {
    return await runBuildingTransaction(
      context,
      buildingId,
      (transaction) => reserveResource(transaction, reservation),
      type === 'parking' ? 'exclusive' : 'shared',
    );
  } catch (error) {
    // A retry of a request that succeeded gets its booking, whichever rule it would violate now.
    const earlierBooking =
      id && error instanceof ApiError && (await findOwnBooking(context.db, reservation, id));
    if (earlierBooking) return earlierBooking;
    throw error;
  }
}
