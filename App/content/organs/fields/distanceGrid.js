import { Box3, Vector3 } from 'three';
import { getBoundsDistance, MAX_DISTANCE } from './operations.js';

const COARSE_CELL_RATIO = 3;
/** As a fraction of the coarse spacing. It exceeds the interpolation error of the coarse grid. */
const EXACT_BAND_RATIO = 0.8;

/** Samples `getDistance` throughout `bounds`, and returns a shape that interpolates the samples. */
export function sampleGrid(getDistance, bounds, spacing) {
  const { x: minX, y: minY, z: minZ } = bounds.min;
  const dimensions = bounds
    .getSize(new Vector3())
    .divideScalar(spacing)
    .ceil()
    .addScalar(1)
    .toArray();
  const [countX, countY, countZ] = dimensions;
  const values = new Float32Array(countX * countY * countZ);
  let valueIndex = 0;
  for (let k = 0; k < countZ; k += 1) {
    for (let j = 0; j < countY; j += 1) {
      for (let i = 0; i < countX; i += 1) {
        values[valueIndex++] = getDistance(
          minX + i * spacing,
          minY + j * spacing,
          minZ + k * spacing,
        );
      }
    }
  }
  return new DistanceGrid({ bounds, spacing, dimensions, values });
}

function interpolate(start, end, fraction) {
  return start + (end - start) * fraction;
}

class DistanceGrid {
  constructor({ bounds, spacing, dimensions, values }) {
    this.bounds = bounds;
    this.spacing = spacing;
    this.dimensions = dimensions;
    this.values = values;
  }

  /** Trilinear interpolation. A position outside the grid takes the nearest boundary value. */
  getDistance(x, y, z) {
    const { bounds, spacing, dimensions, values } = this;
    const rowStride = dimensions[0];
    const sliceStride = rowStride * dimensions[1];
    const u = Math.min(Math.max((x - bounds.min.x) / spacing, 0), dimensions[0] - 1.001);
    const v = Math.min(Math.max((y - bounds.min.y) / spacing, 0), dimensions[1] - 1.001);
    const w = Math.min(Math.max((z - bounds.min.z) / spacing, 0), dimensions[2] - 1.001);
    const i = u | 0;
    const j = v | 0;
    const k = w | 0;
    const near = i + j * rowStride + k * sliceStride;
    const far = near + sliceStride;
    const nearLow = interpolate(values[near], values[near + 1], u - i);
    const nearHigh = interpolate(values[near + rowStride], values[near + rowStride + 1], u - i);
    const farLow = interpolate(values[far], values[far + 1], u - i);
    const farHigh = interpolate(values[far + rowStride], values[far + rowStride + 1], u - i);
    return interpolate(
      interpolate(nearLow, nearHigh, v - j),
      interpolate(farLow, farHigh, v - j),
      w - k,
    );
  }

  /** Returns the Box3 of the samples whose distance is below `threshold`. */
  getOccupiedBounds(threshold) {
    const [countX, countY] = this.dimensions;
    const bounds = new Box3();
    const position = new Vector3();
    this.values.forEach((value, index) => {
      if (value >= threshold) return;
      position.set(
        index % countX,
        Math.floor(index / countX) % countY,
        Math.floor(index / countX / countY),
      );
      bounds.expandByPoint(position.multiplyScalar(this.spacing).add(this.bounds.min));
    });
    return bounds;
  }
}

/**
 * Returns a shape that is fast to evaluate, with its samples as `grid`. `shape` is evaluated at
 * `spacing` only near its surface; a coarse grid supplies the other samples.
 */
export function voxelizeShape(shape, spacing) {
  const coarseSpacing = spacing * COARSE_CELL_RATIO;
  const coarseGrid = sampleGrid(
    (x, y, z) => shape.getDistance(x, y, z),
    shape.bounds.clone().expandByScalar(coarseSpacing * 2),
    coarseSpacing,
  );
  const bounds = coarseGrid.getOccupiedBounds(coarseSpacing).expandByScalar(spacing);
  const grid = sampleGrid(
    (x, y, z) => {
      const estimate = coarseGrid.getDistance(x, y, z);
      return Math.abs(estimate) < coarseSpacing * EXACT_BAND_RATIO
        ? shape.getDistance(x, y, z)
        : estimate;
    },
    bounds,
    spacing,
  );
  return {
    bounds,
    grid,
    getDistance(x, y, z) {
      const boundsDistance = getBoundsDistance(bounds, x, y, z);
      return Math.min(grid.getDistance(x, y, z) + boundsDistance, MAX_DISTANCE);
    },
  };
}
