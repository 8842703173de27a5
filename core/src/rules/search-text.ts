/** The form in which names are compared and sorted: lower case, no accents, single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

export function splitSearchWords(search: string): string[] {
  return normalizeSearchText(search)
    .split(' ')
    .filter((word) => word !== '');
}

/** Whether `text` contains every word of `search`, in any order. */
export function containsSearchWords(text: string, search: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return splitSearchWords(search).every((word) => normalizedText.includes(word));
}
