import fs from 'node:fs';
import path from 'node:path';
import { Box3, MathUtils, Vector3 } from 'three';
import { computeCentroid } from '../../content/body/vectors';
import { readPartMeshes } from '../organMeshes';
import { SHARED_DIRECTORY } from './sharedData';

const MAX_CENTROID_ERROR_MM = 15;
const MAX_EXTENT_ERROR_RATIO = 0.15;
const SAMPLE_SPACING = 0.004;

function readAnatomyFile(fileName) {
  return JSON.parse(fs.readFileSync(path.join(SHARED_DIRECTORY, 'anatomy', fileName), 'utf8'));
}

const { pancreas: _pancreas, ...MEASUREMENTS } = readAnatomyFile('organ-measurements.json').organs;
const { zOffsets } = readAnatomyFile('body-registration.json');

function getZOffset(y) {
  const nextIndex = zOffsets.findIndex((sample) => sample.y > y);
  if (nextIndex <= 0) return zOffsets.at(nextIndex).zOffset;
  const [below, above] = zOffsets.slice(nextIndex - 1);
  return MathUtils.mapLinear(y, below.y, above.y, below.zOffset, above.zOffset);
}

/** Inverts the registration, so that a position compares directly with the measurements. */
function toMeasurementFrame(position) {
  const { x, y, z } = position.clone().multiplyScalar(1000);
  return new Vector3(x, y, z - getZOffset(y));
}

function sampleVolume(meshes) {
  const { min, max } = meshes.reduce((bounds, mesh) => bounds.union(mesh.bounds), new Box3());
  const samples = [];
  for (let x = min.x; x < max.x; x += SAMPLE_SPACING) {
    for (let y = min.y; y < max.y; y += SAMPLE_SPACING) {
      for (let z = min.z; z < max.z; z += SAMPLE_SPACING) {
        const sample = new Vector3(x, y, z);
        if (meshes.some((mesh) => mesh.containsPoint(sample))) samples.push(sample);
      }
    }
  }
  return samples;
}

describe.each(['full', 'low'])('%s detail', (detailLevel) => {
  const partMeshes = readPartMeshes(detailLevel);

  describe.each(Object.entries(MEASUREMENTS))('%s', (structure, expected) => {
    const meshes = partMeshes.filter((mesh) => mesh.structure === structure);

    test(`has its centroid within ${MAX_CENTROID_ERROR_MM} mm of the measurement`, () => {
      const centroid = computeCentroid(sampleVolume(meshes).map(toMeasurementFrame));

      const errorMm = centroid.distanceTo(new Vector3(...expected.centroid));
      expect(errorMm).toBeLessThanOrEqual(MAX_CENTROID_ERROR_MM);
    });

    test('has its extents within 15% of the measurement', () => {
      const vertices = meshes.flatMap((mesh) => mesh.vertices).map(toMeasurementFrame);
      const extents = new Box3().setFromPoints(vertices).getSize(new Vector3()).toArray();

      const errorRatios = extents.map((extent, axis) => Math.abs(extent / expected.size[axis] - 1));
      expect(Math.max(...errorRatios)).toBeLessThanOrEqual(MAX_EXTENT_ERROR_RATIO);
    });
  });
});
