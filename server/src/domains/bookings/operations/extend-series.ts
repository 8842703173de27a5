import { getLastStartDate } from '@lintel/core/rules/booking-rules';
import type { BuildingTransaction, ServerContext } from '../../../context';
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
  if (!series) return;
  await reserveDueOccurrences(transaction, series, timezone);
}

/** Books the occurrences whose dates have entered the booking window. */
export async function extendDueSeries(context: ServerContext): Promise<void> {
  const unfinishedSeries = await listUnfinishedSeries(context.db);
  for (const { id, buildingId, processedThrough, timezone } of unfinishedSeries) {
    if (processedThrough >= getLastStartDate(context.clock.now(), timezone)) continue;
    await runReservationTransaction(context, buildingId, (transaction) =>
      extendSeries(transaction, id, timezone),
    );
  }
}
