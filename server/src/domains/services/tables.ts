import type { ServiceRequestStatus } from '@lintel/core/contract/service-requests';
import type { ServiceKind } from '@lintel/core/contract/services';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns';
import { users } from '../accounts/tables';
import { buildings } from '../buildings/tables';

export const services = pgTable(
  'services',
  {
    id: uuid().primaryKey(),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    kind: text().$type<ServiceKind>().notNull(),
    name: text().notNull(),
    description: text().notNull(),
    hours: text().notNull(),
    info: text().notNull().default(''),
    acceptsRequests: boolean().notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [index('services_list_index').on(table.buildingId, table.name, table.id)],
);

export const serviceRequests = pgTable(
  'service_requests',
  {
    id: uuid().primaryKey(),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    serviceId: uuid()
      .notNull()
      .references(() => services.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    status: text().$type<ServiceRequestStatus>().notNull().default('open'),
    declined: boolean().notNull().default(false),
    reply: text(),
    /** Not `id`, which a client chooses and could set to that of another notification. */
    notificationId: uuid().notNull().defaultRandom(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index('service_requests_queue_index').on(
      table.buildingId,
      table.status,
      table.createdAt,
      table.id,
    ),
    index('service_requests_user_index').on(
      table.userId,
      table.buildingId,
      table.createdAt,
      table.id,
    ),
    index('service_requests_service_index').on(table.serviceId),
    index('service_requests_open_index')
      .on(table.userId, table.serviceId)
      .where(sql`${table.status} = 'open'`),
  ],
);
export type ServiceRequestRow = typeof serviceRequests.$inferSelect;
