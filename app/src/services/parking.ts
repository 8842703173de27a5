import type { RequestInput } from '@lintel/core/contract/api';
import type { Building } from '@lintel/core/contract/buildings';
import type { UsualParking, WaitlistEntry } from '@lintel/core/contract/parking';
import type { ParkingDay } from '@lintel/core/rules/parking';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getOwnBookingsKey, reloadAfterWrite } from './bookings';
import { callApi } from './client/api';
import { invalidateQueries } from './client/query-client';
import type { EventHandlers } from './client/socket';

export function useUsualParking(
  buildingId: string,
  enabled = true,
): UseQueryResult<UsualParking | null> {
  return useQuery({
    queryKey: getOwnBookingsKey(buildingId, 'usual-parking'),
    queryFn: async () => (await callApi('getUsualParking', { buildingId })).usual,
    enabled,
  });
}

/** Has no data unless the building has a weekly limit. */
export function useMyParkingDays(building: Building): UseQueryResult<ParkingDay[]> {
  return useQuery({
    queryKey: getOwnBookingsKey(building.id, 'parking-days'),
    queryFn: async () => (await callApi('listMyParkingDays', { buildingId: building.id })).items,
    enabled: building.maxParkingDaysPerWeek !== null,
  });
}

export function useMyWaitlistEntries(buildingId: string): UseQueryResult<WaitlistEntry[]> {
  return useQuery({
    queryKey: getOwnBookingsKey(buildingId, 'waitlist'),
    queryFn: async () => (await callApi('listMyWaitlistEntries', { buildingId })).items,
  });
}

/** Returns null if a space was free and has been granted. */
export async function joinWaitlist(
  input: RequestInput<'joinWaitlist'>,
): Promise<WaitlistEntry | null> {
  return (await reloadAfterWrite(input.buildingId, callApi('joinWaitlist', input))).entry;
}

export async function leaveWaitlist({ id: entryId, buildingId }: WaitlistEntry): Promise<void> {
  await reloadAfterWrite(buildingId, callApi('leaveWaitlist', { buildingId, entryId }));
}

export const parkingEventHandlers: EventHandlers = {
  'waitlist:changed': ({ buildingId }) =>
    invalidateQueries(getOwnBookingsKey(buildingId, 'waitlist')),
};
