import { PNG } from 'pngjs';
import { Box3, Vector3 } from 'three';
import { createCamera } from '../review/camera.js';
import { rasterizeMeshes } from '../review/rasterize.js';

const SIZE_PX = 144;
const SUPERSAMPLING = 2;
const MARGIN_RATIO = 1.04;
const LIGHT_DIRECTION = new Vector3(-0.45, 0.55, 0.7).normalize();
/** Long appendages are cropped, or the organ itself would be small. */
const UNFRAMED_PART_NAMES = ['oesophagus', 'ureter'];

function getPartIndex({ index }, parts) {
  return parts.flatMap(({ indexStart, indexCount }) => [
    ...index.subarray(indexStart, indexStart + indexCount),
  ]);
}

function createFrontCamera(arrays, parts) {
  const bounds = new Box3();
  const position = new Vector3();
  for (const vertexIndex of getPartIndex(arrays, parts)) {
    bounds.expandByPoint(position.fromArray(arrays.position, vertexIndex * 3));
  }
  const { x: width, y: height } = bounds.getSize(new Vector3());
  const target = bounds.getCenter(new Vector3()).toArray();
  return createCamera(
    { target, azimuth: 0, span: Math.max(width, height) * MARGIN_RATIO },
    SIZE_PX * SUPERSAMPLING,
  );
}

function shadeTissue({ normal, color, occlusion }, interpolate) {
  const direction = new Vector3(
    ...[0, 1, 2].map((axis) => interpolate(normal, 4, axis)),
  ).normalize();
  const diffuse = 0.58 + 0.48 * Math.max(direction.dot(LIGHT_DIRECTION), 0);
  const brightness = diffuse * (1 - (0.6 * interpolate(occlusion, 4, 0)) / 255);
  return [0, 1, 2].map((channel) => interpolate(color, 4, channel) * brightness);
}

/** Averages the samples of each pixel. Alpha is the fraction of them that a surface covers. */
function downsampleFrame({ pixels, depths }) {
  const sums = new Float32Array(SIZE_PX * SIZE_PX * 4);
  const frameSizePx = SIZE_PX * SUPERSAMPLING;
  depths.forEach((depth, sampleIndex) => {
    if (depth === -Infinity) return;
    const x = Math.floor((sampleIndex % frameSizePx) / SUPERSAMPLING);
    const y = Math.floor(sampleIndex / frameSizePx / SUPERSAMPLING);
    const offset = (y * SIZE_PX + x) * 4;
    for (let channel = 0; channel < 3; channel += 1)
      sums[offset + channel] += pixels[sampleIndex * 4 + channel];
    sums[offset + 3] += 1;
  });
  return Uint8Array.from(sums, (sum, index) => {
    const coveredCount = sums[index - (index % 4) + 3];
    return index % 4 === 3
      ? (255 * coveredCount) / SUPERSAMPLING ** 2
      : sum / Math.max(coveredCount, 1);
  });
}

/** Returns a PNG of the organ `organId` from the front, on a transparent background. */
export function renderThumbnail({ metadata, arrays }, organId) {
  const parts = metadata.parts.filter((part) => part.organId === organId);
  const camera = createFrontCamera(
    arrays,
    parts.filter((part) => !UNFRAMED_PART_NAMES.includes(part.name)),
  );
  const mesh = {
    position: arrays.position,
    index: getPartIndex(arrays, parts),
    shadeFragment: (interpolate) => shadeTissue(arrays, interpolate),
  };
  const data = Buffer.from(downsampleFrame(rasterizeMeshes([mesh], camera)));
  return PNG.sync.write({ width: SIZE_PX, height: SIZE_PX, data });
}
