/** Joins the non-empty parts of a detail line. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Skips a title, an initial or an emoji, as in "Dr. Cara Lee". */
export function getFirstName(displayName: string): string {
  const words = displayName.split(/\s+/);
  return words.find((word) => /\p{L}/u.test(word) && !word.endsWith('.')) ?? displayName;
}

export function getInitials(displayName: string): string {
  const initials = displayName.split(/\s+/).map((word) => [...word][0] ?? '');
  return [initials[0], initials.length > 1 ? initials.at(-1) : ''].join('').toUpperCase();
}

/** Sorts "P2" before "P10". */
export const compareNames = new Intl.Collator(undefined, { numeric: true }).compare;

function getFloorNumber(floor: string): number {
  return Number.parseInt(floor, 10) || 0;
}

/** Sorts from the lowest floor up. One without a number, such as "Ground", counts as floor 0. */
export function compareFloors(first: string, second: string): number {
  return getFloorNumber(first) - getFloorNumber(second) || compareNames(first, second);
}
