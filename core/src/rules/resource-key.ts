import type { ResourceFields } from '../contract/resources';

const NUMERIC_FLOOR = /^(?:([-−–])|\+)?(\d+)(?:[.,]0{1,2})?$/;

/** Removes the differences that a reader cannot see: Unicode composition and kinds of space. */
export function normalizeLabel(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Spreadsheets reformat numbers, so "2.0" becomes "2", and "−1" becomes "-1". */
export function normalizeFloor(text: string): string {
  const label = normalizeLabel(text);
  const [, minusSign, digits] = NUMERIC_FLOOR.exec(label) ?? [];
  if (digits === undefined) return label;
  return minusSign ? `-${digits}` : digits;
}

/** Equal for a row of a file, or a name of a numbered run, and the resource that it stands for. */
export function getResourceKey({
  type,
  floor,
  name,
}: Pick<ResourceFields, 'type' | 'floor' | 'name'>): string {
  // A spreadsheet that opens and saves an export turns the floor "02" into "2".
  const unpaddedFloor = normalizeFloor(floor).replace(/^(-?)0+(?=\d)/, '$1');
  return [type, unpaddedFloor, normalizeLabel(name)].join('\n').toLowerCase();
}
