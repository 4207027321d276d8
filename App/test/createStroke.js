export function createStroke(id, pointCount = 2) {
  const points = Array.from({ length: pointCount }, (_, index) => ({
    triangleId: 107_023 - index,
    barycentricCoordinates: [0.333, 0.333, 0.334],
  }));
  return { id, color: '#FF3B30', width: 12, widthMetres: 0.024681, points };
}
