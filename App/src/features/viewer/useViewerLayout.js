import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useHasRail, useIsShortWindow } from '../../theme';
import { getViewerLayout } from './getViewerLayout';

export function useViewerLayout(size, { toolPanel, detailPanel, pointTab }, controlHeights) {
  const hasRail = useHasRail();
  const isShortWindow = useIsShortWindow();
  const windowHeight = useWindowDimensions().height;
  const safeArea = useSafeAreaInsets();
  const isDrawing = useSelector((state) => state.drawing.isActive);
  const areHintsEnabled = useSelector((state) => state.settings.areHintsEnabled);
  const areNamesHidden = useSelector((state) => state.viewer.areNamesHidden);

  return useMemo(
    () =>
      getViewerLayout({
        size,
        windowHeight,
        safeArea,
        hasRail,
        isShortWindow,
        toolPanel,
        detailPanel,
        pointTab,
        controlHeights,
        isDrawing,
        areHintsEnabled,
        areNamesHidden,
      }),
    [
      size,
      windowHeight,
      safeArea,
      hasRail,
      isShortWindow,
      toolPanel,
      detailPanel,
      pointTab,
      controlHeights,
      isDrawing,
      areHintsEnabled,
      areNamesHidden,
    ],
  );
}
