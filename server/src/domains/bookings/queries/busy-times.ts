import type { BuildingRules } from '@lintel/core/contract/buildings';
import type { ResourceType } from '@lintel/core/contract/resources';
import { MAX_BOOKING_MINUTES } from '@lintel/core/rules/booking-rules';
import type { ClosureRule } from '@lintel/core/rules/closures';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, gte, lt, sql } from 'drizzle-orm';
import type { Database } from '../../../context';
import { requireFirstRow } from '../../../db/errors';
import {
  buildAfterCondition,
  decodeCursor,
  NIL_UUID,
  textCursorSchema,
} from '../../../db/pagination';
import { definePreparedQuery, type Placeholders } from '../../../db/prepared-query';
import { buildingRuleColumns } from '../../buildings/queries';
import { buildings } from '../../buildings/tables';
import { selectClosureRules, type ClosureWindow } from '../../closures/queries/closures';
import { resourceColumns, resources } from '../../resources/tables';
import { bookings, isConfirmed } from '../tables';

interface AvailabilityValues extends ClosureWindow {
  type: ResourceType;
  minCapacity: number;
  earliestStart: Date;
  slotStart: Date;
  slotEnd: Date;
  afterName: string;
  afterId: string;
  rowLimit: number | null;
}

const availabilityQuery = definePreparedQuery(
  'get_availability',
  (db, values: Placeholders<AvailabilityValues>) => {
    const busyRanges = db
      .select({
        range:
          sql`array[date_part('epoch', ${bookings.start}), date_part('epoch', ${bookings.end})]::bigint[]`.as(
            'range',
          ),
        overlapsSlot:
          sql`${bookings.start} < ${values.slotEnd} and ${bookings.end} > ${values.slotStart}`.as(
            'overlaps_slot',
          ),
      })
      .from(bookings)
      .where(
        and(
          eq(bookings.resourceId, resources.id),
          isConfirmed,
          gt(bookings.start, values.earliestStart),
          lt(bookings.start, values.windowEnd),
          gt(bookings.end, values.windowStart),
        ),
      )
      .orderBy(bookings.start)
      .as('busy_ranges');
    const schedule = db
      .select({
        busy: sql`coalesce(array_agg(${busyRanges.range}), '{}')`.as('busy'),
        free: sql`bool_or(${busyRanges.overlapsSlot}) is not true`.as('free'),
      })
      .from(busyRanges)
      .as('schedule');

    const sortColumns = [resources.name, resources.id];
    const page = db
      .select({
        ...resourceColumns,
        buildingId: sql`${resources.buildingId}`.as('buildingId'),
        busy: schedule.busy,
        free: schedule.free,
      })
      .from(resources)
      .crossJoinLateral(schedule)
      .where(
        and(
          eq(resources.buildingId, values.buildingId),
          eq(resources.type, values.type),
          eq(resources.active, true),
          gte(resources.capacity, values.minCapacity),
          buildAfterCondition(sortColumns, [values.afterName, values.afterId]),
        ),
      )
      .orderBy(...sortColumns)
      .limit(values.rowLimit)
      .as('page');
    const pageJson = db
      .select({
        itemsJson: sql<string>`coalesce(json_agg(page), '[]')::text`.as('items_json'),
        itemCount: sql<number>`count(*)::int`.as('item_count'),
      })
      .from(page)
      .as('page_json');
    return db
      .select({
        itemsJson: pageJson.itemsJson,
        itemCount: pageJson.itemCount,
        closures: selectClosureRules(db, values),
        rules: buildingRuleColumns,
      })
      .from(buildings)
      .crossJoin(pageJson)
      .where(eq(buildings.id, values.buildingId));
  },
);

interface BusyTimesFilter {
  buildingId: string;
  type: ResourceType;
  minCapacity?: number;
  cursor?: string;
  /** Without it, all resources are returned. */
  limit?: number;
}

export interface BusyTimes {
  /** A JSON array of `ResourceAvailability`, before closures and opening hours are applied. */
  itemsJson: string;
  itemCount: number;
  closures: ClosureRule[];
  rules: BuildingRules;
}

/** The one source of "which resources are free": for clients, "any free space" and the waitlist. */
export async function listBusyTimes(
  db: Database,
  { buildingId, type, minCapacity = 1, cursor, limit }: BusyTimesFilter,
  window: TimeRange,
  slot: TimeRange = window,
): Promise<BusyTimes> {
  const [afterName, afterId] = decodeCursor(cursor, textCursorSchema) ?? ['', NIL_UUID];
  const rows = await availabilityQuery(db, {
    buildingId,
    type,
    minCapacity,
    earliestStart: subMinutes(window.start, MAX_BOOKING_MINUTES),
    windowStart: window.start,
    windowEnd: window.end,
    slotStart: slot.start,
    slotEnd: slot.end,
    afterName,
    afterId,
    rowLimit: limit === undefined ? null : limit + 1,
  });
  return requireFirstRow(rows);
}
