import { randomUUID } from 'node:crypto';
import { skipReasonSchema, type Occurrence } from '@lintel/core/contract/booking-series';
import { ApiError } from '@lintel/core/contract/errors';
import { getLastStartDate } from '@lintel/core/rules/booking-rules';
import type { LocalDate } from '@lintel/core/rules/building-time';
import { getOccurrenceRange, listOccurrenceDates } from '@lintel/core/rules/recurrence';
import type { BuildingTransaction } from '../../../context';
import { updateSeries } from '../queries/series';
import type { SeriesRow } from '../tables';
import { chooseParkingSpace } from './choose-parking-space';
import {
  checkReservation,
  reserveResource,
  type CheckContext,
  type Reservation,
} from './reserve-resource';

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
      const reason = error instanceof ApiError && skipReasonSchema.safeParse(error.code).data;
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
  return processDueOccurrences(context, series, timezone, (reservation) =>
    checkReservation(context, reservation),
  );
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
