import { useBuilding } from '../stores/building';
import { formatTimestamp } from '../utils/format-timestamp';
import { useNow } from './useNow';

/** Formats the ISO `instant` in the building's time zone, relative to the current date. */
export function useTimestamp(instant: string): string {
  return formatTimestamp(new Date(instant), useNow(), useBuilding().timezone);
}
