import { normalizeSearchText } from '@lintel/core/rules/search-text';

interface SearchableText {
  title: string;
  detail?: string;
}

/** Lower is better. Undefined unless every word of `search`, which is normalized, occurs. */
function getRank({ title, detail = '' }: SearchableText, search: string): number | undefined {
  const normalizedTitle = normalizeSearchText(title);
  if (normalizedTitle === search) return 0;
  if (normalizedTitle.startsWith(search)) return 1;
  if (normalizedTitle.includes(search)) return 2;
  const text = `${normalizedTitle} ${normalizeSearchText(detail)}`;
  return search.split(' ').every((word) => text.includes(word)) ? 3 : undefined;
}

/** The items that match `searchText`, best first. Equal matches keep their order. */
export function rankMatches<Item extends SearchableText>(
  items: Item[],
  searchText: string,
): Item[] {
  const search = normalizeSearchText(searchText);
  return items
    .flatMap((item) => {
      const rank = getRank(item, search);
      return rank === undefined ? [] : { item, rank };
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}
