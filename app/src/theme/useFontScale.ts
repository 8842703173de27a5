import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './typography';

/** The factor by which the device's text size setting enlarges body text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
