import { randomUUID } from 'node:crypto';
import {
  skipReasonSchema,
  type Occurrence,
  type SkipReason,
} from '@lintel/core/contract/booking-series';
import { ApiError } from '@lintel/core/contract/errors';
import { getLastStartDate } from '@lintel/core/rules/booking-rules';
import { getOccurrenceRange, listOccurrenceDates } from '@lintel/core/rules/recurrence';
import { getEnclosingRange } from '@lintel/core/rules/time-ranges';
import type { BuildingTransaction } from '../../../context';
import { loadScheduleSnapshot } from '../queries/schedule-snapshot';
import { updateSeries } from '../queries/series';
import type { SeriesRow } from '../tables';
import { createReservationPlan, type PlanContext, type ReservationPlan } from './reservation-plan';

function getSkipReason(error: unknown): SkipReason | undefined {
  if (!(error instanceof ApiError)) return undefined;
  const { closureReason } = error.details;
  return closureReason
    ? `closed_for_${closureReason}`
    : skipReasonSchema.safeParse(error.code).data;
}

/**
 * Plans each date that has entered the booking window since `processedThrough`, without writing.
 * No date is ever processed twice, so a cancelled or skipped occurrence does not return.
 */
export async function planDueOccurrences(
  context: PlanContext,
  series: SeriesRow,
  timezone: string,
): Promise<{ advancedSeries: SeriesRow; plan?: ReservationPlan }> {
  const { buildingId, userId, resourceId, feature, title } = series;
  const lastStartDate = getLastStartDate(context.clock.now(), timezone);
  if (lastStartDate <= series.processedThrough) return { advancedSeries: series };

  const skipReasons = { ...series.skipReasons };
  const advancedSeries = { ...series, skipReasons, processedThrough: lastStartDate };
  const fields = { buildingId, userId, resourceId, feature, title };
  const requests = listOccurrenceDates(series)
    .filter((date) => date > series.processedThrough && date <= lastStartDate)
    .map((date) => ({
      id: randomUUID(),
      occurrence: { series, date },
      ...fields,
      ...getOccurrenceRange(series, date, timezone),
    }));
  if (requests.length === 0) return { advancedSeries };

  const window = getEnclosingRange(requests);
  const snapshot = await loadScheduleSnapshot(context.db, buildingId, window, resourceId);
  const plan = await createReservationPlan(context, snapshot, [userId]);
  for (const request of requests) {
    try {
      plan.addBooking(request);
    } catch (error) {
      const reason = getSkipReason(error);
      if (!reason) throw error;
      skipReasons[request.occurrence.date] = reason;
    }
  }
  return { advancedSeries, plan };
}

export async function reserveDueOccurrences(
  transaction: BuildingTransaction,
  series: SeriesRow,
  timezone: string,
): Promise<SeriesRow> {
  const { advancedSeries, plan } = await planDueOccurrences(transaction, series, timezone);
  await plan?.saveBookings(transaction);
  const { skipReasons, processedThrough } = advancedSeries;
  await updateSeries(transaction.db, series.id, { skipReasons, processedThrough });
  return advancedSeries;
}

export function listOccurrences(series: SeriesRow): Occurrence[] {
  return listOccurrenceDates(series).map((date): Occurrence => {
    const reason = series.skipReasons[date];
    if (reason) return { date, status: 'skipped', reason };
    return { date, status: date > series.processedThrough ? 'scheduled' : 'booked' };
  });
}
