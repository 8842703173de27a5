import type { ResourceType } from '@lintel/core/contract/resources';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns';
import { buildings } from '../buildings/tables';

export const RESOURCE_NAME_CONSTRAINT = 'resources_name_unique';

/** Written only by `saveResources`, which also maintains `resourceHistory`. */
export const resources = pgTable(
  'resources',
  {
    id: uuid().primaryKey(),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    type: text().$type<ResourceType>().notNull(),
    name: text().notNull(),
    floor: text().notNull(),
    capacity: integer().notNull(),
    equipment: jsonb().$type<string[]>().notNull(),
    active: boolean().notNull(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    uniqueIndex(RESOURCE_NAME_CONSTRAINT).on(
      table.buildingId,
      table.type,
      sql`lower(${table.floor})`,
      sql`lower(${table.name})`,
    ),
    index('resources_list_index').on(table.buildingId, table.type, table.name, table.id),
  ],
);

/** The values that a resource had until `validUntil`. Without a row, they never changed. */
export const resourceHistory = pgTable(
  'resource_history',
  {
    resourceId: uuid()
      .notNull()
      .references(() => resources.id, { onDelete: 'cascade' }),
    validUntil: defineInstantColumn().notNull(),
    type: text().$type<ResourceType>().notNull(),
    floor: text().notNull(),
    active: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.resourceId, table.validUntil] })],
);

/** The selection that yields the contract's `Resource`. */
export const resourceColumns = {
  id: resources.id,
  buildingId: resources.buildingId,
  type: resources.type,
  name: resources.name,
  floor: resources.floor,
  capacity: resources.capacity,
  equipment: resources.equipment,
  active: resources.active,
};
