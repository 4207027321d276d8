import { useWindowDimensions } from 'react-native';
import { SHORT_WINDOW_MAX_HEIGHT, WIDE_LAYOUT_MIN_WIDTH } from './tokens';

const SHORT_WINDOW_RAIL_MIN_WIDTH = 600;

/** Whether the window is as short as a phone in landscape. */
export function useIsShortWindow() {
  return useWindowDimensions().height <= SHORT_WINDOW_MAX_HEIGHT;
}

/** Whether the window has the navigation rail and docked panels, not bottom tabs and sheets. */
export function useHasRail() {
  const minWidth = useIsShortWindow() ? SHORT_WINDOW_RAIL_MIN_WIDTH : WIDE_LAYOUT_MIN_WIDTH;
  return useWindowDimensions().width >= minWidth;
}
