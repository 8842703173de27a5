import type { FloorPlan } from './render-floor-plan';

export const FLOOR_PLANS: FloorPlan[] = [
  {
    title: 'Ground floor',
    northRooms: [
      { name: 'Canteen', kind: 'shared', weight: 5 },
      { name: 'Kitchen', kind: 'service', weight: 2 },
      { name: 'First aid', kind: 'service', weight: 2 },
      { name: 'Lounge', kind: 'meeting', weight: 3 },
    ],
    southRooms: [
      { name: 'Post room', kind: 'service', weight: 2 },
      { name: 'Concierge', kind: 'work', weight: 2 },
      { name: 'Lifts', kind: 'service', weight: 2 },
      { name: 'Toilets', kind: 'service', weight: 2 },
      { name: 'Reception', kind: 'shared', weight: 4 },
    ],
  },
  {
    title: 'Floor 2',
    northRooms: [
      { name: 'North open space', kind: 'work', weight: 6 },
      { name: 'Office 2A', kind: 'work', weight: 2 },
      { name: 'Office 2B', kind: 'work', weight: 2 },
      { name: 'Office 2C', kind: 'work', weight: 2 },
    ],
    southRooms: [
      { name: 'Birch', kind: 'meeting', weight: 2 },
      { name: 'Juniper', kind: 'meeting', weight: 2 },
      { name: 'Lifts', kind: 'service', weight: 2 },
      { name: 'Toilets', kind: 'service', weight: 2 },
      { name: 'Linden', kind: 'meeting', weight: 2 },
      { name: 'Kitchen', kind: 'shared', weight: 2 },
    ],
  },
  {
    title: 'Floor 3',
    northRooms: [
      { name: 'Desks 31 to 36', kind: 'work', weight: 5 },
      { name: 'Booths', kind: 'meeting', weight: 2 },
      { name: 'Library', kind: 'shared', weight: 5 },
    ],
    southRooms: [
      { name: 'Harbour', kind: 'meeting', weight: 4 },
      { name: 'Lifts', kind: 'service', weight: 2 },
      { name: 'Toilets', kind: 'service', weight: 2 },
      { name: 'Quay', kind: 'meeting', weight: 2 },
      { name: 'Kitchen', kind: 'shared', weight: 2 },
    ],
  },
];
