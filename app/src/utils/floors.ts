import { compareFloors } from './text';

export function listFloors(items: { floor: string }[]): string[] {
  const floorByKey = new Map(items.map(({ floor }) => [floor.toLowerCase(), floor]));
  return [...floorByKey.values()].sort(compareFloors);
}
