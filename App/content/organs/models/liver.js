import { intersectShapes, offsetShape, subtractShape, uniteShapes } from '../fields/operations.js';
import { createEllipsoid, createOvoid, createRoundCone } from '../fields/primitives.js';
import { createCutTube, createGrooves, createTube } from '../fields/tubes.js';
import { TISSUE_COLORS } from './tissueColors.js';

const FALCIFORM_LIGAMENT = [
  [0, 1246, 22, 1.5],
  [2, 1246, 52, 1.4],
  [5, 1230, 86, 1.3],
  [8, 1200, 100, 1.4],
  [8, 1174, 90, 1.8],
];
const INFERIOR_VENA_CAVA = [
  [-17, 1247, -2, 10],
  [-18, 1234, -7, 10],
  [-18, 1215, -11, 10],
  [-17, 1190, -10, 10],
  [-16, 1168, -8, 10],
];

function createLobes() {
  const rightLobe = createOvoid({ center: [-50, 1194, 22], radii: [65, 65, 78], lowerRadius: 150 });
  const leftLobe = createEllipsoid({
    center: [0, 1196, 46],
    radii: [100, 52, 52],
    xAxis: [1, 0.16, 0.04],
  });
  const aboveVisceralSurface = createEllipsoid({
    center: [-300, 1680, 150],
    radii: [620, 603, 700],
  });
  const lobes = intersectShapes(uniteShapes([rightLobe, leftLobe], 12), aboveVisceralSurface, 8);
  const vertebralImpression = createRoundCone([8, 1150, -26, 30], [8, 1260, -42, 30]);
  const ligamentNotch = createRoundCone([8, 1168, 100, 3], [6, 1164, 60, 2]);
  const cysticNotch = createRoundCone([-52, 1130, 100, 12], [-51, 1134, 66, 11]);
  return subtractShape(
    subtractShape(lobes, vertebralImpression, 14),
    uniteShapes([ligamentNotch, cysticNotch]),
    10,
  );
}

export function createLiverParts() {
  const lobes = createLobes();
  const groove = createGrooves(lobes, [FALCIFORM_LIGAMENT]);
  const groovedLobes = subtractShape(lobes, offsetShape(groove, -3), 9);
  const liver = subtractShape(groovedLobes, offsetShape(createTube(INFERIOR_VENA_CAVA), -1), 5);
  return [
    {
      name: 'lobes',
      structure: 'liver',
      shape: liver,
      spacing: 2.1,
      contactBlend: 9,
      mottling: 0.05,
      surfaceTubes: [{ color: TISSUE_COLORS.ligament, centerlines: [FALCIFORM_LIGAMENT] }],
    },
    {
      name: 'inferiorVenaCava',
      shape: createCutTube(INFERIOR_VENA_CAVA),
      spacing: 1.4,
      color: TISSUE_COLORS.vein,
      contactBlend: 0,
    },
  ];
}
