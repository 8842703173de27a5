import type { ParsedInput } from '@lintel/core/contract/api';
import type { BoardResource } from '@lintel/core/contract/board';
import type { ResourceType } from '@lintel/core/contract/resources';
import type { Page } from '@lintel/core/contract/schemas';
import { MAX_BOOKING_MINUTES } from '@lintel/core/rules/booking-rules';
import { getDayRange } from '@lintel/core/rules/building-time';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, exists, gt, lt, or, sql } from 'drizzle-orm';
import type { Database } from '../../../context';
import { requireFirstRow } from '../../../db/errors';
import {
  createPage,
  getPageValues,
  matchNextRows,
  textCursorSchema,
  type PageValues,
} from '../../../db/pagination';
import { definePreparedQuery, type Placeholders } from '../../../db/prepared-query';
import { selectIfUserShown, selectShownName } from '../../accounts/shown-user';
import { users } from '../../accounts/tables';
import { bookings, isConfirmed } from '../../bookings/tables';
import { resourceColumns, resources } from '../../resources/tables';

const isResourceBookingOfDay = and(
  eq(bookings.resourceId, resources.id),
  isConfirmed,
  gt(bookings.start, sql.placeholder('earliestStart')),
  lt(bookings.start, sql.placeholder('dayEnd')),
  gt(bookings.end, sql.placeholder('dayStart')),
);

const bookingJson = sql`json_build_object(
  'id', ${bookings.id},
  'range', array[date_part('epoch', ${bookings.start}), date_part('epoch', ${bookings.end})]::bigint[],
  'userId', ${selectIfUserShown(users.id)},
  'ownerName', ${selectShownName()},
  'title', ${selectIfUserShown(bookings.title)},
  'plate', case when ${resources.type} = 'parking' then ${selectIfUserShown(users.plate)} end)`;

interface BoardValues extends PageValues {
  buildingId: string;
  type: ResourceType;
  earliestStart: Date;
  dayStart: Date;
  dayEnd: Date;
}

const boardQuery = definePreparedQuery('get_board', (db, values: Placeholders<BoardValues>) => {
  const dayBookings = db
    .select({ bookingJson })
    .from(bookings)
    .leftJoin(users, eq(users.id, bookings.userId))
    .where(isResourceBookingOfDay)
    .orderBy(bookings.start);
  const isBooked = exists(
    db.select({ id: bookings.id }).from(bookings).where(isResourceBookingOfDay),
  );

  const sortColumns = [resources.name, resources.id];
  const page = db
    .select({
      ...resourceColumns,
      buildingId: sql`${resources.buildingId}`.as('buildingId'),
      bookings: sql`array${dayBookings}`.as('bookings'),
    })
    .from(resources)
    .where(
      and(
        eq(resources.buildingId, values.buildingId),
        eq(resources.type, values.type),
        or(eq(resources.active, true), isBooked),
        matchNextRows(sortColumns, 'ascending', values),
      ),
    )
    .orderBy(...sortColumns)
    .limit(values.rowLimit)
    .as('page');
  return db.select({ items: sql<BoardResource[]>`coalesce(json_agg(page), '[]')` }).from(page);
});

export async function getBoard(
  db: Database,
  timezone: string,
  { buildingId, type, date, cursor, limit }: ParsedInput<'getBoard'>,
): Promise<Page<BoardResource>> {
  const day = getDayRange(date, timezone);
  const rows = await boardQuery(db, {
    buildingId,
    type,
    earliestStart: subMinutes(day.start, MAX_BOOKING_MINUTES),
    dayStart: day.start,
    dayEnd: day.end,
    ...getPageValues({ cursor, limit }, textCursorSchema),
  });
  return createPage(requireFirstRow(rows).items, limit, ({ name, id }) => [name, id]);
}
