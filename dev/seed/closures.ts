import type { RequestInput } from '@lintel/core/contract/api';
import { isAssignable } from '@lintel/core/rules/parking';
import {
  callHandler,
  getResourceId,
  getSeedRange,
  listSeedResources,
  type SeedContext,
} from './seed-context';

/** One closure of each scope, and a hold. The building's optional rules stay off. */
export async function seedClosures(seed: SeedContext): Promise<void> {
  const { server, buildingId, logins } = seed;

  async function addClosure(
    fields: Omit<RequestInput<'createClosure'>, 'buildingId'>,
  ): Promise<void> {
    await callHandler(server, logins.tomas, 'createClosure', { buildingId, ...fields });
  }

  await addClosure({
    resourceId: getResourceId(await listSeedResources(seed), 'Skylight'),
    ...getSeedRange(seed, 0, [0, 3 * 24]),
    reason: 'repairs',
    note: 'The roof window is being replaced',
    cancelBookings: true,
  });
  await addClosure({ floor: '3', ...getSeedRange(seed, 6, [16, 20]), reason: 'cleaning' });
  await addClosure({
    ...getSeedRange(seed, 24, [0, 24]),
    reason: 'holiday',
    note: 'Company day off',
    cancelBookings: true,
  });

  const tomorrow = getSeedRange(seed, 1, [8, 18]);
  const spaces = await callHandler(server, logins.tomas, 'getAvailability', {
    buildingId,
    type: 'parking',
    ...tomorrow,
  });
  const [visitorSpace, heldSpace] = spaces.items
    .filter((space) => space.free && isAssignable(space, null))
    .toReversed();
  if (visitorSpace) {
    await addClosure({ resourceId: visitorSpace.id, ...tomorrow, reason: 'visitor' });
  }
  if (heldSpace) {
    const heldForUserId = logins.ravi.userId;
    await addClosure({ resourceId: heldSpace.id, ...tomorrow, reason: 'member', heldForUserId });
  }
}
