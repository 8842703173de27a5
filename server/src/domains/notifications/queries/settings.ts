import type { ParsedInput } from '@lintel/core/contract/api';
import type { NotificationSettings } from '@lintel/core/contract/notifications';
import { CATEGORY_NAMES, notificationCategories } from '@lintel/core/notifications/categories';
import { eq } from 'drizzle-orm';
import type { Database } from '../../../context';
import { notificationSettings } from '../tables';

export async function getNotificationSettings(
  db: Database,
  userId: string,
): Promise<NotificationSettings> {
  const rows = await db
    .select()
    .from(notificationSettings)
    .where(eq(notificationSettings.userId, userId));
  const entries = CATEGORY_NAMES.map((category) => {
    const { defaults } = notificationCategories[category];
    const row = rows.find((candidate) => candidate.category === category);
    return [category, { alert: row?.alert ?? defaults.alert, email: row?.email ?? defaults.email }];
  });
  return Object.fromEntries(entries) as NotificationSettings;
}

export async function upsertNotificationSetting(
  db: Database,
  userId: string,
  setting: ParsedInput<'updateNotificationSettings'>,
): Promise<void> {
  await db
    .insert(notificationSettings)
    .values({ userId, ...setting })
    .onConflictDoUpdate({
      target: [notificationSettings.userId, notificationSettings.category],
      set: setting,
    });
}
