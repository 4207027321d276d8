import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useHasRail } from '../../theme';
import { MeridianDetail } from '../meridian-detail';
import { PointDetail, PointDetailSheet } from '../point-detail';
import { SeeThroughPanel } from '../see-through';
import { LayersPanel } from './LayersPanel';
import { BottomPanel, DockedPanel, Drawer } from './Panel';

/** The open `panels`: docked beside the rail, and otherwise a drawer, bottom panel or sheet. */
export function ViewerPanels({ panels, layout, onOpenPointTable }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasRail = useHasRail();
  const { selectedPointCode, highlightedMeridianId } = useSelector((state) => state.viewer);
  const { toolPanel, detailPanel } = panels;

  const detailProps = { onClose: panels.closeDetail, onSelectPoint: panels.flyToPoint };
  const pointProps = {
    ...detailProps,
    initialTab: panels.pointTab,
    onTabChange: panels.setPointTab,
    onHighlightMeridian: panels.highlightMeridian,
    onSuggestCorrection: (pointCode) => navigation.navigate('Feedback', { pointCode }),
  };
  const content = {
    layers: (
      <LayersPanel
        onClose={panels.closeTool}
        onSelectPoint={panels.flyToPoint}
        onSelectMeridian={panels.openMeridian}
        onEnableCategory={panels.revealLimbs}
        onOpenPointTable={onOpenPointTable}
      />
    ),
    seeThrough: <SeeThroughPanel onClose={panels.closeTool} />,
    point: <PointDetail pointCode={selectedPointCode} {...pointProps} />,
    meridian: (
      <MeridianDetail
        meridianId={highlightedMeridianId}
        onSelectMeridian={panels.openMeridian}
        {...detailProps}
      />
    ),
  };

  if (hasRail) {
    return (
      <>
        {toolPanel && (
          <DockedPanel side="left" margin={layout.margin}>
            {content[toolPanel]}
          </DockedPanel>
        )}
        {detailPanel && (
          <DockedPanel side="right" margin={layout.margin}>
            {content[detailPanel]}
          </DockedPanel>
        )}
      </>
    );
  }

  const openPanel = detailPanel ?? toolPanel;
  return (
    <>
      {openPanel === 'layers' && <Drawer onClose={panels.closeTool}>{content.layers}</Drawer>}
      {(openPanel === 'seeThrough' || openPanel === 'meridian') && (
        <BottomPanel height={layout.edges.bottom}>{content[openPanel]}</BottomPanel>
      )}
      {/* The sheet is a modal, which would stay above any other screen. */}
      <PointDetailSheet
        pointCode={isFocused ? selectedPointCode : null}
        height={layout.sheetHeight}
        {...pointProps}
      />
    </>
  );
}
