import { useFontScale } from './useFontScale';
import { useLayout } from './useLayout';

const MIN_PROSE_CARD_WIDTH = 315;

/** How many cards fit side by side. `minCardWidth` applies at the default text size. */
export function useCardColumnCount(minCardWidth = MIN_PROSE_CARD_WIDTH): number {
  return Math.max(1, Math.floor(useLayout().contentWidth / (minCardWidth * useFontScale())));
}
