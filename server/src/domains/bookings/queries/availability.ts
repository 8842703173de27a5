import type { ParsedInput } from '@lintel/core/contract/api';
import type { ResourceAvailability } from '@lintel/core/contract/bookings';
import type { Page } from '@lintel/core/contract/schemas';
import { getAvailabilityWindow, MAX_BOOKING_MINUTES } from '@lintel/core/rules/booking-rules';
import { hasOverlap, parseUnixRange, type UnixRange } from '@lintel/core/rules/time-ranges';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, getTableColumns, gt, gte, lt, sql } from 'drizzle-orm';
import type { Database } from '../../../context';
import {
  buildAfterCondition,
  createPage,
  decodeCursor,
  NIL_UUID,
  textCursorSchema,
} from '../../../db/pagination';
import { definePreparedQuery } from '../../../db/prepared-query';
import { resources } from '../../resources/tables';
import { bookings, isConfirmed } from '../tables';

const availabilityQuery = definePreparedQuery((db) => {
  const busyRanges = db
    .select({
      range: sql`array[date_part('epoch', ${bookings.start}), date_part('epoch', ${bookings.end})]::bigint[]`,
    })
    .from(bookings)
    .where(
      and(
        eq(bookings.resourceId, resources.id),
        isConfirmed,
        gt(bookings.start, sql.placeholder('earliestStart')),
        lt(bookings.start, sql.placeholder('windowEnd')),
        gt(bookings.end, sql.placeholder('windowStart')),
      ),
    )
    .orderBy(bookings.start);

  const sortColumns = [resources.name, resources.id];
  return db
    .select({ ...getTableColumns(resources), busy: sql<UnixRange[]>`to_json(array${busyRanges})` })
    .from(resources)
    .where(
      and(
        eq(resources.buildingId, sql.placeholder('buildingId')),
        eq(resources.type, sql.placeholder('type')),
        eq(resources.active, true),
        gte(resources.capacity, sql.placeholder('minCapacity')),
        buildAfterCondition(sortColumns, [
          sql.placeholder('afterName'),
          sql.placeholder('afterId'),
        ]),
      ),
    )
    .orderBy(...sortColumns)
    .limit(sql.placeholder('rowLimit'))
    .prepare('get_availability');
});

export async function getAvailability(
  db: Database,
  timezone: string,
  input: ParsedInput<'getAvailability'>,
): Promise<Page<ResourceAvailability>> {
  const window = getAvailabilityWindow(input, timezone);
  const [afterName, afterId] = decodeCursor(input.cursor, textCursorSchema) ?? ['', NIL_UUID];
  const rows = await availabilityQuery(db).execute({
    ...input,
    earliestStart: subMinutes(window.start, MAX_BOOKING_MINUTES),
    windowStart: window.start,
    windowEnd: window.end,
    afterName,
    afterId,
    rowLimit: input.limit + 1,
  });
  const items = rows.map((row) => ({
    ...row,
    free: !row.busy.some((busyRange) => hasOverlap(parseUnixRange(busyRange), input)),
  }));
  return createPage(items, input.limit, ({ name, id }) => [name, id]);
}
