import { Box3 } from 'three';
import { TRIPLE_BURNER_ID } from '../../src/domain/anatomy/organs.js';
import { sampleGrid, voxelizeShape } from './fields/distanceGrid.js';
import { intersectShapes, offsetShape, subtractShape, uniteShapes } from './fields/operations.js';
import { toVector } from './fields/primitives.js';
import { createBladderParts } from './models/bladder.js';
import { createGallbladderParts } from './models/gallbladder.js';
import { createHeartParts } from './models/heart.js';
import { createKidneyParts } from './models/kidney.js';
import { createLargeIntestineParts } from './models/largeIntestine.js';
import { createLiverParts } from './models/liver.js';
import { createLungParts } from './models/lung.js';
import { createSmallIntestineParts } from './models/smallIntestine.js';
import { createSpleenParts } from './models/spleen.js';
import { createStomachParts } from './models/stomach.js';
import { ORGAN_COLORS } from './models/tissueColors.js';
import { createTripleBurnerParts } from './models/tripleBurner.js';
import { METRES_PER_MILLIMETRE, toBodyPosition } from './registration.js';

/**
 * Each organ yields to those before it, so soft organs carry the impressions of firm ones.
 *
 * A model returns parts: `{ name, shape, spacing }`, with `spacing` the voxel size, and optionally
 * - `structure`: the measured structure whose main body the part belongs to
 * - `color` (default: the organ's), `tints` and `mottling`: see paintPart.js
 * - `contactBlend`: the rounding at the edge of a neighbour's impression
 * - `surfaceTubes`: see sweepSurfaceTubes.js
 */
const SOLID_ORGAN_MODELS = {
  heart: createHeartParts,
  kidney: createKidneyParts,
  bladder: createBladderParts,
  stomach: createStomachParts,
  gallbladder: createGallbladderParts,
  largeIntestine: createLargeIntestineParts,
  smallIntestine: createSmallIntestineParts,
  spleen: createSpleenParts,
  liver: createLiverParts,
  lung: createLungParts,
};

const TRUNK_BOUNDS = new Box3(toVector([-150, 820, -120]), toVector([150, 1480, 120]));
const SKIN_GRID_SPACING = 12;
const ORGAN_SKIN_CLEARANCE = 4;
const TRIPLE_BURNER_SKIN_CLEARANCE = 3;
const SKIN_BLEND = 6;
const ORGAN_GAP = 0.7;
const DEFAULT_CONTACT_BLEND = 2;

function createTrunkShape(findSkin) {
  return sampleGrid(
    (x, y, z) => findSkin(toVector(toBodyPosition([x, y, z]))).distance / METRES_PER_MILLIMETRE,
    TRUNK_BOUNDS,
    SKIN_GRID_SPACING,
  );
}

function finishPart(part, organId, shape) {
  return {
    color: ORGAN_COLORS[organId],
    ...part,
    organId,
    shape: voxelizeShape(shape, part.spacing),
  };
}

/** Unites the parts that lie within reach of `bounds`. */
function createNeighbourShape(parts, bounds) {
  const neighbours = parts.filter((part) => part.shape.bounds.intersectsBox(bounds));
  return offsetShape(uniteShapes(neighbours.map((part) => part.shape)), ORGAN_GAP);
}

/** Returns the voxelized parts of every organ, fitted inside the skin and against each other. */
export function modelOrgans(findSkin) {
  const trunk = createTrunkShape(findSkin);
  const cavity = offsetShape(trunk, -ORGAN_SKIN_CLEARANCE);
  const parts = [];
  for (const [organId, createParts] of Object.entries(SOLID_ORGAN_MODELS)) {
    const organParts = createParts({ obstacles: createNeighbourShape(parts, TRUNK_BOUNDS) }).map(
      (part) => {
        const insideSkin = intersectShapes(part.shape, cavity, SKIN_BLEND);
        const neighbours = createNeighbourShape(parts, part.shape.bounds);
        const blend = part.contactBlend ?? DEFAULT_CONTACT_BLEND;
        return finishPart(part, organId, subtractShape(insideSkin, neighbours, blend));
      },
    );
    parts.push(...organParts);
  }

  const burnerCavity = offsetShape(trunk, -TRIPLE_BURNER_SKIN_CLEARANCE);
  const burnerParts = createTripleBurnerParts().map((part) =>
    finishPart(part, TRIPLE_BURNER_ID, intersectShapes(part.shape, burnerCavity, SKIN_BLEND * 2)),
  );
  return [...parts, ...burnerParts];
}
