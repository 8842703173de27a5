import {
  DATA_CATEGORIES,
  ERASURE_DELAY_DAYS,
  type DataCategory,
  type DataCounts,
} from '../contract/deletion';
import { addElapsedDays } from './time-ranges';

export interface CategoryCount {
  category: DataCategory;
  count: number;
}

export function getErasureTime(requestedAt: Date): Date {
  return addElapsedDays(requestedAt, ERASURE_DELAY_DAYS);
}

/** Groups the non-zero counts by what deletion does to them. */
export function groupDataCounts(
  counts: DataCounts,
  eraseMessages: boolean,
): Record<keyof typeof DATA_CATEGORIES, CategoryCount[]> {
  function listCounts(categories: readonly DataCategory[]): CategoryCount[] {
    return categories
      .map((category) => ({ category, count: counts[category] ?? 0 }))
      .filter(({ count }) => count > 0);
  }

  const { endedAtRequest, erased, kept } = DATA_CATEGORIES;
  const erasedByChoice: DataCategory[] = eraseMessages ? ['messages'] : [];
  return {
    endedAtRequest: listCounts(endedAtRequest),
    erased: listCounts([...erased, ...erasedByChoice]),
    kept: listCounts(kept.filter((category) => !erasedByChoice.includes(category))),
  };
}
