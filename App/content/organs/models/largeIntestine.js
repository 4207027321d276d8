import { Vector3 } from 'three';
import { uniteSequence, uniteShapes } from '../fields/operations.js';
import { createEllipsoid, toVector } from '../fields/primitives.js';
import { createCutTube, createTube, resampleCenterline } from '../fields/tubes.js';

const HAUSTRUM_SPACING = 19;
const TAENIA_COUNT = 3;
const TAENIA_COLOR = '#D6B094';

/** Caecum, then the ascending, transverse, descending and sigmoid colon. */
const COLON = [
  [-87, 958, 21, 21],
  [-94, 985, 17, 23],
  [-97, 1015, 14, 21],
  [-95, 1048, 14, 20],
  [-91, 1080, 20, 19],
  [-80, 1106, 33, 18],
  [-58, 1102, 58, 18],
  [-30, 1091, 70, 18],
  [0, 1086, 73, 18],
  [32, 1088, 70, 18],
  [60, 1098, 56, 18],
  [80, 1114, 34, 16],
  [93, 1104, 17, 16],
  [94, 1074, 15, 17],
  [96, 1040, 11, 17],
  [96, 1005, 10, 17],
  [90, 970, 14, 17],
  [70, 942, 16, 17],
  [42, 934, 6, 17],
  [18, 941, -14, 17],
  [4, 941, -36, 16],
];
const RECTUM = [
  [9, 942, -26, 14],
  [3, 939, -42, 16],
  [0, 927, -58, 17.5],
  [2, 905, -68, 19],
  [0, 880, -68, 18],
  [0, 858, -62, 11],
  [0, 842, -63, 8],
];
const APPENDIX = [
  [-84, 948, 21, 6],
  [-81, 935, 22, 3.8],
  [-82, 924, 22, 3.4],
  [-76, 914, 20, 3.3],
  [-68, 912, 16, 3],
];

/** Returns `nodes` with a tangent and a rotation-minimising normal that starts anterior. */
function createFrames(nodes) {
  const normal = new Vector3(0, 0, 1);
  return nodes.map((node, index) => {
    const next = toVector(nodes[Math.min(index + 1, nodes.length - 1)]);
    const tangent = next.sub(toVector(nodes[Math.max(index - 1, 0)])).normalize();
    // The small anterior pull keeps one taenia on the side that is seen from the front.
    normal
      .add(new Vector3(0, 0, 0.25))
      .projectOnPlane(tangent)
      .normalize();
    return { center: toVector(node), radius: node[3], tangent, normal: normal.clone() };
  });
}

/** Returns the point at `radiusRatio` of the radius from the axis, `turns` round from the normal. */
function getWallPoint({ center, radius, tangent, normal }, turns, radiusRatio) {
  const direction = normal.clone().applyAxisAngle(tangent, turns * 2 * Math.PI);
  return center
    .clone()
    .addScaledVector(direction, radius * radiusRatio)
    .toArray();
}

/** Three pouches round the axis, each between two taeniae. */
function createHaustra(frame, frameIndex) {
  const pouches = Array.from({ length: TAENIA_COUNT }, (_, index) => {
    const radius = frame.radius * (0.8 + 0.03 * Math.sin(frameIndex * 2.4 + index * 1.7));
    return createEllipsoid({
      center: getWallPoint(frame, (index + 0.5) / TAENIA_COUNT, 0.27),
      radii: [HAUSTRUM_SPACING * 0.72, radius, radius],
      xAxis: frame.tangent.toArray(),
      yAxis: frame.normal.toArray(),
    });
  });
  return uniteShapes(pouches, 1);
}

function createTaeniae(frames) {
  const taeniae = Array.from({ length: TAENIA_COUNT }, (_, index) =>
    createTube(
      frames.map((frame) => [
        ...getWallPoint(frame, index / TAENIA_COUNT, 0.74),
        frame.radius * 0.22,
      ]),
    ),
  );
  return uniteShapes(taeniae);
}

export function createLargeIntestineParts() {
  const nodes = resampleCenterline(COLON, HAUSTRUM_SPACING);
  const frames = createFrames(nodes);
  const core = createTube(nodes.map(([x, y, z, radius]) => [x, y, z, radius * 0.78]));
  const taeniae = createTaeniae(frames);
  const colon = uniteShapes([uniteSequence(frames.map(createHaustra), 1.2), core, taeniae], 1.2);
  return [
    {
      name: 'colon',
      structure: 'largeIntestine',
      shape: colon,
      spacing: 1.8,
      mottling: 0.04,
      tints: [{ shape: taeniae, color: TAENIA_COLOR, width: 1.2, strength: 0.8 }],
    },
    {
      name: 'rectum',
      structure: 'largeIntestine',
      shape: createCutTube(RECTUM),
      spacing: 1.5,
      mottling: 0.04,
    },
    { name: 'appendix', shape: createTube(APPENDIX), spacing: 1 },
  ];
}
