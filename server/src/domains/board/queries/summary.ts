import type { DaySummary } from '@lintel/core/contract/board';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import { addLocalDays, type LocalDate } from '@lintel/core/rules/building-time';
import { summarizeOccupancy } from '@lintel/core/rules/occupancy';
import { createUsageTimeline } from '@lintel/core/rules/usage';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../../../context';
import { waitlistEntries } from '../../bookings/tables';
import { getMeasuredHours, listBookedResources } from '../../usage/queries';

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
  { buildingId, timezone }: MemberCaller,
  date: LocalDate,
  now: Date,
): Promise<DaySummary> {
  const measuredHours = await getMeasuredHours(db, buildingId);
  const timeline = createUsageTimeline({ from: date, to: date }, timezone, measuredHours);
  return {
    ...summarizeOccupancy(timeline, await listBookedResources(db, buildingId, timeline.range)),
    waitingCount: await countWaitlistEntries(db, buildingId, date, now),
    nextDayWaitingCount: await countWaitlistEntries(db, buildingId, addLocalDays(date, 1), now),
  };
}
