import type { Page, PageInput } from '@lintel/core/contract/schemas';

/** The cursor is the index of the page's first item. */
export function createPage<Item>(items: Item[], { cursor, limit }: PageInput): Page<Item> {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
