import { randomUUID } from 'node:crypto';
import type { RequestInput } from '@lintel/core/contract/api';
import { createApiClient, type Backend } from './api-client';
import { DEFAULT_TIME_ZONE } from './time';

// Everything is created through the API, so these work on the real server and on the fake.

export const PASSWORD = 'plum orchard window';

export type TestUser = Awaited<ReturnType<typeof createUser>>;
export type TestBuilding = Awaited<ReturnType<typeof createBuilding>>;

export function generateEmail() {
  return `${randomUUID().slice(0, 13)}@example.test`;
}

export async function createUser(backend: Backend, fields: Partial<RequestInput<'signUp'>> = {}) {
  const input = { email: generateEmail(), password: PASSWORD, displayName: 'Mira Holt', ...fields };
  const { user, accessToken, refreshToken } = await createApiClient(backend).call('signUp', input);
  return { ...user, ...createApiClient(backend, { accessToken, refreshToken }) };
}

export async function createBuilding(
  backend: Backend,
  fields: Partial<RequestInput<'createBuilding'>> = {},
  creator?: TestUser,
) {
  const manager = creator ?? (await createUser(backend, { displayName: 'Tomas Okafor' }));
  const building = await manager.call('createBuilding', {
    name: 'Alder House',
    addressLabel: '12 Quay Street',
    timezone: DEFAULT_TIME_ZONE,
    ...fields,
  });
  const buildingId = building.id;

  async function addApplicant(userFields?: Partial<RequestInput<'signUp'>>) {
    const user = await createUser(backend, userFields);
    await user.call('joinBuilding', { code: building.inviteCode! });
    return user;
  }

  async function addEmployee(userFields?: Partial<RequestInput<'signUp'>>) {
    const user = await addApplicant(userFields);
    await manager.call('updateMember', { buildingId, userId: user.id, status: 'active' });
    return user;
  }

  function addRoom(name = 'Birch', resourceFields: Partial<RequestInput<'createResource'>> = {}) {
    return manager.call('createResource', {
      buildingId,
      type: 'room',
      name,
      floor: '2',
      capacity: 6,
      ...resourceFields,
    });
  }

  function addParkingSpace(
    name = 'P01',
    resourceFields: Partial<RequestInput<'createResource'>> = {},
  ) {
    return addRoom(name, { type: 'parking', floor: '-1', capacity: 1, ...resourceFields });
  }

  return { ...building, buildingId, manager, addApplicant, addEmployee, addRoom, addParkingSpace };
}
