import type { ActivityEntry, ActivitySubject } from '@lintel/core/contract/activity';
import { callApi } from './client/api';
import { usePagedQuery, type PagedQuery } from './client/pagination';
import { invalidateQueries, MEMORY_ONLY } from './client/query-client';
import { getBuildingKey } from './client/query-keys';
import type { EventHandlers } from './client/socket';

export function useActivity(
  buildingId: string,
  subject: ActivitySubject | undefined,
): PagedQuery<ActivityEntry> {
  return usePagedQuery({
    queryKey: getBuildingKey(buildingId, 'activity', subject),
    fetchPage: (cursor) => callApi('listActivity', { buildingId, subject, cursor }),
    // Other people's names are not needed offline.
    meta: MEMORY_ONLY,
  });
}

export const activityEventHandlers: EventHandlers = {
  'activity:changed': ({ buildingId }) => invalidateQueries(getBuildingKey(buildingId, 'activity')),
};
