import type { ParsedInput } from '@lintel/core/contract/api';
import type { ResourceAvailability, ResourceBusyTimes } from '@lintel/core/contract/bookings';
import type { ResourceType } from '@lintel/core/contract/resources';
import type { Page } from '@lintel/core/contract/schemas';
import {
  getAvailabilityWindow,
  getBookingWindow,
  MAX_BOOKING_MINUTES,
} from '@lintel/core/rules/booking-rules';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { parseSchedule, type ResourceSchedule } from '@lintel/core/rules/schedules';
import { formatUnixRange, type TimeRange } from '@lintel/core/rules/time-ranges';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, getTableColumns, gt, gte, lt, sql } from 'drizzle-orm';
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
  const page = db
    .select({
      ...getTableColumns(resources),
      buildingId: sql`${resources.buildingId}`.as('buildingId'),
      busy: sql`array${busyRanges}`.as('busy'),
    })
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
    .as('page');
  // One JSON value costs Node far less to parse than one row per resource does.
  return db
    .select({ items: sql<ResourceBusyTimes[]>`coalesce(json_agg(page), '[]')` })
    .from(page)
    .prepare('get_availability');
});

interface BusyTimesFilter {
  buildingId: string;
  type: ResourceType;
  minCapacity?: number;
  cursor?: string;
  /** Without it, all resources are returned. */
  limit?: number;
}

/** The one source of "which resources are free": for clients, "any free space" and the waitlist. */
async function listBusyTimes(
  db: Database,
  { buildingId, type, minCapacity = 1, cursor, limit }: BusyTimesFilter,
  window: TimeRange,
): Promise<ResourceBusyTimes[]> {
  const [afterName, afterId] = decodeCursor(cursor, textCursorSchema) ?? ['', NIL_UUID];
  const rows = await availabilityQuery(db).execute({
    buildingId,
    type,
    minCapacity,
    earliestStart: subMinutes(window.start, MAX_BOOKING_MINUTES),
    windowStart: window.start,
    windowEnd: window.end,
    afterName,
    afterId,
    rowLimit: limit === undefined ? null : limit + 1,
  });
  return requireFirstRow(rows).items;
}

export async function getAvailability(
  db: Database,
  timezone: string,
  input: ParsedInput<'getAvailability'>,
): Promise<Page<ResourceAvailability>> {
  const rows = await listBusyTimes(db, input, getAvailabilityWindow(input, timezone));
  // This is the hottest path: it neither copies rows nor creates a Date per booking.
  const [start, end] = formatUnixRange(input);
  const items = rows.map((row) =>
    Object.assign(row, { free: !row.busy.some((busy) => busy[0] < end && start < busy[1]) }),
  );
  return createPage(items, input.limit, ({ name, id }) => [name, id]);
}

export async function getParkingAvailability(
  db: Database,
  timezone: string,
  now: Date,
  input: ParsedInput<'getParkingAvailability'>,
): Promise<Page<ResourceBusyTimes>> {
  const window = getBookingWindow(getLocalDate(now, timezone), timezone);
  const rows = await listBusyTimes(db, { ...input, type: 'parking' }, window);
  return createPage(rows, input.limit, ({ name, id }) => [name, id]);
}

/** Every active parking space, with its busy times during `window`. */
export async function listParkingSchedules(
  db: Database,
  buildingId: string,
  window: TimeRange,
): Promise<ResourceSchedule[]> {
  const rows = await listBusyTimes(db, { buildingId, type: 'parking' }, window);
  return rows.map(parseSchedule);
}
