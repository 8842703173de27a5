import type { BuildingRules } from '@lintel/core/contract/buildings';
import type { Resource, ResourceType } from '@lintel/core/contract/resources';
import { MAX_BOOKING_MINUTES } from '@lintel/core/rules/booking-rules';
import type { ClosureRule } from '@lintel/core/rules/closures';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, gte, lt, sql } from 'drizzle-orm';
import type { Database } from '../../../context';
import { requireFirstRow } from '../../../db/errors';
import { selectJsonObject } from '../../../db/json-object';
import { matchNextRows, type PageValues } from '../../../db/pagination';
import { definePreparedQuery, type Placeholders } from '../../../db/prepared-query';
import { buildingRuleColumns } from '../../buildings/queries';
import { buildings } from '../../buildings/tables';
import { selectClosureRules, type ClosureWindow } from '../../closures/queries/closures';
import { resourceColumns, resources } from '../../resources/tables';
import { bookings, isConfirmed } from '../tables';

/** The active resources of `type`, or else the one resource `resourceId`, active or not. */
export interface ResourceScope {
  buildingId: string;
  type?: ResourceType;
  resourceId?: string;
}

interface BusyTimesFilter extends ResourceScope, Partial<PageValues> {
  minCapacity?: number;
}

interface BusyTimesValues extends BusyTimesFilter, ClosureWindow {
  earliestStart: Date;
  slotStart?: Date;
  slotEnd?: Date;
}

const busyTimesQuery = definePreparedQuery(
  'list_busy_times',
  (db, values: Placeholders<BusyTimesValues>) => {
    const { buildingId, type, resourceId, minCapacity, slotStart, slotEnd, rowLimit } = values;
    const ranges = db
      .select({ start: bookings.start, end: bookings.end })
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
      .as('ranges');
    const unixRange = sql`array[date_part('epoch', ${ranges.start}), date_part('epoch', ${ranges.end})]::bigint[]`;
    const overlapsSlot = slotStart
      ? sql`${ranges.start} < ${slotEnd} and ${ranges.end} > ${slotStart}`
      : sql`false`;
    const schedule = db
      .select({
        busy: sql`coalesce(array_agg(${unixRange}), '{}')`.as('busy'),
        free: sql`bool_or(${overlapsSlot}) is not true`.as('free'),
      })
      .from(ranges)
      .as('schedule');

    const sortColumns = [resources.name, resources.id];
    const rows = db
      .select({
        ...resourceColumns,
        buildingId: sql`${resources.buildingId}`.as('buildingId'),
        busy: schedule.busy,
        ...(slotStart && { free: schedule.free }),
      })
      .from(resources)
      .crossJoinLateral(schedule)
      .where(
        and(
          eq(resources.buildingId, buildingId),
          type && and(eq(resources.type, type), eq(resources.active, true)),
          resourceId && eq(resources.id, resourceId),
          minCapacity && gte(resources.capacity, minCapacity),
          matchNextRows(sortColumns, 'ascending', values),
        ),
      )
      .orderBy(...sortColumns);
    const page = (rowLimit ? rows.limit(rowLimit) : rows).as('page');
    const items = db
      .select({
        ids: sql<string[]>`coalesce(json_agg(${page.id}), '[]')`.as('ids'),
        floors: sql<string[]>`coalesce(json_agg(${page.floor}), '[]')`.as('floors'),
        jsonLines: sql<string>`coalesce(string_agg(row_to_json(page)::text, E'\\n'), '')`.as(
          'json_lines',
        ),
      })
      .from(page)
      .as('items');
    return db
      .select({
        ids: items.ids,
        floors: items.floors,
        jsonLines: items.jsonLines,
        closures: selectClosureRules(db, values),
        rules: selectJsonObject(buildingRuleColumns),
      })
      .from(buildings)
      .crossJoin(items)
      .where(eq(buildings.id, buildingId));
  },
);

export interface SerializedItem extends Pick<Resource, 'id' | 'floor'> {
  /** A `ResourceBusyTimes` without closures. Given a slot, it has `free`, by its bookings alone. */
  json: string;
}

export interface BusyTimes {
  items: SerializedItem[];
  closures: ClosureRule[];
  rules: BuildingRules;
}

/** The one source of "which resources are free": for clients, series, "any free space" and the waitlist. */
export async function listBusyTimes(
  db: Database,
  filter: BusyTimesFilter,
  window: TimeRange,
  slot?: TimeRange,
): Promise<BusyTimes> {
  const rows = await busyTimesQuery(db, {
    earliestStart: subMinutes(window.start, MAX_BOOKING_MINUTES),
    windowStart: window.start,
    windowEnd: window.end,
    slotStart: slot?.start,
    slotEnd: slot?.end,
    ...filter,
  });
  const { ids, floors, jsonLines, closures, rules } = requireFirstRow(rows);
  const lines = jsonLines.split('\n');
  const items = ids.map(
    (id, index) => ({ id, floor: floors[index], json: lines[index] }) as SerializedItem,
  );
  return { items, closures, rules };
}
