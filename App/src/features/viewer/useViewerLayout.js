import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useIsWideLayout } from '../../theme';
import { getViewerLayout } from './getViewerLayout';

export function useViewerLayout(size, { toolPanel, detailPanel, pointTab }) {
  const isWide = useIsWideLayout();
  const windowHeight = useWindowDimensions().height;
  const safeArea = useSafeAreaInsets();
  const isDrawing = useSelector((state) => state.drawing.isActive);
  const areHintsEnabled = useSelector((state) => state.settings.areHintsEnabled);

  return useMemo(
    () =>
      getViewerLayout({
        size,
        windowHeight,
        safeArea,
        isWide,
        toolPanel,
        detailPanel,
        pointTab,
        isDrawing,
        areHintsEnabled,
      }),
    [
      size,
      windowHeight,
      safeArea,
      isWide,
      toolPanel,
      detailPanel,
      pointTab,
      isDrawing,
      areHintsEnabled,
    ],
  );
}
