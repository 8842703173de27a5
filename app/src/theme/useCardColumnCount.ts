import { useFontScale } from './useFontScale';
import { useLayout } from './useLayout';

const MIN_CARD_WIDTH = 315;

/** How many cards of prose fit side by side. */
export function useCardColumnCount(): number {
  return Math.max(1, Math.floor(useLayout().contentWidth / (MIN_CARD_WIDTH * useFontScale())));
}
