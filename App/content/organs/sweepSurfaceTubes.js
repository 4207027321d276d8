import { CatmullRomCurve3, Color } from 'three';
import { toVector } from './fields/primitives.js';
import { projectCenterline } from './fields/tubes.js';

const RESOLUTIONS = {
  full: { nodeSpacing: 2.5, sideCount: 6 },
  low: { nodeSpacing: 6, sideCount: 4 },
};

function appendTube({ vertices, index }, nodes, sideCount, color) {
  const centers = nodes.map(toVector);
  const { normals, binormals } = new CatmullRomCurve3(centers).computeFrenetFrames(
    nodes.length - 1,
  );
  nodes.forEach((node, nodeIndex) => {
    const ringStart = vertices.length;
    // The end rings collapse to a point, which closes the tube.
    const radius = nodeIndex === 0 || nodeIndex === nodes.length - 1 ? 0 : node[3];
    for (let side = 0; side < sideCount; side += 1) {
      const angle = (2 * Math.PI * side) / sideCount;
      const normal = normals[nodeIndex]
        .clone()
        .multiplyScalar(Math.cos(angle))
        .addScaledVector(binormals[nodeIndex], Math.sin(angle));
      vertices.push({
        position: centers[nodeIndex].clone().addScaledVector(normal, radius),
        normal,
        color,
      });
      if (nodeIndex === 0) continue;
      const current = ringStart + side;
      const next = ringStart + ((side + 1) % sideCount);
      index.push(current - sideCount, next - sideCount, next, current - sideCount, next, current);
    }
  });
}

/**
 * Returns the mesh of the `surfaceTubes` of `part`: vessels and ligaments too fine to voxelize,
 * each `{ color, centerlines }`, laid half embedded on its surface.
 */
export function sweepSurfaceTubes(part, detailLevel) {
  const { nodeSpacing, sideCount } = RESOLUTIONS[detailLevel];
  const mesh = { vertices: [], index: [] };
  for (const { color, centerlines } of part.surfaceTubes) {
    for (const centerline of centerlines) {
      appendTube(
        mesh,
        projectCenterline(part.shape, centerline, nodeSpacing),
        sideCount,
        new Color(color),
      );
    }
  }
  return { part: { organId: part.organId, name: 'surfaceTubes' }, ...mesh };
}
