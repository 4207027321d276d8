import { Vector3 } from 'three';
import { getSurfaceNormal } from '../fields/operations.js';
import { toVector } from '../fields/primitives.js';

const STEPS_PER_INSERTION = 3;
const SETTLING_STEP_COUNT = 60;
const BENDING_STIFFNESS = 0.16;
/** Nodes closer than this along the chain overlap by construction, and do not collide. */
const MIN_COLLISION_INDEX_GAP = 4;
const GOLDEN_RATIO_CONJUGATE = 0.6180339887;

const offset = new Vector3();

/** Moves the Vector3s `a` and `b` equally, so that they end `distance` apart. */
function setSeparation(a, b, distance) {
  offset.subVectors(b, a);
  offset.multiplyScalar((1 - distance / offset.length()) / 2);
  a.add(offset);
  b.sub(offset);
}

function relaxChain(nodes, { container, radius, nodeSpacing }) {
  const squaredDiameter = (2 * radius) ** 2;
  nodes.forEach((node, index) => {
    if (index > 0) setSeparation(nodes[index - 1], node, nodeSpacing);
    for (let other = index + MIN_COLLISION_INDEX_GAP; other < nodes.length; other += 1) {
      if (node.distanceToSquared(nodes[other]) < squaredDiameter) {
        setSeparation(node, nodes[other], 2 * radius);
      }
    }
  });
  for (let index = 1; index < nodes.length - 1; index += 1) {
    const node = nodes[index];
    offset
      .lerpVectors(nodes[index - 1], nodes[index + 1], 0.5)
      .sub(node)
      .multiplyScalar(BENDING_STIFFNESS);
    node.add(offset);
    nodes[index - 1].addScaledVector(offset, -0.5);
    nodes[index + 1].addScaledVector(offset, -0.5);
    const protrusion = container.getDistance(node.x, node.y, node.z) + radius;
    if (protrusion > 0) node.addScaledVector(getSurfaceNormal(container, node), -protrusion);
  }
}

/**
 * Lengthens the chain through `seedPoints` to `nodeCount` nodes inside the shape `container`, with
 * both ends fixed. The chain buckles into loops that are `radius` thick and do not cross, as the
 * embryonic gut does. Returns its centreline.
 */
export function growCoils({ seedPoints, nodeCount, ...constraints }) {
  const nodes = seedPoints.map(toVector);
  function relax(stepCount) {
    for (let step = 0; step < stepCount; step += 1) {
      relaxChain(nodes, constraints);
      nodes[0].fromArray(seedPoints[0]);
      nodes.at(-1).fromArray(seedPoints.at(-1));
    }
  }

  while (nodes.length < nodeCount) {
    // A low-discrepancy sequence spreads the insertions evenly and needs no random seed.
    const index =
      1 + Math.floor(((nodes.length * GOLDEN_RATIO_CONJUGATE) % 1) * (nodes.length - 1));
    nodes.splice(index, 0, nodes[index - 1].clone().lerp(nodes[index], 0.5));
    relax(STEPS_PER_INSERTION);
  }
  relax(SETTLING_STEP_COUNT);
  return nodes.map((node) => [...node.toArray(), constraints.radius]);
}
