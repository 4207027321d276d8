import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { drawModeToggled } from '../../store/drawingSlice';
import { seeThroughToggled } from '../../store/seeThroughSlice';
import { meridianHighlighted, pointSelected } from '../../store/viewerSlice';
import { useIsWideLayout } from '../../theme';
import { canDockBothPanels } from './getViewerLayout';

const MAX_WHOLE_BODY_ZOOM = 1.2;

/** Decides which panels of a viewer `width` dp wide are open, and returns the actions that change them. */
export function useViewerPanels(width) {
  const dispatch = useDispatch();
  const { viewportController } = useServices();
  const isWide = useIsWideLayout();
  const windowWidth = useWindowDimensions().width;
  const { selectedPointCode, highlightedMeridianId } = useSelector((state) => state.viewer);
  const isSeeThrough = useSelector((state) => state.seeThrough.isEnabled);
  const isDrawing = useSelector((state) => state.drawing.isActive);
  const [requestedTool, setRequestedTool] = useState(
    canDockBothPanels(windowWidth) ? 'layers' : null,
  );
  const [isMeridianRequested, setIsMeridianRequested] = useState(false);
  const [pointTab, setPointTab] = useState('overview');
  const [flight, setFlight] = useState(null);

  const hasRoomForBoth = isWide && canDockBothPanels(width);
  const meridianPanel = isMeridianRequested && highlightedMeridianId ? 'meridian' : null;
  const detailPanel = selectedPointCode ? 'point' : meridianPanel;
  const isToolAvailable =
    (hasRoomForBoth || !detailPanel) && (requestedTool !== 'seeThrough' || isSeeThrough);
  const toolPanel = isToolAvailable ? requestedTool : null;

  // Point Detail opens on its first tab.
  if (!selectedPointCode && pointTab !== 'overview') setPointTab('overview');

  // An effect, so that the scene has the insets of the opened panel before the flight is planned.
  useEffect(() => {
    if (flight?.pointCode) viewportController.flyToPoint(flight.pointCode);
    if (flight?.region) viewportController.showRegion(flight.region);
  }, [flight, viewportController]);

  const selectPoint = useCallback(
    (pointCode) => {
      dispatch(pointSelected(pointCode));
      // The drawer would come back over the model when the sheet closes.
      if (!isWide) setRequestedTool((tool) => (tool === 'layers' ? null : tool));
    },
    [dispatch, isWide],
  );

  const flyToPoint = useCallback(
    (pointCode) => {
      selectPoint(pointCode);
      setFlight({ pointCode });
    },
    [selectPoint],
  );

  function openMeridian(meridianId) {
    selectPoint(null);
    dispatch(meridianHighlighted(meridianId));
    setIsMeridianRequested(true);
  }

  function highlightMeridian(meridianId) {
    dispatch(meridianHighlighted(meridianId === highlightedMeridianId ? null : meridianId));
    setIsMeridianRequested(false);
  }

  function closeDetail() {
    if (detailPanel === 'point') dispatch(pointSelected(null));
    else setIsMeridianRequested(false);
  }

  function openTool(name) {
    setRequestedTool(name);
    if (hasRoomForBoth) return;
    dispatch(pointSelected(null));
    setIsMeridianRequested(false);
  }

  function toggleSeeThrough() {
    dispatch(seeThroughToggled());
    if (isSeeThrough) return;
    openTool('seeThrough');
    // From the whole-body view, the organs are too small to tell apart.
    if (viewportController.getCamera().zoom <= MAX_WHOLE_BODY_ZOOM) setFlight({ region: 'trunk' });
  }

  const closeTool = () => setRequestedTool(null);

  function handleBackPress() {
    if (detailPanel) closeDetail();
    else if (toolPanel && !isWide) closeTool();
    else if (isDrawing) dispatch(drawModeToggled());
    else return false;
    return true;
  }

  // The handler reads this render's state, so it is registered again with each render.
  useFocusEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  });

  return {
    toolPanel,
    detailPanel,
    pointTab,
    setPointTab,
    selectPoint,
    flyToPoint,
    openMeridian,
    highlightMeridian,
    closeDetail,
    openTool,
    closeTool,
    toggleSeeThrough,
  };
}
