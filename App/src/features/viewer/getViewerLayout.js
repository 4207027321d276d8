import { SPACING, TOUCH_TARGET_SIZE } from '../../theme';

export const TOOL_PANEL_WIDTH = 304;
export const DETAIL_PANEL_WIDTH = 360;
/** The least width that docked panels leave for the model. */
const MIN_MODEL_WIDTH = 380;
const MIN_CONTROL_ROW_WIDTH = 500;
const MIN_VIEW_BAR_WIDTH = 760;
const VIEW_BAR_WIDTH = 300;
const CONTROL_PITCH = TOUCH_TARGET_SIZE + SPACING.sm;
/** By the tab of Point Detail. Passages need more room than the model above them does. */
const SHEET_HEIGHTS = {
  overview: { fraction: 0.54, min: 250, max: 560 },
  classics: { fraction: 0.76, min: 250, max: 820 },
};
const BOTTOM_PANEL_HEIGHT = { fraction: 0.45, min: 180, max: 440 };

function scaleHeight(height, { fraction, min, max }) {
  return Math.round(Math.min(Math.max(height * fraction, min), max));
}

/** Whether a viewer `width` dp wide has room for the tool panel beside the detail panel. */
export function canDockBothPanels(width) {
  return width - TOOL_PANEL_WIDTH - DETAIL_PANEL_WIDTH - 2 * SPACING.lg >= MIN_MODEL_WIDTH;
}

function getWideEdges({ safeArea, toolPanel, detailPanel }) {
  return {
    top: safeArea.top,
    right: safeArea.right + (detailPanel ? DETAIL_PANEL_WIDTH + SPACING.lg : 0),
    bottom: safeArea.bottom,
    left: toolPanel ? TOOL_PANEL_WIDTH + SPACING.lg : 0,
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

/** The controls that reach into the area where labels are drawn. */
function getControlRects({ size, edges, margin, isCompact, hasViewBar }) {
  const right = size.width - edges.right;
  if (isCompact) {
    const column = { y: edges.top, width: margin + CONTROL_PITCH };
    return [
      { ...column, x: edges.left, height: margin + 2 * CONTROL_PITCH },
      { ...column, x: right - column.width, height: margin + 4 * CONTROL_PITCH },
    ];
  }
  const width = margin + (hasViewBar ? VIEW_BAR_WIDTH : CONTROL_PITCH);
  const height = margin + 2 * CONTROL_PITCH;
  return [{ x: right - width, y: size.height - edges.bottom - height, width, height }];
}

/**
 * Lays out a viewer of `size` whose `toolPanel` ('layers', 'seeThrough' or null) and `detailPanel`
 * ('point', 'meridian' or null) are open. `edges` is what panels and system bars cover, in dp from
 * each side; `insets` adds the floating controls, and is what the camera keeps clear of.
 */
export function getViewerLayout({ isWide, isDrawing, areHintsEnabled, pointTab, ...state }) {
  const sheetHeight = scaleHeight(state.windowHeight, SHEET_HEIGHTS[pointTab]);
  const edges = isWide ? getWideEdges(state) : getNarrowEdges(state, sheetHeight);
  const margin = isWide ? SPACING.lg : SPACING.md;
  const freeWidth = state.size.width - edges.left - edges.right;
  const hasControls = isWide || state.detailPanel !== 'point';
  const isCompact = freeWidth < MIN_CONTROL_ROW_WIDTH;
  const hasViewBar = freeWidth >= MIN_VIEW_BAR_WIDTH;
  const hasBottomPanel = !isWide && edges.bottom > 0;
  const rowHeight = TOUCH_TARGET_SIZE + margin;
  const topHeight = hasControls && !isCompact ? rowHeight : 0;
  // The same row is kept for the hints and the drawing tools, so that the model does not shift.
  const bottomHeight = hasBottomPanel ? 0 : rowHeight;

  return {
    edges,
    margin,
    sheetHeight,
    hasControls,
    isCompact,
    hasHints: areHintsEnabled && !isDrawing && !hasBottomPanel,
    hasViewBar,
    labelObstacles: hasControls
      ? getControlRects({ size: state.size, edges, margin, isCompact, hasViewBar })
      : [],
    insets: { ...edges, top: edges.top + topHeight, bottom: edges.bottom + bottomHeight },
  };
}
