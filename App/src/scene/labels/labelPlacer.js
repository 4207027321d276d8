import { MathUtils } from 'three';
import { projectPosition } from '../camera/view';
import { createOccupancyGrid } from './occupancyGrid';

const EDGE_MARGIN_DP = 4;
const BODY_MARGIN_DP = 3;
const LEADER_STUB_DP = 12;
const CLAMPED_GAP_DP = 6;
const MAX_SHIFT_WIDTH_RATIO = 0.27;

/** A leader is tested against other markers from this far beyond its own. */
const OWN_MARKER_CLEARANCE_DP = 10;

/** Where to look for room. Row offsets are in label heights, and the rest in dp. */
const OFF_BODY_SEARCH = { gap: 26, maxShift: 160, rowOffsets: [0, -0.8, 0.8, -2, 2] };
const NEAR_OFF_BODY_SEARCH = { ...OFF_BODY_SEARCH, maxShift: 64 };
const ON_SKIN_SEARCH = { gap: 14, maxShift: 18, rowOffsets: [0, -0.9, 0.9] };
const EXTENDED_SEARCH = { gap: 22, maxShift: 120, rowOffsets: [0, -1.3, 1.3, -2.5, 2.5, -4, 4] };
const STACKED_ROW_OFFSETS = [-1.5, 1.5, -3, 3, -4.5, 4.5];

