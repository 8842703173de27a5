import type { QueryKey } from '@tanstack/react-query';
import { getOwnBookingsKey } from './bookings';
import { invalidateQueries } from './client/query-client';

// Apart from home.ts, which imports the services that need to reload Home.

/** Below the user's own bookings, so that whatever reloads those reloads Home too. */
export function getHomeKey(buildingId: string): QueryKey {
  return getOwnBookingsKey(buildingId, 'home');
}

export function reloadHome({ buildingId }: { buildingId: string }): Promise<void> {
  return invalidateQueries(getHomeKey(buildingId));
}
