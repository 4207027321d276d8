import { bendShape, subtractShape, uniteShapes } from '../fields/operations.js';
import { createEllipsoid } from '../fields/primitives.js';
import { createCutTube, createTube } from '../fields/tubes.js';
import { TISSUE_COLORS } from './tissueColors.js';
import { URETERS } from './ureters.js';

const HALF_LENGTH = 52;
const POLE_SHIFT = 13;

const KIDNEYS = [
  { structure: 'leftKidney', side: 1, center: [64, 1116, -21], ureter: URETERS.left },
  { structure: 'rightKidney', side: -1, center: [-61, 1097, -13], ureter: URETERS.right },
];

function createBean({ side, center }) {
  const [x, y, z] = center;
  const cortex = bendShape(
    createEllipsoid({ center, radii: [28, HALF_LENGTH, 20], yAxis: [0, 1, -0.16] }),
    (sampleY) => [-side * POLE_SHIFT * Math.min(((sampleY - y) / HALF_LENGTH) ** 2, 1.5), 0],
    POLE_SHIFT,
  );
  const hilum = createEllipsoid({ center: [x - side * 27, y - 1, z + 5], radii: [14, 11, 26] });
  return subtractShape(cortex, hilum, 12);
}

/** A vessel from the hilum towards the midline, `[dy, dz]` from the centre of the kidney. */
function createRenalVessel({ side, center: [x, y, z] }, [dy, dz], radius) {
  const junction = [x - side * 25, y + dy, z + dz, radius];
  return uniteShapes(
    [
      createCutTube([
        junction,
        [x - side * 35, y + dy + 2, z + dz + 3, radius],
        [x - side * 46, y + dy + 5, z + dz + 6, radius],
      ]),
      ...[5, -6].map((spread) =>
        createTube([junction, [x - side * 8, y + dy + spread, z + dz - 4, radius * 0.7]]),
      ),
    ],
    1.5,
  );
}

export function createKidneyParts() {
  return KIDNEYS.flatMap((kidney) => [
    {
      name: kidney.structure,
      structure: kidney.structure,
      shape: createBean(kidney),
      spacing: 1.5,
      mottling: 0.05,
    },
    {
      name: 'ureter',
      shape: createTube(kidney.ureter.abdominal),
      spacing: 1.4,
      color: TISSUE_COLORS.ureter,
    },
    {
      name: 'renalArtery',
      shape: createRenalVessel(kidney, [6, 3], 3),
      spacing: 1,
      color: TISSUE_COLORS.artery,
    },
    {
      name: 'renalVein',
      shape: createRenalVessel(kidney, [0, 9], 4),
      spacing: 1,
      color: TISSUE_COLORS.vein,
    },
  ]);
}
