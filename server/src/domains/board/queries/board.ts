import type { ParsedInput } from '@lintel/core/contract/api';
import type { BoardResource } from '@lintel/core/contract/board';
import type { Page } from '@lintel/core/contract/schemas';
import { MAX_BOOKING_MINUTES } from '@lintel/core/rules/booking-rules';
import { getDayRange } from '@lintel/core/rules/building-time';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, exists, gt, lt, or, sql } from 'drizzle-orm';
import type { Database } from '../../../context';
import { requireFirstRow } from '../../../db/errors';
import {
  buildAfterCondition,
  createPage,
  decodeCursor,
  NIL_UUID,
  textCursorSchema,
} from '../../../db/pagination';
import { definePreparedQuery } from '../../../db/prepared-query';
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

const boardQuery = definePreparedQuery((db) => {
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
        eq(resources.buildingId, sql.placeholder('buildingId')),
        eq(resources.type, sql.placeholder('type')),
        or(eq(resources.active, true), isBooked),
        buildAfterCondition(sortColumns, [
          sql.placeholder('afterName'),
          sql.placeholder('afterId'),
        ]),
      ),
    )
    .orderBy(...sortColumns)
    .limit(sql.placeholder('rowLimit'))
    .as('page');
  return db
    .select({ items: sql<BoardResource[]>`coalesce(json_agg(page), '[]')` })
    .from(page)
    .prepare('get_board');
});

export async function getBoard(
  db: Database,
  timezone: string,
  { buildingId, type, date, cursor, limit }: ParsedInput<'getBoard'>,
): Promise<Page<BoardResource>> {
  const day = getDayRange(date, timezone);
  const [afterName, afterId] = decodeCursor(cursor, textCursorSchema) ?? ['', NIL_UUID];
  const rows = await boardQuery(db).execute({
    buildingId,
    type,
    earliestStart: subMinutes(day.start, MAX_BOOKING_MINUTES),
    dayStart: day.start,
    dayEnd: day.end,
    afterName,
    afterId,
    rowLimit: limit + 1,
  });
  return createPage(requireFirstRow(rows).items, limit, ({ name, id }) => [name, id]);
}
