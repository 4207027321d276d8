import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { PointTableDialog } from '../point-table';
import { PresetsDialog, SaveAnnotationDialog } from '../saved-views';
import { SearchDialog } from '../search';
import { OrganCallout } from '../see-through';
import { createHintStore } from './createHintStore';
import { PointChooser } from './PointChooser';
import { useRouteRequest } from './useRouteRequest';
import { useViewerLayout } from './useViewerLayout';
import { useViewerPanels } from './useViewerPanels';
import { ViewerControls } from './ViewerControls';
import { ViewerPanels } from './ViewerPanels';
import { ViewerScene } from './ViewerScene';

const SAVE_DIALOG_NAMES = ['presets', 'saveAnnotation'];
const NO_CONTROL_HEIGHTS = { messages: 0, tools: 0 };
const NO_PANELS = { toolPanel: null, detailPanel: null, pointTab: 'overview' };

/** The scene with its controls, panels and dialogs, in an area of `size`. */
export function Viewer({ size, routeParams }) {
  const { viewportController } = useServices();
  const panels = useViewerPanels(size.width);
  const isSeeThrough = useSelector((state) => state.seeThrough.isEnabled);
  const [hintStore] = useState(createHintStore);
  const [dialogName, setDialogName] = useState(null);
  const [choice, setChoice] = useState(null);
  const [organId, setOrganId] = useState(null);
  const [controlHeights, setControlHeights] = useState(NO_CONTROL_HEIGHTS);
  const layout = useViewerLayout(size, panels, controlHeights);
  // A saved picture has no panels in it, so the body is centred while a view can be saved.
  const pictureLayout = useViewerLayout(size, NO_PANELS, NO_CONTROL_HEIGHTS);
  const sceneLayout = SAVE_DIALOG_NAMES.includes(dialogName) ? pictureLayout : layout;

  useRouteRequest(routeParams, panels.flyToPoint);
  useEffect(
    () => viewportController.subscribeToCameraRest(() => setChoice(null)),
    [viewportController],
  );

  function dismissPopups() {
    setChoice(null);
    setOrganId(null);
  }

  function handlePointsPress(pointCodes, position) {
    dismissPopups();
    if (pointCodes.length > 1) setChoice({ pointCodes, position });
    else panels.selectPoint(pointCodes[0]);
  }

  function showOrganMeridian(meridianId) {
    dismissPopups();
    panels.openMeridian(meridianId);
  }

  function getDialogProps(name) {
    return { isVisible: dialogName === name, onClose: () => setDialogName(null) };
  }

  return (
    <>
      <ViewerScene
        insets={sceneLayout.insets}
        labelObstacles={sceneLayout.labelObstacles}
        areStrokesHidden={dialogName === 'presets'}
        onHintsChange={layout.hasHints ? hintStore.setPointCodes : undefined}
        onPointsPress={handlePointsPress}
        onOrganPress={setOrganId}
        onBackgroundPress={dismissPopups}
      />
      {layout.hasControls && (
        <ViewerControls
          layout={layout}
          panels={panels}
          hintStore={hintStore}
          onOpenDialog={setDialogName}
          onHeightChange={(name, height) =>
            setControlHeights((heights) => ({ ...heights, [name]: height }))
          }
          callout={
            isSeeThrough &&
            organId && (
              <OrganCallout
                organId={organId}
                onClose={dismissPopups}
                onShowMeridian={showOrganMeridian}
              />
            )
          }
        />
      )}
      {choice && (
        <PointChooser
          {...choice}
          size={size}
          insets={layout.insets}
          onSelectPoint={(pointCode) => handlePointsPress([pointCode])}
        />
      )}
      <ViewerPanels
        panels={panels}
        layout={layout}
        onOpenPointTable={() => setDialogName('pointTable')}
      />
      <SearchDialog
        {...getDialogProps('search')}
        onSelectPoint={panels.flyToPoint}
        onSelectMeridian={panels.openMeridian}
      />
      <PointTableDialog {...getDialogProps('pointTable')} onSelectPoint={panels.flyToPoint} />
      <PresetsDialog {...getDialogProps('presets')} />
      <SaveAnnotationDialog {...getDialogProps('saveAnnotation')} />
    </>
  );
}
