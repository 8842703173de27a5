import type { ParsedInput } from '@lintel/core/contract/api';
import type { BoardResource } from '@lintel/core/contract/board';
import type { ResourceType } from '@lintel/core/contract/resources';
import type { Page } from '@lintel/core/contract/schemas';
import { getDayRange } from '@lintel/core/rules/building-time';
import { and, eq, exists, or, sql } from 'drizzle-orm';
import type { Database } from '../../../context';
import { selectUnixRange } from '../../../db/columns';
import { requireFirstRow } from '../../../db/errors';
import { selectJsonObject } from '../../../db/json-object';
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
import { selectParkingPlate } from '../../bookings/queries/bookings';
import {
  getOverlapBounds,
  matchOverlappingBookings,
  type OverlapBounds,
} from '../../bookings/queries/overlap';
import { bookings } from '../../bookings/tables';
import { resourceColumns, resources } from '../../resources/tables';

const bookingJson = selectJsonObject({
  id: bookings.id,
  range: selectUnixRange(bookings),
  userId: selectIfUserShown(users.id),
  ownerName: selectShownName(),
  title: selectIfUserShown(bookings.title),
  plate: selectParkingPlate(),
});

interface BoardValues extends OverlapBounds, PageValues {
  buildingId: string;
  type: ResourceType;
}

const boardQuery = definePreparedQuery('get_board', (db, values: Placeholders<BoardValues>) => {
  const isResourceBookingOfDay = and(
    eq(bookings.resourceId, resources.id),
    matchOverlappingBookings(values),
  );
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
  const rows = await boardQuery(db, {
    buildingId,
    type,
    ...getOverlapBounds(getDayRange(date, timezone)),
    ...getPageValues({ cursor, limit }, textCursorSchema),
  });
  return createPage(requireFirstRow(rows).items, limit, ({ name, id }) => [name, id]);
}
