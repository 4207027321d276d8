import { uniteShapes } from '../fields/operations.js';
import { createEllipsoid, createRoundCone } from '../fields/primitives.js';
import { createCutTube, createTube } from '../fields/tubes.js';
import { TISSUE_COLORS } from './tissueColors.js';
import { URETERS } from './ureters.js';

const URETHRA = [
  [0, 878, -15, 8],
  [0, 866, -15, 4.6],
  [0, 856, -13, 3.8],
];
const LEFT_VESICAL_ARTERIES = [
  [
    [12, 871, -10, 0.8],
    [18, 878, 0, 0.7],
    [17, 886, 10, 0.6],
    [19, 895, 11, 0.5],
    [14, 904, 8, 0.3],
  ],
  [
    [18, 878, 0, 0.6],
    [26, 885, 1, 0.5],
    [28, 895, -2, 0.3],
  ],
  [
    [14, 872, -16, 0.8],
    [26, 880, -15, 0.7],
    [32, 890, -18, 0.5],
    [30, 901, -14, 0.3],
  ],
];

function createBladder() {
  const body = createEllipsoid({ center: [0, 892, -11], radii: [31, 19, 31] });
  const apex = createRoundCone([0, 894, -2, 14], [0, 897, 13, 8]);
  const neck = createRoundCone([0, 888, -14, 16], [0, 875, -15, 6]);
  return uniteShapes([body, apex, neck], 5);
}

export function createBladderParts() {
  const bladder = createBladder();
  const rightArteries = LEFT_VESICAL_ARTERIES.map((artery) =>
    artery.map(([x, ...rest]) => [-x, ...rest]),
  );
  return [
    {
      name: 'body',
      structure: 'bladder',
      shape: bladder,
      spacing: 1.3,
      mottling: 0.04,
      surfaceTubes: [
        {
          color: TISSUE_COLORS.arteriole,
          centerlines: [...LEFT_VESICAL_ARTERIES, ...rightArteries],
        },
      ],
    },
    { name: 'urethra', shape: createCutTube(URETHRA), spacing: 1 },
    {
      name: 'ureters',
      shape: uniteShapes([URETERS.left.pelvic, URETERS.right.pelvic].map(createTube)),
      spacing: 1,
      color: TISSUE_COLORS.ureter,
      contactBlend: 0,
    },
  ];
}
