import { randomUUID } from 'node:crypto';
import { ApiError } from '@lintel/core/contract/errors';
import type { Resource, resourceEndpoints } from '@lintel/core/contract/resources';
import { expandNumberedRun } from '@lintel/core/rules/numbered-run';
import { listUnusedNames } from '@lintel/core/rules/resource-key';
import type { PastVersion } from '@lintel/core/rules/versions';
import { defineState, type FakeContext, type FakeHandlers, type ScopeResolvers } from '../context';
import { createPage } from '../pagination';

export const getResources = defineState(() => new Map<string, Resource>());
export const getResourceCreationTimes = defineState(() => new Map<string, Date>());
export const getResourceHistory = defineState((): PastVersion<Resource>[] => []);

export function listResources(context: FakeContext, buildingId: string) {
  return [...getResources(context).values()]
    .filter((resource) => resource.buildingId === buildingId)
    .sort((a, b) => a.name.localeCompare(b.name));
}

function getUniqueKey({ type, floor, name }: Resource) {
  return JSON.stringify([type, floor, name]).toLowerCase();
}

export function saveResource(context: FakeContext, resource: Resource) {
  const { id, buildingId, type } = resource;
  const hasDuplicate = listResources(context, buildingId).some(
    (other) => other.id !== id && getUniqueKey(other) === getUniqueKey(resource),
  );
  if (hasDuplicate) {
    throw new ApiError('duplicate_resource', `Another ${type} has the same floor and name`);
  }
  const previous = getResources(context).get(id);
  if (previous) getResourceHistory(context).push({ ...previous, validUntil: context.clock.now() });
  else getResourceCreationTimes(context).set(id, context.clock.now());
  getResources(context).set(id, resource);
  context.publishEvent({ buildingId }, 'resources:changed', { buildingId });
  return resource;
}

export const fakeResourceHandlers: FakeHandlers<typeof resourceEndpoints> = {
  listResources: (context, { buildingId, role }, { type, ...page }) => {
    const resources = listResources(context, buildingId)
      .filter((resource) => !type || resource.type === type)
      .filter((resource) => resource.active || role === 'manager');
    return createPage(resources, page);
  },

  createResource: (context, _caller, { equipment = [], active = true, ...fields }) =>
    saveResource(context, { ...fields, id: randomUUID(), equipment, active }),

  createNumberedResources: (context, { buildingId }, input) => {
    const { firstName, lastName, equipment = [], ...fields } = input;
    const { names = [] } = expandNumberedRun(firstName, lastName);
    const newNames = listUnusedNames(names, fields, listResources(context, buildingId));
    for (const name of newNames) {
      saveResource(context, { ...fields, id: randomUUID(), name, equipment, active: true });
    }
    return { createdCount: newNames.length, skippedCount: names.length - newNames.length };
  },

  updateResource: (context, _caller, { buildingId, resourceId, ...changes }) => {
    const resource = getResources(context).get(resourceId);
    if (resource?.buildingId !== buildingId) {
      throw new ApiError('not_found', `Building ${buildingId} has no resource ${resourceId}`);
    }
    return saveResource(context, { ...resource, ...changes });
  },
};

export const fakeResourceScopes: ScopeResolvers = {
  resourceId: (context, id) => getResources(context).get(id)?.buildingId,
};
