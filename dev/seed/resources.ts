import type { ResourceFields } from '@lintel/core/contract/resources';
import { subDays } from 'date-fns/subDays';
import { callHandler, getCyclicItem, type SeedContext } from './seed-context';

type SeedResource = Omit<ResourceFields, 'active'>;

const ROOMS: Omit<SeedResource, 'type'>[] = [
  { name: 'Birch', floor: '2', capacity: 6, equipment: ['Screen', 'Whiteboard'] },
  { name: 'Juniper', floor: '2', capacity: 4, equipment: [] },
  { name: 'Linden', floor: '2', capacity: 6, equipment: ['Screen'] },
  { name: 'Harbour', floor: '3', capacity: 12, equipment: ['Video call'] },
  { name: 'Quay', floor: '3', capacity: 8, equipment: ['Screen', 'Video call'] },
  { name: 'Booth 1', floor: '3', capacity: 2, equipment: [] },
  { name: 'Booth 2', floor: '3', capacity: 2, equipment: [] },
  { name: 'Skylight', floor: '5', capacity: 20, equipment: ['Screen', 'Whiteboard'] },
  { name: 'Terrace', floor: '5', capacity: 40, equipment: ['Projector'] },
];

const DESK_EQUIPMENT = [['Monitor'], ['Two monitors'], ['Monitor', 'Standing desk']];

function listNumbers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function getParkingEquipment(spaceNumber: number): string[] {
  if (spaceNumber <= 2) return ['Accessible'];
  if (spaceNumber <= 6) return ['EV charger'];
  return spaceNumber >= 23 ? ['Motorbike'] : [];
}

const RESOURCES: SeedResource[] = [
  ...ROOMS.map((room): SeedResource => ({ type: 'room', ...room })),
  ...['2A', '2B', '2C'].map((label, index): SeedResource => ({
    type: 'office',
    name: `Office ${label}`,
    floor: '2',
    capacity: 2 + index,
    equipment: ['Monitor'],
  })),
  ...[...listNumbers(21, 27), ...listNumbers(31, 36)].map((deskNumber): SeedResource => ({
    type: 'office',
    name: `Desk ${deskNumber}`,
    floor: String(deskNumber).charAt(0),
    capacity: 1,
    equipment: getCyclicItem(DESK_EQUIPMENT, deskNumber),
  })),
  ...listNumbers(1, 24).map((spaceNumber): SeedResource => ({
    type: 'parking',
    name: `P${String(spaceNumber).padStart(2, '0')}`,
    floor: '-1',
    capacity: 1,
    equipment: getParkingEquipment(spaceNumber),
  })),
];

export async function seedResources({
  server,
  logins,
  buildingId,
  clock,
  now,
}: SeedContext): Promise<void> {
  // The activity log shows when each resource was added.
  clock.set(subDays(now, 40));
  for (const resource of RESOURCES) {
    await callHandler(server, logins.tomas, 'createResource', { buildingId, ...resource });
  }
}
