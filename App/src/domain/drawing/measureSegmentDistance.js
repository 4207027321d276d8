/** Returns the distance from `point` to the segment from `start` to `end`, all `[x, y, z]`. */
export function measureSegmentDistance(point, start, end) {
  const alongX = end[0] - start[0];
  const alongY = end[1] - start[1];
  const alongZ = end[2] - start[2];
  const offsetX = point[0] - start[0];
  const offsetY = point[1] - start[1];
  const offsetZ = point[2] - start[2];
  const squaredLength = alongX * alongX + alongY * alongY + alongZ * alongZ;
  const projection = offsetX * alongX + offsetY * alongY + offsetZ * alongZ;

  let fraction = 0;
  if (projection > 0) fraction = projection < squaredLength ? projection / squaredLength : 1;
  const x = offsetX - fraction * alongX;
  const y = offsetY - fraction * alongY;
  const z = offsetZ - fraction * alongZ;
  return Math.sqrt(x * x + y * y + z * z);
}
