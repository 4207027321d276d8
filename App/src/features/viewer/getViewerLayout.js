import { DETAIL_PANEL_WIDTH, SPACING, TOUCH_TARGET_SIZE } from '../../theme';

export const TOOL_PANEL_WIDTH = 304;
/** The least width that two docked panels leave for the model. */
const MIN_MODEL_WIDTH = 380;
/** In a narrower area, the controls would cover the model beside a detail panel. */
const MIN_CONTROLS_WIDTH = 280;
const MIN_DRAWING_TOOLS_WIDTH = 340;
const MIN_CONTROL_ROW_WIDTH = 500;
const MIN_VIEW_BAR_WIDTH = 760;
const VIEW_BAR_WIDTH = 300;
const CONTROL_PITCH = TOUCH_TARGET_SIZE + SPACING.sm;
/** By the tab of Point Detail. Passages need more room than the model above them does. */
const SHEET_HEIGHTS = {
  overview: { fraction: 0.56, min: 250, max: 560 },
  classics: { fraction: 0.74, min: 250, max: 820 },
};
const BOTTOM_PANEL_HEIGHT = { fraction: 0.45, min: 180, max: 440 };

function scaleHeight(height, { fraction, min, max }) {
  return Math.round(Math.min(Math.max(height * fraction, min), max));
}

/** Whether a viewer `width` dp wide has room for the tool panel beside the detail panel. */
export function canDockBothPanels(width) {
  return width - TOOL_PANEL_WIDTH - DETAIL_PANEL_WIDTH - 2 * SPACING.lg >= MIN_MODEL_WIDTH;
}

function getDockedEdges({ safeArea, toolPanel, detailPanel }, margin) {
  return {
    top: safeArea.top,
    right: safeArea.right + (detailPanel ? DETAIL_PANEL_WIDTH + margin : 0),
    bottom: safeArea.bottom,
    left: toolPanel ? TOOL_PANEL_WIDTH + margin : 0,
  };
}

function getNarrowEdges({ size, windowHeight, safeArea, toolPanel, detailPanel }, sheetHeight) {
  const edges = { ...safeArea, bottom: 0 };
  if (detailPanel === 'point') {
    // The sheet also covers the bottom tabs, which lie below the viewer.
    return { ...edges, bottom: sheetHeight - (windowHeight - size.height) };
  }
  if (detailPanel === 'meridian' || toolPanel === 'seeThrough') {
    return { ...edges, bottom: scaleHeight(size.height, BOTTOM_PANEL_HEIGHT) };
  }
  return edges;
}

/** The two columns of compact controls, which reach into the area where labels are drawn. */
function getControlColumnRects(size, edges, margin) {
  const column = { y: edges.top, width: margin + CONTROL_PITCH };
  return [
    { ...column, x: edges.left, height: margin + 2 * CONTROL_PITCH },
    { ...column, x: size.width - edges.right - column.width, height: margin + 4 * CONTROL_PITCH },
  ];
}

/** An area of `width` by `height` dp in the bottom right corner of what the panels leave free. */
function getCornerRect(size, edges, width, height) {
  return {
    x: size.width - edges.right - width,
    y: size.height - edges.bottom - height,
    width,
    height,
  };
}

/**
 * Lays out a viewer of `size` whose `toolPanel` ('layers', 'seeThrough' or null) and `detailPanel`
 * ('point', 'meridian' or null) are open. `edges` is what panels and system bars cover, in dp from
 * each side; `insets` adds the floating controls, and is what the camera keeps clear of.
 */
export function getViewerLayout(state) {
  const { size, safeArea, hasRail, isShortWindow, toolPanel, detailPanel, isDrawing } = state;
  const { controlHeights } = state;
  const margin = hasRail && !isShortWindow ? SPACING.lg : SPACING.md;
  const sheetHeight =
    scaleHeight(state.windowHeight, SHEET_HEIGHTS[state.pointTab]) + safeArea.bottom;
  const edges = hasRail ? getDockedEdges(state, margin) : getNarrowEdges(state, sheetHeight);
  const freeWidth = size.width - edges.left - edges.right;
  const hasControls = hasRail
    ? !detailPanel || freeWidth >= MIN_CONTROLS_WIDTH
    : detailPanel !== 'point';
  const isCompact = isShortWindow || freeWidth < MIN_CONTROL_ROW_WIDTH;
  const hasBottomPanel = !hasRail && edges.bottom > 0;
  const hasBottomRow = !hasBottomPanel && !(isShortWindow && (toolPanel || detailPanel));
  const rowHeight = TOUCH_TARGET_SIZE + margin;
  const topHeight = hasControls && !isCompact ? rowHeight : 0;
  // The same row is kept for the hints and the drawing tools, so that the model does not shift.
  const bottomHeight = hasBottomRow ? rowHeight : 0;
  const hasViewBar = freeWidth >= MIN_VIEW_BAR_WIDTH;
  const viewsWidth = margin + (hasViewBar ? VIEW_BAR_WIDTH : CONTROL_PITCH);
  const toolsHeight = margin + controlHeights.tools;
  const controlRects = [
    getCornerRect(size, edges, freeWidth, toolsHeight + controlHeights.messages),
    ...(isCompact
      ? getControlColumnRects(size, edges, margin)
      : [getCornerRect(size, edges, viewsWidth, toolsHeight + CONTROL_PITCH)]),
  ];

  return {
    edges,
    margin,
    sheetHeight,
    hasControls,
    isCompact,
    // A hint would give away a hidden name.
    hasHints: state.areHintsEnabled && !state.areNamesHidden && !isDrawing && hasBottomRow,
    hasDrawingTools: isDrawing && !hasBottomPanel && freeWidth >= MIN_DRAWING_TOOLS_WIDTH,
    hasViewBar,
    labelObstacles: hasControls ? controlRects : [],
    insets: { ...edges, top: edges.top + topHeight, bottom: edges.bottom + bottomHeight },
  };
}
