import {
  resourceTypeSchema,
  type Resource,
  type ResourceType,
} from '@lintel/core/contract/resources';
import { isSameFloor } from '@lintel/core/rules/floors';
import { isAssignable, PARKING_FEATURES, type ParkingFeature } from '@lintel/core/rules/parking';
import { normalizeSearchText } from '@lintel/core/rules/search-text';
import { listFloors } from './floors';
import { compareNames } from './text';

export interface ResourceFilters {
  minCapacity: number;
  floor: string | null;
  equipment: string[];
  /** The only filter that applies to parking. */
  feature: ParkingFeature | null;
}

export interface FilterOptions {
  floors: string[];
  equipment: string[];
  features: ParkingFeature[];
}

export const NO_FILTERS: ResourceFilters = {
  minCapacity: 1,
  floor: null,
  equipment: [],
  feature: null,
};

function includesLabel(labels: string[], label: string): boolean {
  return labels.map(normalizeSearchText).includes(normalizeSearchText(label));
}

/** Labels that differ only in case or accents count as one. */
function listDistinctLabels(labels: string[]): string[] {
  const labelByKey = new Map(
    [...new Set(labels)].map((label) => [normalizeSearchText(label), label]),
  );
  return [...labelByKey.values()].filter(Boolean);
}

export function listFilterOptions(resources: Resource[]): FilterOptions {
  return {
    floors: listFloors(resources).filter(Boolean),
    equipment: listDistinctLabels(resources.flatMap(({ equipment }) => equipment)).sort(
      compareNames,
    ),
    features: PARKING_FEATURES.filter((feature) =>
      resources.some((resource) => isAssignable(resource, feature)),
    ),
  };
}

/** Drops remembered values that this building does not offer, since no control could clear them. */
export function restrictFilters(
  { minCapacity, floor, equipment, feature }: ResourceFilters,
  options: FilterOptions,
): ResourceFilters {
  return {
    minCapacity,
    floor: options.floors.find((option) => option === floor) ?? null,
    equipment: options.equipment.filter((option) => equipment.includes(option)),
    feature: options.features.find((option) => option === feature) ?? null,
  };
}

export function matchesFilters(resource: Resource, filters: ResourceFilters): boolean {
  if (resource.type === 'parking') return isAssignable(resource, filters.feature);
  return (
    resource.capacity >= filters.minCapacity &&
    (filters.floor === null || isSameFloor(resource.floor, filters.floor)) &&
    filters.equipment.every((item) => includesLabel(resource.equipment, item))
  );
}

/** A route parameter comes from the URL, so it can be any text. */
export function parseTypeParameter(parameter: string | undefined): ResourceType {
  return resourceTypeSchema.safeParse(parameter).data ?? 'room';
}
