import type { ResourceColumn } from '../contract/resource-import';
import { RESOURCE_TYPES, type ResourceFields, type ResourceType } from '../contract/resources';
import { normalizeFloor, normalizeLabel } from '../rules/resource-key';

const TYPE_PATTERNS: Record<ResourceType, RegExp> = {
  room: /^((meeting|conference)[ _-])?rooms?$/i,
  office: /^(office|desk)s?$/i,
  parking: /^parking([ _-](space|spot|bay)s?)?$/i,
};
const ACTIVE_PATTERN = /^(yes|y|true|1|active|in use)$/i;
const INACTIVE_PATTERN = /^(no|n|false|0|inactive|deactivated)$/i;

/** Accepts 6, 6.0 and 6,00, but not 1.000, which can mean one or a thousand. */
const WHOLE_NUMBER = /^\+?(\d+)(?:[.,]0{1,2})?$/;

// An equipment item is quoted text, in which "" stands for ", or else runs to the next separator.
const SEMICOLON_LIST_ITEM = / ?"((?:[^"]|""){0,200})" ?(?=[;|]|$)|[^;|]+/g;
const COMMA_LIST_ITEM = / ?"((?:[^"]|""){0,200})" ?(?=,|$)|[^,]+/g;

/** For cells that hold no free text: folds full-width characters and drops a final period. */
function normalizeKeyword(cell: string): string {
  return normalizeLabel(cell.normalize('NFKC')).replace(/\.$/, '');
}

function parseType(cell: string): ResourceType | undefined {
  const keyword = normalizeKeyword(cell);
  return RESOURCE_TYPES.find((type) => TYPE_PATTERNS[type].test(keyword));
}

function parseCapacity(cell: string): number | undefined {
  const digits = WHOLE_NUMBER.exec(normalizeKeyword(cell))?.[1];
  return digits === undefined ? undefined : Number(digits);
}

/** Semicolons, bars and line breaks separate items. Commas do so in a cell that has none of them. */
function parseEquipment(cell: string): string[] {
  const text = normalizeLabel(cell.replaceAll('\n', ';'));
  return [...text.matchAll(/[;|]/.test(text) ? SEMICOLON_LIST_ITEM : COMMA_LIST_ITEM)]
    .map(([item, quotedText]) => (quotedText?.replaceAll('""', '"') ?? item).trim())
    .filter((item) => item !== '');
}

function formatEquipment(items: string[]): string {
  return items
    .map(normalizeLabel)
    .map((item) => (/^"|[,;|]/.test(item) ? `"${item.replaceAll('"', '""')}"` : item))
    .join('; ');
}

function parseActive(cell: string): boolean | undefined {
  const keyword = normalizeKeyword(cell);
  if (ACTIVE_PATTERN.test(keyword)) return true;
  return INACTIVE_PATTERN.test(keyword) ? false : undefined;
}

/** Each returns undefined for text that it cannot read. The contract's schemas check the limits. */
export const resourceCellParsers: {
  [Column in ResourceColumn]: (cell: string) => ResourceFields[Column] | undefined;
} = {
  type: parseType,
  name: normalizeLabel,
  floor: normalizeFloor,
  capacity: parseCapacity,
  equipment: parseEquipment,
  active: parseActive,
};

export function formatResourceCells({
  type,
  name,
  floor,
  capacity,
  equipment,
  active,
}: ResourceFields): Record<ResourceColumn, string> {
  return {
    type,
    name,
    floor,
    capacity: String(capacity),
    equipment: formatEquipment(equipment),
    active: active ? 'yes' : 'no',
  };
}
