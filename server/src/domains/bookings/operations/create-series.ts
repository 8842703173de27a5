import { randomUUID } from 'node:crypto';
import type { HandlerResult, ParsedInput } from '@lintel/core/contract/api';
import { seriesSchema } from '@lintel/core/contract/bookings';
import { ApiError } from '@lintel/core/contract/errors';
import { getLastStartDate } from '@lintel/core/rules/booking-rules';
import { addLocalDays, getLocalDate, getMinuteOfDay } from '@lintel/core/rules/building-time';
import { getMaxLastDate, getOccurrenceRange } from '@lintel/core/rules/recurrence';
import { addElapsedDays, getDurationMinutes } from '@lintel/core/rules/time-ranges';
import type { ServerContext } from '../../../context';
import { getResource } from '../../resources/queries';
import type { BookingOwner } from '../queries/bookings';
import { findSeries, insertSeries, scheduleRenewalOffer } from '../queries/series';
import type { SeriesRow } from '../tables';
import { runReservationTransaction } from './building-transaction';
import { listOccurrences, planDueOccurrences, reserveDueOccurrences } from './occurrences';
import type { PlanContext } from './reservation-plan';
import { checkTimeRules } from './reservation-rules';

const RENEWAL_OFFER_LEAD_DAYS = 2;

/** Checks the rules of the series as a whole, and returns it with no date processed. */
async function buildSeries(
  { db, clock }: PlanContext,
  { buildingId, userId, timezone }: BookingOwner,
  input: ParsedInput<'createSeries'>,
): Promise<{ series: SeriesRow; isParking: boolean }> {
  const { resourceId = null, feature, intervalWeeks, lastDate } = input;
  const now = clock.now();
  const isParking =
    !resourceId || (await getResource(db, buildingId, resourceId)).type === 'parking';
  checkTimeRules(input, now, timezone);

  const firstDate = getLocalDate(input.start, timezone);
  const maxLastDate = isParking ? getLastStartDate(now, timezone) : getMaxLastDate(firstDate);
  if (lastDate > maxLastDate) {
    const code = isParking ? 'too_far_ahead' : 'series_too_long';
    throw new ApiError(code, `lastDate ${lastDate} is after ${maxLastDate}`);
  }
  if (lastDate < firstDate) {
    throw new ApiError('series_empty', `lastDate ${lastDate} is before ${firstDate}`);
  }

  const series = {
    id: input.id ?? randomUUID(),
    buildingId,
    userId,
    resourceId,
    feature,
    title: input.title || null,
    weekdays: [...new Set(input.weekdays)].toSorted(),
    intervalWeeks,
    firstDate,
    lastDate,
    startMinute: getMinuteOfDay(input.start, timezone),
    durationMinutes: getDurationMinutes(input),
    processedThrough: addLocalDays(firstDate, -1),
    skipReasons: {},
    offerRenewalAt: null,
  };
  return { series, isParking };
}

function describeSeries(series: SeriesRow): HandlerResult<'createSeries'> {
  return { ...seriesSchema.parse(series), occurrences: listOccurrences(series) };
}

export async function previewSeries(
  context: ServerContext,
  owner: BookingOwner,
  input: ParsedInput<'previewSeries'>,
): Promise<HandlerResult<'previewSeries'>> {
  const { series } = await buildSeries(context, owner, input);
  const { advancedSeries } = await planDueOccurrences(context, series, owner.timezone);
  return { occurrences: listOccurrences(advancedSeries) };
}

export function createSeries(
  context: ServerContext,
  owner: BookingOwner,
  input: ParsedInput<'createSeries'>,
): Promise<HandlerResult<'createSeries'>> {
  const { buildingId, userId, timezone } = owner;
  return runReservationTransaction(context, owner, async (transaction) => {
    const { db } = transaction;
    const earlierSeries = input.id ? await findSeries(db, input.id) : undefined;
    if (earlierSeries?.userId === userId && earlierSeries.buildingId === buildingId) {
      return describeSeries(earlierSeries);
    }

    const { series, isParking } = await buildSeries(transaction, owner, input);
    if (!(await insertSeries(db, series))) {
      throw new ApiError('id_conflict', `id ${series.id} belongs to another series`);
    }
    const result = describeSeries(await reserveDueOccurrences(transaction, series, timezone));

    const lastOccurrence = result.occurrences.findLast(({ status }) => status === 'booked');
    if (!lastOccurrence) {
      throw new ApiError('series_empty', 'No occurrence in the booking window can be booked');
    }
    if (isParking) {
      const { start } = getOccurrenceRange(series, lastOccurrence.date, timezone);
      await scheduleRenewalOffer(db, series, addElapsedDays(start, -RENEWAL_OFFER_LEAD_DAYS));
    }
    return result;
  });
}
