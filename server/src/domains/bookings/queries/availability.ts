import type { ParsedInput } from '@lintel/core/contract/api';
import type { ResourceAvailability, ResourceBusyTimes } from '@lintel/core/contract/bookings';
import type { BuildingRules } from '@lintel/core/contract/buildings';
import type { ResourceType } from '@lintel/core/contract/resources';
import type { Page } from '@lintel/core/contract/schemas';
import {
  getAvailabilityWindow,
  getBookingWindow,
  MAX_BOOKING_MINUTES,
} from '@lintel/core/rules/booking-rules';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { listResourceClosures, type ClosureRule } from '@lintel/core/rules/closures';
import { isWithinOpeningHours } from '@lintel/core/rules/opening-hours';
import { parseClosures, parseSchedule, type ResourceSchedule } from '@lintel/core/rules/schedules';
import { formatUnixRange, type TimeRange, type UnixRange } from '@lintel/core/rules/time-ranges';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, gte, lt, sql } from 'drizzle-orm';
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
import { buildingRuleColumns } from '../../buildings/queries';
import { buildings } from '../../buildings/tables';
import { selectClosureRules } from '../../closures/queries/closures';
import { resourceColumns, resources } from '../../resources/tables';
import { bookings, isConfirmed } from '../tables';
import type { BookingOwner } from './bookings';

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
      ...resourceColumns,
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
  return db
    .select({
      // One JSON value costs Node far less to parse than one row per resource does.
      items: sql<ResourceBusyTimes[]>`(select coalesce(json_agg(page), '[]') from ${page})`,
      closures: selectClosureRules(db),
      rules: buildingRuleColumns,
    })
    .from(buildings)
    .where(eq(buildings.id, sql.placeholder('buildingId')))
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

interface BusyTimes {
  /** Without their `closures`, which depend on the member who asks. */
  items: ResourceBusyTimes[];
  closures: ClosureRule[];
  rules: BuildingRules;
}

/** The one source of "which resources are free": for clients, "any free space" and the waitlist. */
async function listBusyTimes(
  db: Database,
  { buildingId, type, minCapacity = 1, cursor, limit }: BusyTimesFilter,
  window: TimeRange,
): Promise<BusyTimes> {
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
  return requireFirstRow(rows);
}

/** Mutates and returns `items`. Availability is the hottest path, so no row is copied. */
function attachClosures({ items, closures }: BusyTimes, userId: string): ResourceBusyTimes[] {
  if (closures.length === 0) return items;
  for (const item of items) {
    const resourceClosures = listResourceClosures(closures, item, userId);
    if (resourceClosures.length > 0) item.closures = resourceClosures;
  }
  return items;
}

export async function getAvailability(
  db: Database,
  { userId, timezone }: BookingOwner,
  input: ParsedInput<'getAvailability'>,
): Promise<Page<ResourceAvailability>> {
  const busyTimes = await listBusyTimes(db, input, getAvailabilityWindow(input, timezone));
  const isOpen = isWithinOpeningHours(busyTimes.rules, input);
  // Compares seconds, which avoids creating a Date per booking.
  const [start, end] = formatUnixRange(input);
  const overlapsInput = (range: UnixRange): boolean => range[0] < end && start < range[1];
  const items = attachClosures(busyTimes, userId).map((item) => {
    const isClosed = item.closures?.some(
      ({ range, isHeldForCaller }) => !isHeldForCaller && overlapsInput(range),
    );
    return Object.assign(item, { free: isOpen && !isClosed && !item.busy.some(overlapsInput) });
  });
  return createPage(items, input.limit, ({ name, id }) => [name, id]);
}

export async function getParkingAvailability(
  db: Database,
  { userId, timezone }: BookingOwner,
  now: Date,
  input: ParsedInput<'getParkingAvailability'>,
): Promise<Page<ResourceBusyTimes>> {
  const window = getBookingWindow(getLocalDate(now, timezone), timezone);
  const busyTimes = await listBusyTimes(db, { ...input, type: 'parking' }, window);
  return createPage(attachClosures(busyTimes, userId), input.limit, ({ name, id }) => [name, id]);
}

interface ParkingSnapshot {
  rules: BuildingRules;
  /** Every active space. All users share its `busyRanges`, so a range added there is seen by all. */
  listSchedules(userId: string): ResourceSchedule[];
}

export async function loadParkingSnapshot(
  db: Database,
  buildingId: string,
  window: TimeRange,
): Promise<ParkingSnapshot> {
  const filter = { buildingId, type: 'parking' } as const;
  const { items, closures, rules } = await listBusyTimes(db, filter, window);
  const schedules = items.map(parseSchedule);

  function applyClosures(userId?: string): ResourceSchedule[] {
    return schedules.map((schedule) => ({
      ...schedule,
      ...parseClosures(listResourceClosures(closures, schedule.resource, userId)),
    }));
  }

  const schedulesWithoutHolds = applyClosures();
  const heldForUserIds = new Set(closures.map(({ heldForUserId }) => heldForUserId));
  return {
    rules,
    listSchedules: (userId) =>
      heldForUserIds.has(userId) ? applyClosures(userId) : schedulesWithoutHolds,
  };
}
