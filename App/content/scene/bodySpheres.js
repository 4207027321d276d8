import { BackSide, Ray, Sphere, Vector3 } from 'three';
import { mirrorVector } from '../body/vectors.js';

const SAMPLE_SPACING_METRES = 0.01;
const MIDLINE_TOLERANCE_METRES = 0.0005;
const SURFACE_OFFSET_METRES = 0.0002;
const RADII_METRES = [0.1, 0.08, 0.064, 0.05, 0.04, 0.03, 0.022, 0.016, 0.011, 0.007];

/** A sphere fits if the skin stays outside this fraction of its radius. */
const MIN_CLEARANCE_RATIO = 0.9;

/** Returns the exterior left-side `{ position, normal }` of one vertex in each cell of a grid. */
function sampleSkin(arrays) {
  const sampleByCell = new Map();
  for (let vertex = 0; vertex < arrays.isInterior.length; vertex++) {
    const position = new Vector3().fromArray(arrays.position, vertex * 3);
    if (arrays.isInterior[vertex] || position.x < -MIDLINE_TOLERANCE_METRES) continue;
    const cell = position.clone().divideScalar(SAMPLE_SPACING_METRES).floor().toArray().join();
    sampleByCell.set(cell, {
      position,
      normal: new Vector3().fromArray(arrays.normal, vertex * 3),
    });
  }
  return [...sampleByCell.values()];
}

/** Returns the sphere of `radius` under the skin at `sample`, or null if the body is too thin. */
function fitSphere(bvh, { position, normal }, radius) {
  const center = position.clone().addScaledVector(normal, -radius);
  const inwardRay = new Ray(position, normal.clone().negate());
  const doesFit =
    !bvh.raycastFirst(inwardRay, BackSide, SURFACE_OFFSET_METRES, radius) &&
    !bvh.intersectsSphere(new Sphere(center, radius * MIN_CLEARANCE_RATIO));
  if (!doesFit && radius > RADII_METRES.at(-1)) return null;
  // The margin lets one sphere cover a whole patch of skin.
  const sphere = new Sphere(center, radius + 0.005 + 0.08 * radius);
  return Object.assign(sphere, { innerRadius: radius * MIN_CLEARANCE_RATIO });
}

/** Drops each sphere whose `samples` all lie in other spheres too. */
function removeRedundantSpheres(spheres, samples) {
  const coveredSamples = spheres.map((sphere) =>
    samples.filter(({ position }) => sphere.containsPoint(position)),
  );
  const coverCounts = new Map();
  const addToCounts = (covered, change) =>
    covered.forEach((sample) => coverCounts.set(sample, (coverCounts.get(sample) ?? 0) + change));
  coveredSamples.forEach((covered) => addToCounts(covered, 1));

  return spheres.filter((_, index) => {
    const isNeeded = coveredSamples[index].some((sample) => coverCounts.get(sample) === 1);
    if (!isNeeded) addToCounts(coveredSamples[index], -1);
    return isNeeded;
  });
}

/**
 * Covers the skin with a few hundred spheres, largest first, as `[x, y, z, radius, innerRadius,
 * ...]`; within `innerRadius` a sphere lies inside the body. The app projects them to find the
 * silhouette, which would take too long with the mesh.
 */
export function fitBodySpheres({ arrays, bvh }) {
  const spheres = [];
  const samples = sampleSkin(arrays);
  let uncoveredSamples = samples;
  for (const radius of RADII_METRES) {
    const isUncovered = ({ position }) => !spheres.some((sphere) => sphere.containsPoint(position));
    for (const sample of uncoveredSamples) {
      const sphere = isUncovered(sample) && fitSphere(bvh, sample, radius);
      if (sphere) spheres.push(sphere);
    }
    uncoveredSamples = uncoveredSamples.filter(isUncovered);
  }

  return Float32Array.from(
    removeRedundantSpheres(spheres, samples).flatMap(({ center, radius, innerRadius }) => {
      const isOnMidline = Math.abs(center.x) < MIDLINE_TOLERANCE_METRES;
      const centers = isOnMidline ? [center] : [center, mirrorVector(center)];
      return centers.flatMap((position) => [...position.toArray(), radius, innerRadius]);
    }),
  );
}
