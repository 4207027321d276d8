import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme';

const TWO_CARD_MIN_WIDTH = 620;
const FOUR_CARD_MIN_WIDTH = 1160;
const INLINE_INPUTS_MIN_WIDTH = 720;
const FULL_TABLE_MIN_WIDTH = 760;
const INLINE_HOUR_MIN_WIDTH = 1100;

function getCardColumnCount(width) {
  if (width >= FOUR_CARD_MIN_WIDTH) return 4;
  return width >= TWO_CARD_MIN_WIDTH ? 2 : 1;
}

/** Chooses the layout for the window less `coveredWidth`. Larger text counts as less width. */
export function useTimingLayout(coveredWidth) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = (windowWidth - coveredWidth) / Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  return {
    cardColumnCount: getCardColumnCount(width),
    areInputsStacked: width < INLINE_INPUTS_MIN_WIDTH,
    hasSingleMethodTable: width < FULL_TABLE_MIN_WIDTH,
    isHourStacked: width < INLINE_HOUR_MIN_WIDTH,
  };
}
