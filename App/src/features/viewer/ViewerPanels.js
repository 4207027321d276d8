import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useIsWideLayout } from '../../theme';
import { MeridianDetail } from '../meridian-detail';
import { PointDetail, PointDetailSheet } from '../point-detail';
import { SeeThroughPanel } from '../see-through';
import { LayersPanel } from './LayersPanel';
import { BottomPanel, DockedPanel, Drawer } from './Panel';

/** The open `panels`: docked on wide windows, and a drawer, bottom panel or sheet on narrow ones. */
export function ViewerPanels({ panels, layout, onOpenPointTable }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isWide = useIsWideLayout();
  const { selectedPointCode, highlightedMeridianId } = useSelector((state) => state.viewer);
  const { toolPanel, detailPanel } = panels;

  const detailProps = { onClose: panels.closeDetail, onSelectPoint: panels.flyToPoint };
  const pointProps = {
    ...detailProps,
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

  if (isWide) {
    return (
      <>
        {toolPanel && <DockedPanel side="left">{content[toolPanel]}</DockedPanel>}
        {detailPanel && <DockedPanel side="right">{content[detailPanel]}</DockedPanel>}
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
