import type { BuildingRules } from '@lintel/core/contract/buildings';
import type { Resource, ResourceType } from '@lintel/core/contract/resources';
import type { ClosureRule } from '@lintel/core/rules/closures';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { Database } from '../../../context';
import { selectUnixRange } from '../../../db/columns';
import { requireFirstRow } from '../../../db/errors';
import { selectJsonObject } from '../../../db/json-object';
import { matchNextRows, type PageValues } from '../../../db/pagination';
import { definePreparedQuery, type Placeholders } from '../../../db/prepared-query';
import { buildingRuleColumns } from '../../buildings/queries';
import { buildings } from '../../buildings/tables';
import { selectClosureRules } from '../../closures/queries/closures';
import { resourceColumns, resources } from '../../resources/tables';
import { bookings } from '../tables';
import { getOverlapBounds, matchOverlappingBookings, type OverlapBounds } from './overlap';

/** The active resources of `type`, or else the one resource `resourceId`, active or not. */
export interface ResourceScope {
  buildingId: string;
  type?: ResourceType;
  resourceId?: string;
}

interface BusyTimesFilter extends ResourceScope, Partial<PageValues> {
  minCapacity?: number;
}

interface BusyTimesValues extends BusyTimesFilter, OverlapBounds {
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
      .where(and(eq(bookings.resourceId, resources.id), matchOverlappingBookings(values)))
      .orderBy(bookings.start)
      .as('ranges');
    const overlapsSlot = slotStart
      ? sql`${ranges.start} < ${slotEnd} and ${ranges.end} > ${slotStart}`
      : sql`false`;
    const schedule = db
      .select({
        busy: sql`coalesce(array_agg(${selectUnixRange(ranges)}), '{}')`.as('busy'),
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
    slotStart: slot?.start,
    slotEnd: slot?.end,
    ...getOverlapBounds(window),
    ...filter,
  });
  const { ids, floors, jsonLines, closures, rules } = requireFirstRow(rows);
  const lines = jsonLines.split('\n');
  const items = ids.map(
    (id, index) => ({ id, floor: floors[index], json: lines[index] }) as SerializedItem,
  );
  return { items, closures, rules };
}
