import { DoubleSide, Ray, Sphere, Vector3 } from 'three';
import { mirrorVector } from '../body/vectors.js';

const SAMPLE_SPACING_METRES = 0.02;
const MIN_RADIUS_METRES = 0.004;
const SURFACE_OFFSET_METRES = 0.0005;

/** Returns one exterior left-side vertex index for each cell of a regular grid. */
function sampleVertices({ position, isInterior }) {
  const vertexByCell = new Map();
  for (let vertex = 0; vertex < isInterior.length; vertex++) {
    const coordinates = [...position.subarray(vertex * 3, vertex * 3 + 3)];
    if (isInterior[vertex] || coordinates[0] < 0) continue;
    const cell = coordinates.map((value) => Math.floor(value / SAMPLE_SPACING_METRES)).join();
    if (!vertexByCell.has(cell)) vertexByCell.set(cell, vertex);
  }
  return [...vertexByCell.values()];
}

/** Returns the largest sphere inside the body that is centred halfway through it at `vertex`. */
function inscribeSphere({ arrays, bvh }, vertex) {
  const inward = new Vector3().fromArray(arrays.normal, vertex * 3).negate();
  const ray = new Ray(new Vector3().fromArray(arrays.position, vertex * 3), inward);
  const exit = bvh.raycastFirst(ray, DoubleSide, SURFACE_OFFSET_METRES);
  if (!exit) return null;
  const center = ray.at(exit.distance / 2, new Vector3());
  return new Sphere(center, bvh.closestPointToPoint(center).distance);
}

function isNearlyContained(sphere, container) {
  const protrusion = sphere.center.distanceTo(container.center) + sphere.radius - container.radius;
  return protrusion < 0.006 + 0.4 * sphere.radius;
}

/**
 * Approximates the body by a few hundred inscribed spheres, as `[x, y, z, radius, ...]`. The app
 * projects them to find the silhouette, which would take too long with the mesh.
 */
export function fitBodySpheres(body) {
  const candidates = sampleVertices(body.arrays)
    .map((vertex) => inscribeSphere(body, vertex))
    .filter((sphere) => sphere?.radius >= MIN_RADIUS_METRES)
    .sort((a, b) => b.radius - a.radius);

  const spheres = [];
  for (const candidate of candidates) {
    for (const sphere of [
      candidate,
      new Sphere(mirrorVector(candidate.center), candidate.radius),
    ]) {
      if (!spheres.some((container) => isNearlyContained(sphere, container))) spheres.push(sphere);
    }
  }
  return Float32Array.from(spheres.flatMap(({ center, radius }) => [...center.toArray(), radius]));
}
