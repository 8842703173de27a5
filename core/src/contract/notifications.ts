import { z } from 'zod';
import { CATEGORY_NAMES } from '../notifications/categories';
import { KIND_NAMES } from '../notifications/registry';
import type { EndpointTable } from './endpoint';
import {
  createPageSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  instantSchema,
  pageFields,
} from './schemas';

const categorySchema = z.enum(CATEGORY_NAMES);

const notificationSchema = z.object({
  /** Unique within one user's inbox; the recipients of one notification share it. */
  id: idSchema,
  kind: z.enum(KIND_NAMES),
  category: categorySchema,
  buildingId: idSchema,
  buildingName: z.string(),
  timezone: z.string(),
  /** Null if there is no actor, or the actor has asked for deletion. */
  actorName: z.string().nullable(),
  facts: z.record(z.string(), z.union([z.string(), z.number()])),
  /** How many unread notifications this one has collapsed, itself included. */
  count: z.int(),
  /** The URL, below the app's base path, of the screen that it opens. */
  path: z.string(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type InboxNotification = z.input<typeof notificationSchema>;
export type NotificationRecord = z.output<typeof notificationSchema>;

const deliverySchema = z.object({ alert: z.boolean(), email: z.boolean() });
const settingsSchema = z.record(categorySchema, deliverySchema);
export type NotificationSettings = z.infer<typeof settingsSchema>;

export const notificationEndpoints = {
  listNotifications: {
    summary: "Lists the caller's notifications from all their buildings, newest first.",
    method: 'GET',
    path: '/me/notifications',
    access: 'user',
    input: z.object(pageFields),
    output: createPageSchema(notificationSchema),
  },
  countUnreadNotifications: {
    summary: "Counts the caller's unread notifications.",
    method: 'GET',
    path: '/me/notifications/unread-count',
    access: 'user',
    input: emptySchema,
    output: z.object({ count: z.int() }),
  },
  getNotification: {
    summary: "Returns one of the caller's notifications.",
    method: 'GET',
    path: '/me/notifications/:notificationId',
    access: 'user',
    input: z.object({ notificationId: idSchema }),
    output: notificationSchema,
    errors: ['not_found'],
  },
  markNotificationsRead: {
    summary: 'Marks one notification as read or, without `notificationId`, all of them.',
    method: 'POST',
    path: '/me/notifications/read',
    access: 'user',
    input: z.object({ notificationId: idSchema.optional() }),
    output: emptySchema,
  },
  getNotificationSettings: {
    summary: 'Returns how the caller is told about each category of notification.',
    method: 'GET',
    path: '/me/notification-settings',
    access: 'user',
    input: emptySchema,
    output: settingsSchema,
  },
  updateNotificationSettings: {
    summary: 'Turns alerts or e-mail on or off for one category.',
    method: 'PATCH',
    path: '/me/notification-settings/:category',
    access: 'user',
    input: deliverySchema.partial().extend({ category: categorySchema }),
    output: settingsSchema,
  },
  putDeviceToken: {
    summary: "Records the push token of the caller's device until the session ends.",
    method: 'PUT',
    path: '/me/device-token',
    access: 'user',
    input: z.object({
      token: createTextSchema(512).min(1),
      platform: createTextSchema(32).min(1),
    }),
    output: emptySchema,
  },
} as const satisfies EndpointTable;

export interface NotificationEvents {
  /** To each recipient. `alert` is their setting for the notification's category. */
  'notification:new': { id: string; alert: boolean };
  /** To a user whose notifications were read or deleted. */
  'notifications:changed': Record<string, never>;
}
