import { getLocalDate, type LocalDate } from '@lintel/core/rules/building-time';
import { useBuilding } from '../stores/building';
import { useNow } from './useNow';

/** The current date in the open building's time zone. */
export function useToday(): LocalDate {
  return getLocalDate(useNow(), useBuilding().timezone);
}