function getTurn(a, b, c) {
  return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

/** Compares the first segments of two leaders. It runs for every pair, so it avoids iterators. */
function doLeadersCross(a, b) {
  return (
    getTurn(a[0], a[1], b[0]) * getTurn(a[0], a[1], b[1]) < 0 &&
    getTurn(b[0], b[1], a[0]) * getTurn(b[0], b[1], a[1]) < 0
  );
}

/** Returns the leader line through `points`, starting at the edge of the anchor's marker. */
function createLeader({ x, y, radius }, ...points) {
  const fraction = radius / Math.hypot(points[0].x - x, points[0].y - y);
  return [{ x: x + (points[0].x - x) * fraction, y: y + (points[0].y - y) * fraction }, ...points];
}

function getSidePlacement(
  grid,
  { anchor, width, height },
  { gap, maxShift },
  rowOffset,
  direction,
) {
  const centerY = anchor.y + rowOffset * height;
  const y = centerY - height / 2;
  const startX = anchor.x + direction * (anchor.radius + gap) - (direction < 0 ? width : 0);
  const x = grid.slideRect({ x: startX, y, width, height }, direction, maxShift);
  if (x === null) return null;
  const edgeX = direction < 0 ? x + width : x;
  const elbowX = edgeX - direction * Math.min(LEADER_STUB_DP, gap / 3);
  return {
    rect: { x, y, width, height },
    direction,
    leader: createLeader(anchor, { x: elbowX, y: centerY }, { x: edgeX, y: centerY }),
    reach: Math.abs(edgeX - anchor.x),
  };
}

/** Returns the first placement that `isAcceptable`, trying the nearer side of each row in turn. */
function findSidePlacement(grid, request, search, isAcceptable) {
  for (const rowOffset of search.rowOffsets) {
    const right = getSidePlacement(grid, request, search, rowOffset, 1);
    const left = getSidePlacement(grid, request, search, rowOffset, -1);
    const sides = left?.reach < right?.reach ? [left, right] : [right, left];
    const placement = sides.find((side) => side && isAcceptable(side));
    if (placement) return placement;
  }
  return null;
}

/** A label at `rect`, above or below `anchor`. Its leader ends at `endY`, clear of its round ends. */
function createStackedPlacement(anchor, rect, endY) {
  const { x, width, height } = rect;
  const endX = MathUtils.clamp(anchor.x, x + height / 2, x + width - height / 2);
  return { rect, direction: 0, leader: createLeader(anchor, { x: endX, y: endY }) };
}

/** For a label too wide to stand beside its anchor: above or below it. */
function findStackedPlacement(grid, bounds, { anchor, width, height }) {
  const maxX = bounds.x + bounds.width - width - LEADER_STUB_DP;
  const startX = Math.max(Math.min(anchor.x - width / 2, maxX), bounds.x);
  for (const rowOffset of STACKED_ROW_OFFSETS) {
    const y = anchor.y + (rowOffset - 0.5) * height;
    const x = grid.slideRect({ x: startX, y, width, height }, 1, width);
    if (x === null) continue;
    return createStackedPlacement(anchor, { x, y, width, height }, rowOffset < 0 ? y + height : y);
  }
  return null;
}

/** Directly above or below the anchor, on the side with more room, whatever that covers. */
function getClampedPlacement(bounds, { anchor, width, height }) {
  const isAbove = anchor.y > bounds.y + bounds.height / 2;
  const gap = anchor.radius + CLAMPED_GAP_DP;
  const preferredY = isAbove ? anchor.y - gap - height : anchor.y + gap;
  const x = MathUtils.clamp(anchor.x - width / 2, bounds.x, bounds.x + bounds.width - width);
  const y = MathUtils.clamp(preferredY, bounds.y, bounds.y + bounds.height - height);
  // The label's edge may lie on the anchor, so the leader runs under the label to its middle.
  return createStackedPlacement(anchor, { x, y, width, height }, y + height / 2);
}

/**
 * Finds room for one label after another. A request is `{ anchor: { x, y, radius }, width, height }`
 * and a placement is `{ rect, direction, leader, isOverSkin? }`, clear of those passed to `occupy`.
 * `markerAnchors` and the rectangles in `obstacles` are kept uncovered.
 */
export function createLabelPlacer(view, spheres, markerAnchors, obstacles) {
  const bounds = {
    x: view.rect.x + EDGE_MARGIN_DP,
    y: view.rect.y + EDGE_MARGIN_DP,
    width: view.rect.width - 2 * EDGE_MARGIN_DP,
    height: view.rect.height - 2 * EDGE_MARGIN_DP,
  };
  // Every grid holds the labels and obstacles. The first two add the body and the markers.
  const grids = Array.from({ length: 3 }, () => createOccupancyGrid(bounds));
  const [offBodyGrid, onSkinGrid, labelGrid] = grids;
  const leaders = [];
  const maxShift = Math.min(OFF_BODY_SEARCH.maxShift, bounds.width * MAX_SHIFT_WIDTH_RATIO);
  const offBodySearch = { ...OFF_BODY_SEARCH, maxShift };

  for (const { center, radius } of spheres) {
    const { x, y, depth } = projectPosition(view, center);
    offBodyGrid.addCircle(x, y, (radius * view.focalLengthDp) / depth + BODY_MARGIN_DP);
  }
  for (const { x, y, radius } of markerAnchors) {
    onSkinGrid.addRect({ x: x - radius / 2, y: y - radius / 2, width: radius, height: radius });
  }
  for (const rect of obstacles) grids.forEach((grid) => grid.addRect(rect));

  function hasClearLeader({ leader }) {
    return (
      !leaders.some((other) => doLeadersCross(leader, other)) &&
      labelGrid.isSegmentFree(leader[0], leader[1])
    );
  }

  function occupy({ rect, leader }) {
    grids.forEach((grid) => grid.addRect(rect));
    offBodyGrid.addSegment(leader[0], leader[1]);
    onSkinGrid.addSegment(leader[0], leader[1]);
    leaders.push(leader);
  }

  /** A leader that runs over another marker, or along another leader, could be misread. */
  function isUnambiguous({ leader: [start, elbow] }) {
    const isShort = Math.hypot(elbow.x - start.x, elbow.y - start.y) <= OWN_MARKER_CLEARANCE_DP;
    const [testStart] = createLeader(
      { x: start.x, y: start.y, radius: OWN_MARKER_CLEARANCE_DP },
      elbow,
    );
    return isShort || onSkinGrid.isSegmentFree(testStart, elbow);
  }

  const isIdeal = (placement) => isUnambiguous(placement) && hasClearLeader(placement);
  const markOverSkin = (placement) => placement && { ...placement, isOverSkin: true };

  /** Prefers room beside the body, and with `canCoverSkin` takes room next to the marker too. */
  function findPlacement(request, canCoverSkin) {
    return (
      findSidePlacement(offBodyGrid, request, offBodySearch, isIdeal) ??
      (canCoverSkin
        ? markOverSkin(findSidePlacement(onSkinGrid, request, ON_SKIN_SEARCH, isIdeal))
        : findSidePlacement(offBodyGrid, request, offBodySearch, hasClearLeader))
    );
  }

  /** Covers markers, and lets leaders cross, if there is no other room. */
  function findAnyPlacement(request) {
    return (
      findPlacement(request, false) ??
      markOverSkin(
        findSidePlacement(onSkinGrid, request, EXTENDED_SEARCH, hasClearLeader) ??
          findSidePlacement(labelGrid, request, EXTENDED_SEARCH, () => true) ??
          findStackedPlacement(labelGrid, bounds, request),
      )
    );
  }

  /** For a label that belongs next to its anchor, even if that is on the skin. */
  function findNearPlacement(request) {
    return (
      findSidePlacement(offBodyGrid, request, NEAR_OFF_BODY_SEARCH, hasClearLeader) ??
      markOverSkin(findSidePlacement(onSkinGrid, request, ON_SKIN_SEARCH, hasClearLeader)) ??
      findAnyPlacement(request)
    );
  }

  /** For the first label only, which must be shown: as a last resort it ignores the obstacles. */
  function getGuaranteedPlacement(request) {
    return findAnyPlacement(request) ?? markOverSkin(getClampedPlacement(bounds, request));
  }

  return { findPlacement, findNearPlacement, getGuaranteedPlacement, occupy };
}
