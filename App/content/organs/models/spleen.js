import { subtractShape, uniteShapes } from '../fields/operations.js';
import { createEllipsoid, createRoundCone } from '../fields/primitives.js';
import { createCutTube, createTube } from '../fields/tubes.js';
import { TISSUE_COLORS } from './tissueColors.js';

const LONG_AXIS = [0.36, -0.5, 0.79];
const WIDTH_AXIS = [-0.1, 0.83, 0.55];

function createSpleen() {
  const capsule = createEllipsoid({
    center: [87, 1163, -11],
    radii: [55, 33, 25],
    xAxis: LONG_AXIS,
    yAxis: WIDTH_AXIS,
  });
  const visceralSurface = createEllipsoid({
    center: [50, 1154, 2],
    radii: [52, 46, 34],
    xAxis: LONG_AXIS,
    yAxis: WIDTH_AXIS,
  });
  const superiorNotches = uniteShapes([
    createRoundCone([76, 1180, 12, 1], [112, 1178, 6, 1]),
    createRoundCone([82, 1165, 24, 1], [116, 1163, 20, 1]),
  ]);
  return subtractShape(subtractShape(capsule, visceralSurface, 9), superiorNotches, 9);
}

/** A vessel that leaves the hilum by three branches, `yOffset` above its centre. */
function createHilarVessel(yOffset, radius) {
  const junction = [70, 1158 + yOffset, -6, radius];
  const branchEnds = [
    [82, 1170, -26],
    [90, 1162, -10],
    [95, 1153, 5],
  ];
  return uniteShapes(
    [
      createCutTube([junction, [62, 1157 + yOffset, -3, radius], [54, 1154 + yOffset, 0, radius]]),
      ...branchEnds.map(([x, y, z]) => createTube([junction, [x, y + yOffset, z, radius * 0.6]])),
    ],
    1.5,
  );
}

export function createSpleenParts() {
  return [
    {
      name: 'body',
      structure: 'spleen',
      shape: createSpleen(),
      spacing: 1.3,
      contactBlend: 7,
      mottling: 0.06,
    },
    {
      name: 'splenicArtery',
      shape: createHilarVessel(0, 2.4),
      spacing: 0.9,
      color: TISSUE_COLORS.artery,
    },
    {
      name: 'splenicVein',
      shape: createHilarVessel(-6, 3),
      spacing: 0.9,
      color: TISSUE_COLORS.vein,
    },
  ];
}
