import type { QueryKey } from '@tanstack/react-query';

export const BUILDING_LIST_KEY: QueryKey = ['buildings'];

export const BUILDING_DATA_KEY: QueryKey = ['building'];

/** The key of every query for a building's data, so that it can be wiped with the membership. */
export function getBuildingKey(buildingId: string, ...parts: unknown[]): QueryKey {
  return [...BUILDING_DATA_KEY, buildingId, ...parts];
}
