import { isInsideRect } from '../camera/view';

const CELL_SIZE_DP = 8;
const CIRCLE_BANDS_PER_RADIUS = 5;
const FREE = 0;
const OCCUPIED = 1;

/**
 * A bitmap of the occupied parts of `bounds`, a rectangle in dp. Shapes occupy every cell that they
 * touch. Rows are typed arrays, so that filling and scanning run natively.
 */
export function createOccupancyGrid(bounds) {
  const columnCount = Math.floor(bounds.width / CELL_SIZE_DP);
  const rowCount = Math.floor(bounds.height / CELL_SIZE_DP);
  const rows = Array.from({ length: rowCount }, () => new Uint8Array(columnCount));

  const toColumn = (x) => Math.floor((x - bounds.x) / CELL_SIZE_DP);
  const toRow = (y) => Math.floor((y - bounds.y) / CELL_SIZE_DP);

  // The hottest function of the layout. Without a JIT, calls cost more than the arithmetic.
  function addRect({ x, y, width, height }) {
    const left = (x - bounds.x) / CELL_SIZE_DP;
    const top = (y - bounds.y) / CELL_SIZE_DP;
    const right = left + width / CELL_SIZE_DP;
    const bottom = top + height / CELL_SIZE_DP;
    if (right < 0) return;
    const startColumn = left > 0 ? left | 0 : 0;
    const endColumn = (right | 0) + 1;
    for (let row = top > 0 ? top | 0 : 0; row <= bottom && row < rowCount; row++) {
      rows[row].fill(OCCUPIED, startColumn, endColumn);
    }
  }

  /** Samples the corners only. Most circles lie inside larger ones that were added earlier. */
  function isSquareOccupied(x, y, halfSize) {
    const topRow = rows[toRow(y - halfSize)];
    const bottomRow = rows[toRow(y + halfSize)];
    if (!topRow || !bottomRow) return false;
    const left = toColumn(x - halfSize);
    const right = toColumn(x + halfSize);
    return Boolean(topRow[left] && topRow[right] && bottomRow[left] && bottomRow[right]);
  }

  /** Takes the circle in horizontal bands, so that a large one costs few square roots. */
  function addCircle(x, y, radius) {
    if (!isInsideRect({ x, y }, bounds, -radius)) return;
    if (isSquareOccupied(x, y, radius)) return;
    const bandHeight = Math.max(radius / CIRCLE_BANDS_PER_RADIUS, 2 * CELL_SIZE_DP);
    const bottom = Math.min(y + radius, bounds.y + bounds.height);
    for (let top = Math.max(y - radius, bounds.y); top < bottom; top += bandHeight) {
      const height = Math.min(bandHeight, bottom - top);
      const distance = Math.max(top - y, y - top - height, 0);
      const halfWidth = Math.sqrt(radius * radius - distance * distance);
      addRect({ x: x - halfWidth, y: top, width: 2 * halfWidth, height });
    }
  }

  /** Calls `visit(row, column)` along a segment until it returns true, and returns whether it did. */
  function traceSegment(start, end, visit) {
    const stepCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / CELL_SIZE_DP) || 1;
    const stepX = (end.x - start.x) / stepCount;
    const stepY = (end.y - start.y) / stepCount;
    for (let step = 0; step <= stepCount; step++) {
      const row = rows[toRow(start.y + stepY * step)];
      if (row && visit(row, toColumn(start.x + stepX * step))) return true;
    }
    return false;
  }

  /** Returns the first column from `column` in `direction` that starts a free run, or -1. */
  function findFreeRun(row, column, runLength, direction) {
    let start = column;
    while (start >= 0 && start + runLength <= columnCount) {
      const blocked = row.indexOf(OCCUPIED, start);
      if (blocked === -1 || blocked >= start + runLength) return start;
      start =
        direction > 0 ? row.indexOf(FREE, blocked) : row.lastIndexOf(FREE, blocked) - runLength + 1;
    }
    return -1;
  }

  return {
    addRect,
    addCircle,

    addSegment(start, end) {
      traceSegment(start, end, (row, column) => {
        row[column] = OCCUPIED;
      });
    },

    isSegmentFree: (start, end) =>
      !traceSegment(start, end, (row, column) => row[column] === OCCUPIED),

    /**
     * Slides `rect` right (`direction` 1) or left (-1) until it is free and inside the bounds.
     * Returns its new `x`, or null if that would take more than `maxShift` dp.
     */
    slideRect({ x, y, width, height }, direction, maxShift) {
      const firstRow = toRow(y);
      const lastRow = toRow(y + height);
      if (firstRow < 0 || lastRow >= rowCount) return null;
      const runLength = Math.floor(width / CELL_SIZE_DP) + 1;
      const startColumn = toColumn(x);

      let column = startColumn;
      let row = firstRow;
      while (row <= lastRow) {
        const freeColumn = findFreeRun(rows[row], column, runLength, direction);
        if (freeColumn < 0 || Math.abs(freeColumn - startColumn) * CELL_SIZE_DP > maxShift) {
          return null;
        }
        row = freeColumn === column ? row + 1 : firstRow;
        column = freeColumn;
      }
      return bounds.x + column * CELL_SIZE_DP;
    },
  };
}
