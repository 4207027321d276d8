import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './tokens';

/** The factor, from 1 to MAX_FONT_SCALE, by which the system enlarges text. */
export function useFontScale() {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}
