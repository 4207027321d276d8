/** A centreline is a list of `[x, y, z, radius]` nodes. */
import { CatmullRomCurve3, MathUtils } from 'three';
import {
  intersectShapes,
  projectOntoSurface,
  subtractShape,
  uniteSequence,
  uniteShapes,
} from './operations.js';
import { createEllipsoid, createHalfSpace, createRoundCone, toVector } from './primitives.js';

const NODE_SPACING = 5;
const LUMEN_RATIO = 0.66;

/** Returns nodes about `spacing` apart on the spline through `centerline`. */
export function resampleCenterline(centerline, spacing = NODE_SPACING) {
  const curve = new CatmullRomCurve3(centerline.map(toVector));
  curve.arcLengthDivisions = centerline.length * 20;
  const radiusCurve = new CatmullRomCurve3(
    centerline.map((node) => toVector([node[3], 0, 0])),
    false,
    'catmullrom',
  );
  const segmentCount = Math.ceil(curve.getLength() / spacing);
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const parameter = MathUtils.clamp(curve.getUtoTmapping(index / segmentCount), 0, 1);
    return [...curve.getPoint(parameter).toArray(), radiusCurve.getPoint(parameter).x];
  });
}

function connectNodes(nodes) {
  return uniteSequence(nodes.slice(1).map((node, index) => createRoundCone(nodes[index], node)));
}

/** Sweeps a sphere along the spline through `centerline`. */
export function createTube(centerline) {
  return connectNodes(resampleCenterline(centerline));
}

/** A tube whose last end is cut square and shows its lumen, as vessels are drawn in an atlas. */
export function createCutTube(centerline) {
  const nodes = resampleCenterline(centerline);
  const end = nodes.at(-1);
  const radius = end[3];
  const direction = toVector(end)
    .sub(toVector(nodes.at(-2)))
    .normalize();
  const getLumenNode = (offset) => [
    ...toVector(end).addScaledVector(direction, offset).toArray(),
    radius * LUMEN_RATIO,
  ];
  const endCap = intersectShapes(
    createEllipsoid({ center: end, radii: Array(3).fill(radius * 1.5) }),
    createHalfSpace({ point: end, normal: direction.clone().negate().toArray() }),
  );
  const lumen = createRoundCone(getLumenNode(-radius * 0.6), getLumenNode(radius));
  return subtractShape(connectNodes(nodes), uniteShapes([endCap, lumen]), 1);
}

/** Returns nodes about `spacing` apart along `centerline`, moved onto the surface of `shape`. */
export function projectCenterline(shape, centerline, spacing = NODE_SPACING) {
  return resampleCenterline(centerline, spacing).map((node) => [
    ...projectOntoSurface(shape, node).toArray(),
    node[3],
  ]);
}

/** The tubes that `centerlines` make on the surface of `shape`, to carve or tint it with. */
export function createGrooves(shape, centerlines) {
  return uniteShapes(centerlines.map((line) => connectNodes(projectCenterline(shape, line))));
}
