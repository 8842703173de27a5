import type { LocalDate } from '@lintel/core/rules/building-time';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../context';
import { unmetParkingDemand } from './tables';

export async function recordUnmetParkingRequest(
  { db }: Transaction,
  { buildingId, date }: { buildingId: string; date: LocalDate },
): Promise<void> {
  await db
    .insert(unmetParkingDemand)
    .values({ buildingId, date, requestCount: 1 })
    .onConflictDoUpdate({
      target: [unmetParkingDemand.buildingId, unmetParkingDemand.date],
      set: { requestCount: sql`${unmetParkingDemand.requestCount} + 1` },
    });
}
