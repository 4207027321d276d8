import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { drawModeToggled } from '../../store/drawingSlice';
import { seeThroughToggled } from '../../store/seeThroughSlice';
import { meridianHighlighted, pointSelected } from '../../store/viewerSlice';
import { useHasRail } from '../../theme';
import { areOrgansInView, getMeridianCamera, widenOverviewCamera } from './cameras';
import { canDockBothPanels } from './getViewerLayout';

const excludeLayers = (tool) => (tool === 'layers' ? null : tool);

/** Decides which panels of a viewer `width` dp wide are open, and returns the actions that change them. */
export function useViewerPanels(width) {
  const dispatch = useDispatch();
  const { viewportController } = useServices();
  const hasRail = useHasRail();
  const hasRoomForBoth = hasRail && canDockBothPanels(width);
  const { selectedPointCode, highlightedMeridianId } = useSelector((state) => state.viewer);
  const isSeeThrough = useSelector((state) => state.seeThrough.isEnabled);
  const isDrawing = useSelector((state) => state.drawing.isActive);
  const [requestedTool, setRequestedTool] = useState(hasRoomForBoth ? 'layers' : null);
  const [hadRail, setHadRail] = useState(hasRail);
  const [isMeridianRequested, setIsMeridianRequested] = useState(false);
  const [pointTab, setPointTab] = useState('overview');
  const [flight, setFlight] = useState(null);

  const meridianPanel = isMeridianRequested && highlightedMeridianId ? 'meridian' : null;
  const detailPanel = selectedPointCode ? 'point' : meridianPanel;
  const isToolAvailable =
    (hasRoomForBoth || !detailPanel) && (requestedTool !== 'seeThrough' || isSeeThrough);
  const toolPanel = isToolAvailable ? requestedTool : null;

  // Point Detail opens on its first tab.
  if (!selectedPointCode && pointTab !== 'overview') setPointTab('overview');

  // After a rotation, the docked layers would become a drawer over the model.
  if (hasRail !== hadRail) {
    setHadRail(hasRail);
    if (!hasRail) setRequestedTool(excludeLayers);
  }

  // An effect, so that the scene has the insets of the opened panel before the flight is planned.
  useEffect(() => {
    if (flight?.pointCode) viewportController.flyToPoint(flight.pointCode);
    if (flight?.region) viewportController.showRegion(flight.region);
    if (flight?.camera) viewportController.setCamera(flight.camera);
  }, [flight, viewportController]);

  const selectPoint = useCallback(
    (pointCode) => {
      dispatch(pointSelected(pointCode));
      // The drawer would come back over the model when the sheet closes.
      if (!hasRail) setRequestedTool(excludeLayers);
    },
    [dispatch, hasRail],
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
    setFlight({ camera: getMeridianCamera(meridianId) });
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
    if (!areOrgansInView(viewportController.getCamera())) setFlight({ region: 'trunk' });
  }

  /** Most categories lie on the hands and feet, which a phone's first view leaves out. */
  function revealLimbs() {
    setFlight({ camera: widenOverviewCamera(viewportController.getCamera()) });
  }

  function toggleDrawing() {
    dispatch(drawModeToggled());
    // The drawing tools and a panel together would cover the model.
    if (!isDrawing && !hasRoomForBoth) openTool(null);
  }

  const closeTool = () => setRequestedTool(null);

  function handleBackPress() {
    if (detailPanel) closeDetail();
    else if (toolPanel && !hasRoomForBoth) closeTool();
    else if (isDrawing) toggleDrawing();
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
    toggleDrawing,
    revealLimbs,
  };
}
