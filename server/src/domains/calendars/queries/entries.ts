import type { Resource } from '@lintel/core/contract/resources';
import { and, eq, gte } from 'drizzle-orm';
import type { Database } from '../../../context';
import {
  definePreparedQuery,
  hideFromPlanner,
  type Placeholders,
} from '../../../db/prepared-query';
import { bookings, type BookingRow } from '../../bookings/tables';
import { buildings, type BuildingRow } from '../../buildings/tables';
import type { MembershipKey } from '../../members/queries';
import { resources } from '../../resources/tables';

export interface CalendarEntry {
  booking: Pick<
    BookingRow,
    'id' | 'start' | 'end' | 'status' | 'title' | 'revision' | 'createdAt' | 'updatedAt'
  >;
  resource: Pick<Resource, 'type' | 'name' | 'floor'>;
  building: Pick<BuildingRow, 'name' | 'addressLabel'>;
}

interface EntryFilter extends MembershipKey {
  bookingId?: string;
  earliestStart?: Date;
}

const ownEntriesQuery = definePreparedQuery(
  'list_calendar_entries',
  (db, { userId, buildingId, bookingId, earliestStart }: Placeholders<EntryFilter>) => {
    const { id, start, end, status, title, revision, createdAt, updatedAt } = bookings;
    return db
      .select({
        booking: { id, start, end, status, title, revision, createdAt, updatedAt },
        resource: { type: resources.type, name: resources.name, floor: resources.floor },
        building: { name: buildings.name, addressLabel: buildings.addressLabel },
      })
      .from(bookings)
      .innerJoin(resources, eq(resources.id, bookings.resourceId))
      .innerJoin(buildings, eq(buildings.id, bookings.buildingId))
      .where(
        and(
          eq(bookings.userId, userId),
          eq(bookings.buildingId, buildingId),
          bookingId && eq(id, bookingId),
          earliestStart && gte(start, hideFromPlanner(earliestStart, 'timestamptz')),
        ),
      )
      .orderBy(start, id);
  },
);

export async function findOwnEntry(
  db: Database,
  { userId, buildingId }: MembershipKey,
  bookingId: string,
): Promise<CalendarEntry | undefined> {
  const [entry] = await ownEntriesQuery(db, { userId, buildingId, bookingId });
  return entry;
}

/** Includes cancelled bookings, so that a calendar that has copied one learns of its cancellation. */
export function listOwnEntries(
  db: Database,
  { userId, buildingId }: MembershipKey,
  earliestStart: Date,
): Promise<CalendarEntry[]> {
  return ownEntriesQuery(db, { userId, buildingId, earliestStart });
}
