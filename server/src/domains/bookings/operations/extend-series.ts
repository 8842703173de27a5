import { getLastStartDate } from '@lintel/core/rules/booking-rules';
import { getOccurrenceRange } from '@lintel/core/rules/recurrence';
import { formatIsoRange } from '@lintel/core/rules/time-ranges';
import type { BuildingTransaction, ServerContext } from '../../../context';
import { sendNotificationBatch } from '../../notifications/operations/send-notification-batch';
import { getResource } from '../../resources/queries';
import { findSeries, listUnfinishedSeries } from '../queries/series';
import { runReservationTransaction } from './building-transaction';
import { reserveDueOccurrences } from './occurrences';

async function extendSeries(
  transaction: BuildingTransaction,
  seriesId: string,
  timezone: string,
): Promise<void> {
  // Read under the lock: another process can have extended it, or its owner can have ended it.
  const series = await findSeries(transaction.db, seriesId);
  if (!series?.resourceId) return;
  const { buildingId, userId } = series;
  const { name, type } = await getResource(transaction.db, buildingId, series.resourceId);
  const { skipReasons } = await reserveDueOccurrences(transaction, series, timezone);

  const skippedDates = Object.keys(skipReasons).filter((date) => date > series.processedThrough);
  const items = skippedDates.map((date) => {
    const range = formatIsoRange(getOccurrenceRange(series, date, timezone));
    return { userId, facts: { resourceName: name, type, ...range } };
  });
  await sendNotificationBatch(transaction, { kind: 'occurrence_skipped', buildingId, items });
}

/** Books the occurrences whose dates have entered the booking window. */
export async function extendDueSeries(context: ServerContext): Promise<void> {
  const unfinishedSeries = await listUnfinishedSeries(context.db);
  for (const { id, owner, processedThrough, timezone } of unfinishedSeries) {
    if (processedThrough >= getLastStartDate(context.clock.now(), timezone)) continue;
    await runReservationTransaction(context, owner, (transaction) =>
      extendSeries(transaction, id, timezone),
    );
  }
}
