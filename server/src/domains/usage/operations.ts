import type { LocalDate } from '@lintel/core/rules/building-time';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../context';
import { unmetParkingDemand } from './tables';

export async function recordUnmetParkingRequests(
  { db }: Transaction,
  buildingId: string,
  requests: { date: LocalDate }[],
): Promise<void> {
  if (requests.length === 0) return;
  const countByDate = new Map<LocalDate, number>();
  for (const { date } of requests) countByDate.set(date, (countByDate.get(date) ?? 0) + 1);
  await db
    .insert(unmetParkingDemand)
    .values([...countByDate].map(([date, requestCount]) => ({ buildingId, date, requestCount })))
    .onConflictDoUpdate({
      target: [unmetParkingDemand.buildingId, unmetParkingDemand.date],
      set: { requestCount: sql`${unmetParkingDemand.requestCount} + excluded.request_count` },
    });
}
