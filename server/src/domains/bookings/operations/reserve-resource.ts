import type { BookingRecord } from '@lintel/core/contract/bookings';
import { ApiError } from '@lintel/core/contract/errors';
import type { BuildingTransaction } from '../../../context';
import { listNearbyParking } from '../queries/parking-dates';
import {
  hasOverlappingBooking,
  insertBooking,
  isBookingIdUsed,
  type NewBookingRow,
} from '../queries/reservation';
import { findReservationTarget } from '../queries/reservation-target';
import { publishBookingChange } from './booking-events';
import {
  buildBooking,
  checkRules,
  createNotMemberError,
  createOverlapError,
  type NewBooking,
  type Reservation,
} from './reservation-rules';

async function prepareBooking(
  { db, clock }: BuildingTransaction,
  reservation: Reservation,
): Promise<NewBooking> {
  const { buildingId, userId } = reservation;
  // Read under the lock: a removal, closure or new rule can have committed since authorization.
  const target = await findReservationTarget(db, reservation);
  if (!target) throw createNotMemberError(reservation);
  const nearbyParking =
    target.resource.type === 'parking'
      ? await listNearbyParking(db, buildingId, [userId], reservation, target.rules.timezone)
      : [];
  const now = clock.now();
  checkRules(reservation, target, nearbyParking, now);
  return buildBooking(reservation, target, now);
}

/** Checks every rule without writing. The result stays true only under the exclusive lock. */
export async function checkReservation(
  transaction: BuildingTransaction,
  reservation: Reservation,
): Promise<NewBookingRow> {
  const { row } = await prepareBooking(transaction, reservation);
  if (await hasOverlappingBooking(transaction.db, reservation)) throw createOverlapError();
  return row;
}

/** Checks every rule and inserts one booking. For several, see `createReservationPlan`. */
export async function reserveResource(
  transaction: BuildingTransaction,
  reservation: Reservation,
): Promise<BookingRecord> {
  const { db } = transaction;
  const { row, record } = await prepareBooking(transaction, reservation);
  // Under the shared lock only the constraint can decide a race, so the insert finds the overlap.
  if (!(await insertBooking(db, row))) {
    if (!(await isBookingIdUsed(db, row.id))) throw createOverlapError();
    throw new ApiError('id_conflict', `id ${row.id} belongs to another booking`);
  }
  publishBookingChange(transaction, record, 'reserved');
  return record;
}
