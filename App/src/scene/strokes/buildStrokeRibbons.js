import { getStrokeGeometry } from '../../domain/drawing';
import { buildRibbons } from '../../domain/geometry/ribbons';
import { PEN_COLORS } from '../../theme/drawingTokens';

/** The position of a colour in this list is its ribbon style index. */
export const STROKE_COLORS = Object.values(PEN_COLORS);

const ribbonByStroke = new WeakMap();

function getRibbon(stroke, mesh) {
  if (!ribbonByStroke.has(stroke)) {
    const { positions, normals } = getStrokeGeometry(stroke, mesh);
    const styleIndex = Math.max(STROKE_COLORS.indexOf(stroke.color), 0);
    const polyline = { positions, normals, styleIndex, widthScale: stroke.widthMetres };
    ribbonByStroke.set(stroke, buildRibbons([polyline]));
  }
  return ribbonByStroke.get(stroke);
}

function concatenate(arrays) {
  const result = new arrays[0].constructor(arrays.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const array of arrays) {
    result.set(array, offset);
    offset += array.length;
  }
  return result;
}

/**
 * Returns the ribbon arrays of one or more `strokes`, for a single draw call. Each stroke is built
 * once. The stroke limits keep the vertex count within 16-bit indices.
 */
export function buildStrokeRibbons(strokes, mesh) {
  let vertexOffset = 0;
  const ribbons = strokes.map((stroke) => {
    const ribbon = getRibbon(stroke, mesh);
    const index = ribbon.index.map((vertex) => vertex + vertexOffset);
    vertexOffset += ribbon.position.length / 3;
    return { ...ribbon, index };
  });
  return Object.fromEntries(
    Object.keys(ribbons[0]).map((name) => [
      name,
      concatenate(ribbons.map((arrays) => arrays[name])),
    ]),
  );
}
