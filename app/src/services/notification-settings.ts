import type { NotificationSettings } from '@lintel/core/contract/notifications';
import type { Delivery, NotificationCategory } from '@lintel/core/notifications/categories';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client/api';
import { queryClient } from './client/query-client';

interface SettingChange {
  category: NotificationCategory;
  method: keyof Delivery;
  isEnabled: boolean;
}

const settingsQuery = queryOptions({
  queryKey: ['notification-settings'],
  queryFn: () => callApi('getNotificationSettings', {}),
});

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  return useQuery(settingsQuery);
}

function updateCachedSetting({ category, method, isEnabled }: SettingChange): void {
  queryClient.setQueryData(
    settingsQuery.queryKey,
    (settings) =>
      settings && { ...settings, [category]: { ...settings[category], [method]: isEnabled } },
  );
}

/** Shows the change at once, and reverts it if the request fails. */
export async function updateNotificationSetting(change: SettingChange): Promise<void> {
  const { category, method, isEnabled } = change;
  await queryClient.cancelQueries(settingsQuery);
  updateCachedSetting(change);
  try {
    await callApi('updateNotificationSettings', { category, [method]: isEnabled });
  } catch (error) {
    updateCachedSetting({ ...change, isEnabled: !isEnabled });
    throw error;
  }
}
