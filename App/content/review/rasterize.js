const BACKGROUND_COLOR = [22, 28, 36];
const BACK_FACE_COLOR = [48, 44, 46];

function computeSignedArea(a, b, x, y) {
  return (b.x - a.x) * (y - a.y) - (b.y - a.y) * (x - a.x);
}

function drawTriangle(frame, camera, vertices, vertexIndices, shadeFragment) {
  const [a, b, c] = vertexIndices.map((vertexIndex) => vertices[vertexIndex]);
  const area = computeSignedArea(a, b, c.x, c.y);
  if (area === 0) return;
  const minX = Math.max(0, Math.ceil(Math.min(a.x, b.x, c.x)));
  const minY = Math.max(0, Math.ceil(Math.min(a.y, b.y, c.y)));
  const maxX = Math.min(camera.sizePx - 1, Math.max(a.x, b.x, c.x));
  const maxY = Math.min(camera.sizePx - 1, Math.max(a.y, b.y, c.y));

  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) {
      const weightA = computeSignedArea(b, c, x, y) / area;
      const weightB = computeSignedArea(c, a, x, y) / area;
      const weightC = computeSignedArea(a, b, x, y) / area;
      if (weightA < 0 || weightB < 0 || weightC < 0) continue;
      const depth = a.z * weightA + b.z * weightB + c.z * weightC;
      const pixelIndex = y * camera.sizePx + x;
      if (depth > camera.clip || depth <= frame.depths[pixelIndex]) continue;

      const interpolate = (array, stride = 1, component = 0) =>
        array[vertexIndices[0] * stride + component] * weightA +
        array[vertexIndices[1] * stride + component] * weightB +
        array[vertexIndices[2] * stride + component] * weightC;
      // The y axis of the image points down, so a front face has a negative area.
      const color = area < 0 ? shadeFragment(interpolate, camera) : BACK_FACE_COLOR;
      frame.depths[pixelIndex] = depth;
      frame.pixels.set(color, pixelIndex * 4);
    }
  }
}

/**
 * Returns `{ pixels, depths }`: RGBA bytes, and the camera-space z of each pixel. A mesh is
 * `{ position, index, shadeFragment(interpolate, camera) }`, where `interpolate(array, stride,
 * component)` reads a vertex attribute at the fragment and the result is `[red, green, blue]`.
 */
export function rasterizeMeshes(meshes, camera) {
  const pixelCount = camera.sizePx ** 2;
  const frame = {
    pixels: new Uint8ClampedArray(pixelCount * 4).fill(255),
    depths: new Float32Array(pixelCount).fill(-Infinity),
  };
  for (let pixelIndex = 0; pixelIndex < pixelCount; pixelIndex++) {
    frame.pixels.set(BACKGROUND_COLOR, pixelIndex * 4);
  }
  for (const { position, index, shadeFragment } of meshes) {
    const vertices = Array.from({ length: position.length / 3 }, (_, vertexIndex) =>
      camera.projectPosition(position, vertexIndex * 3),
    );
    for (let offset = 0; offset < index.length; offset += 3) {
      const vertexIndices = [index[offset], index[offset + 1], index[offset + 2]];
      drawTriangle(frame, camera, vertices, vertexIndices, shadeFragment);
    }
  }
  return frame;
}
