import { addHours } from 'date-fns/addHours';
import {
  DATA_CATEGORIES,
  ERASURE_DELAY_DAYS,
  type DataCategory,
  type DataCounts,
} from '../contract/deletion';

const HOURS_IN_DAY = 24;

export interface CategoryCount {
  category: DataCategory;
  count: number;
}

/** Elapsed time, so that the result depends on no time zone. */
export function getErasureTime(requestedAt: Date): Date {
  return addHours(requestedAt, ERASURE_DELAY_DAYS * HOURS_IN_DAY);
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
