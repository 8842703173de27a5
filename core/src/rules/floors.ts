import type { ResourceType } from '../contract/resources';

interface NumberedFloor {
  /** Parking and basements have levels. */
  kind: 'floor' | 'level';
  /** For display, so a negative one has a typographic minus sign. */
  number: string;
}

/** Floors compare without case, as they do in a resource's unique key. */
export function isSameFloor(first: string, second: string | undefined): boolean {
  return first.toLowerCase() === second?.toLowerCase();
}

/** Undefined for a floor that has a name, such as "Mezzanine". */
export function parseNumberedFloor({
  type,
  floor,
}: {
  type?: ResourceType;
  floor: string;
}): NumberedFloor | undefined {
  if (!/^-?\d+$/.test(floor)) return undefined;
  const isLevel = type === 'parking' || floor.startsWith('-');
  return { kind: isLevel ? 'level' : 'floor', number: floor.replace('-', '−') };
}
