import { randomUUID } from 'node:crypto';
import {
  skipReasonSchema,
  type Occurrence,
  type SkipReason,
} from '@lintel/core/contract/booking-series';
import { ApiError } from '@lintel/core/contract/errors';
import { getLastStartDate } from '@lintel/core/rules/booking-rules';
import type { LocalDate } from '@lintel/core/rules/building-time';
import type { ParkingDay } from '@lintel/core/rules/parking';
import { getOccurrenceRange, listOccurrenceDates } from '@lintel/core/rules/recurrence';
import type { BuildingTransaction } from '../../../context';
import { updateSeries } from '../queries/series';
import type { SeriesRow } from '../tables';
import { checkWeeklyLimit } from './building-rules';
import { chooseParkingSpace } from './choose-parking-space';
import {
  checkReservation,
  reserveResource,
  type CheckContext,
  type Reservation,
} from './reserve-resource';

function getSkipReason(error: unknown): SkipReason | undefined {
  if (!(error instanceof ApiError)) return undefined;
  const { closureReason } = error.details;
  return closureReason
    ? `closed_for_${closureReason}`
    : skipReasonSchema.safeParse(error.code).data;
}

/**
 * Calls `reserveOccurrence` for each date that has entered the booking window since
 * `processedThrough`, and returns the advanced series. No date is ever processed twice, so a
 * cancelled or skipped occurrence does not return.
 */
async function processDueOccurrences(
  context: CheckContext,
  series: SeriesRow,
  timezone: string,
  reserveOccurrence: (reservation: Reservation, date: LocalDate) => Promise<unknown>,
): Promise<SeriesRow> {
  const { buildingId, userId, feature, title } = series;
  const lastStartDate = getLastStartDate(context.clock.now(), timezone);
  if (lastStartDate <= series.processedThrough) return series;

  const owner = { buildingId, userId, timezone };
  const skipReasons = { ...series.skipReasons };
  for (const date of listOccurrenceDates(series)) {
    if (date <= series.processedThrough || date > lastStartDate) continue;
    const range = getOccurrenceRange(series, date, timezone);
    try {
      const resourceId =
        series.resourceId ?? (await chooseParkingSpace(context, owner, { ...range, feature })).id;
      await reserveOccurrence({ ...owner, ...range, id: randomUUID(), resourceId, title }, date);
    } catch (error) {
      const reason = getSkipReason(error);
      if (!reason) throw error;
      skipReasons[date] = reason;
    }
  }
  return { ...series, skipReasons, processedThrough: lastStartDate };
}

/** Returns what `reserveDueOccurrences` would, without writing. */
export function checkDueOccurrences(
  context: CheckContext,
  series: SeriesRow,
  timezone: string,
): Promise<SeriesRow> {
  // The series' earlier dates are not stored, yet they count towards the weekly limit.
  const previewedDays: ParkingDay[] = [];
  return processDueOccurrences(context, series, timezone, async (reservation, date) => {
    const { resource, rules, parkingDays } = await checkReservation(context, reservation);
    if (resource.type !== 'parking') return;
    checkWeeklyLimit([...parkingDays, ...previewedDays], reservation, rules);
    previewedDays.push({ id: reservation.id, parkingDate: date });
  });
}

export async function reserveDueOccurrences(
  transaction: BuildingTransaction,
  series: SeriesRow,
  timezone: string,
): Promise<SeriesRow> {
  const advanced = await processDueOccurrences(transaction, series, timezone, (reservation, date) =>
    reserveResource(transaction, reservation, { series, date }),
  );
  const { skipReasons, processedThrough } = advanced;
  await updateSeries(transaction.db, series.id, { skipReasons, processedThrough });
  return advanced;
}

export function listOccurrences(series: SeriesRow): Occurrence[] {
  return listOccurrenceDates(series).map((date): Occurrence => {
    const reason = series.skipReasons[date];
    if (reason) return { date, status: 'skipped', reason };
    return { date, status: date > series.processedThrough ? 'scheduled' : 'booked' };
  });
}
