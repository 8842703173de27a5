import type { DaySummary } from '@lintel/core/contract/board';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import { addLocalDays, type LocalDate } from '@lintel/core/rules/building-time';
import { summarizeOccupancy } from '@lintel/core/rules/occupancy';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../../../context';
import { waitlistEntries } from '../../bookings/tables';
import { getUsageRecords } from '../../usage/queries';

function countWaitlistEntries(
  db: Database,
  buildingId: string,
  date: LocalDate,
  now: Date,
): Promise<number> {
  return db.$count(
    waitlistEntries,
    and(
      eq(waitlistEntries.buildingId, buildingId),
      eq(waitlistEntries.date, date),
      gt(waitlistEntries.expiresAt, now),
    ),
  );
}

export async function getDaySummary(
  db: Database,
  { buildingId }: MemberCaller,
  date: LocalDate,
  now: Date,
): Promise<DaySummary> {
  return {
    ...summarizeOccupancy(await getUsageRecords(db, buildingId, { from: date, to: date })),
    waitingCount: await countWaitlistEntries(db, buildingId, date, now),
    nextDayWaitingCount: await countWaitlistEntries(db, buildingId, addLocalDays(date, 1), now),
  };
}
