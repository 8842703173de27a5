import type { RequestInput } from '@lintel/core/contract/api';
import { createBuilding, type TestUser } from './factories';
import { insertTestMember } from './stored-users';
import type { TestServer } from './test-server';

type IsoRange = Pick<RequestInput<'createBooking'>, 'start' | 'end'>;

export function bookResource(user: TestUser, resource: { id: string }, range: IsoRange) {
  return user.call('createBooking', { resourceId: resource.id, ...range });
}

/** A building with three employees, and shortcuts for reading what each of them holds. */
export async function createBookingScenario(server: TestServer) {
  const building = await createBuilding(server);
  const { buildingId } = building;
  const addMember = (displayName?: string) => insertTestMember(server, buildingId, { displayName });

  return {
    ...building,
    addMember,
    mira: await addMember('Mira Holt'),
    ravi: await addMember('Ravi Menon'),
    ines: await addMember('Inês Carvalho'),
    listBookings: async (user: TestUser) =>
      (await user.call('listMyBookings', { buildingId })).items,
    listWaitlistEntries: async (user: TestUser) =>
      (await user.call('listMyWaitlistEntries', { buildingId })).items,
    listNotifications: async (user: TestUser) => (await user.call('listNotifications', {})).items,
    setResourceActive: ({ id }: { id: string }, active: boolean) =>
      building.manager.call('updateResource', { buildingId, resourceId: id, active }),
    removeMember: ({ id }: TestUser) =>
      building.manager.call('updateMember', { buildingId, userId: id, status: 'removed' }),
  };
}
