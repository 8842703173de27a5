import type { Home } from '@lintel/core/contract/home';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useBuildingStore } from '../stores/building';
import { storeMyBookings } from './bookings';
import { callApi } from './client/api';
import type { EventHandlers } from './client/socket';
import { storeHelpRequests } from './help';
import { getHomeKey, reloadHome } from './home-cache';
import { storeNewsPosts } from './news/posts';

/** Also fills the caches of the screens to which Home links, so that those open offline. */
async function fetchHome(buildingId: string, signal: AbortSignal): Promise<Home> {
  const home = await callApi('getHome', { buildingId }, { signal });
  storeMyBookings(buildingId, home.bookings);
  storeHelpRequests(home.helpRequests);
  storeNewsPosts(home.news);
  return home;
}

export function useHome(buildingId: string): UseQueryResult<Home> {
  return useQuery({
    queryKey: getHomeKey(buildingId),
    queryFn: ({ signal }) => fetchHome(buildingId, signal),
  });
}

async function reloadManagerHome(event: { buildingId: string }): Promise<void> {
  if (useBuildingStore.getState().building?.role === 'manager') await reloadHome(event);
}

export const homeEventHandlers: EventHandlers = {
  'waitlist:changed': reloadHome,
  'help-requests:changed': reloadHome,
  'news:changed': reloadHome,
  'membership:changed': reloadHome,
  'members:changed': reloadManagerHome,
  'services:changed': reloadManagerHome,
  'moderation:changed': reloadManagerHome,
  'zones:changed': reloadManagerHome,
  'documents:changed': reloadManagerHome,
};
