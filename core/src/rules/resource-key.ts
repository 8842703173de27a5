import type { ResourceFields } from '../contract/resources';

type ResourceIdentity = Pick<ResourceFields, 'type' | 'floor' | 'name'>;

const NUMERIC_FLOOR = /^(?:(?:floor|level) )?(?:([-−–])|\+)?(\d+)(?:[.,]0{1,2})?$/i;

/** Removes the differences that a reader cannot see: Unicode composition and kinds of space. */
export function normalizeLabel(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/**
 * Gives a numbered floor one spelling, however a spreadsheet or the app formatted it: "2.0" and
 * "Floor 2" become "2", and "Level −1" becomes "-1".
 */
export function normalizeFloor(text: string): string {
  const label = normalizeLabel(text);
  const [, minusSign, digits] = NUMERIC_FLOOR.exec(label.normalize('NFKC')) ?? [];
  if (digits === undefined) return label;
  return minusSign ? `-${digits}` : digits;
}

/**
 * Equal for a row of a file and the resource that it stands for. It ignores case, and what a
 * spreadsheet changes by itself: a floor's leading zeros, and the style of quotes and dashes.
 */
export function getResourceKey({ type, floor, name }: ResourceIdentity): string {
  const unpaddedFloor = normalizeFloor(floor).replace(/^(-?)0+(?=\d+$)/, '$1');
  return [type, unpaddedFloor, normalizeLabel(name)]
    .join('\n')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—−]/g, '-');
}

/** The elements of `names` that no resource of that type and floor has. */
export function listUnusedNames(
  names: string[],
  { type, floor }: Omit<ResourceIdentity, 'name'>,
  resources: ResourceIdentity[],
): string[] {
  const usedKeys = new Set(resources.map(getResourceKey));
  return names.filter((name) => !usedKeys.has(getResourceKey({ type, floor, name })));
}
