import { useEffect, useMemo } from 'react';
import {
  createRibbonGeometry,
  createRibbonMaterial,
  setRibbonStyles,
} from '../materials/ribbonMaterial';
import { RENDER_ORDER } from '../renderOrder';
import { buildStrokeRibbons, STROKE_COLORS } from './buildStrokeRibbons';

const WIDTH_LIMITS_DP = { minWidthDp: 1, maxWidthDp: 36 };

function createStrokeMaterial() {
  const material = createRibbonMaterial({ isOnSkin: true });
  const styles = STROKE_COLORS.map((color) => ({ color, widthMetres: 1, ...WIDTH_LIMITS_DP }));
  setRibbonStyles(material, styles);
  return material;
}

/** Draws one or more `strokes` inside the Canvas. They scale with the body, as paint would. */
export function StrokeLayer({ strokes, controller }) {
  const material = useMemo(() => createStrokeMaterial(), []);
  const geometry = useMemo(
    () => createRibbonGeometry(buildStrokeRibbons(strokes, controller.getFullDetailMesh())),
    [strokes, controller],
  );

  useEffect(() => () => material.dispose(), [material]);
  useEffect(() => () => geometry.dispose(), [geometry]);

  return (
    <mesh
      geometry={geometry}
      material={material}
      renderOrder={RENDER_ORDER.strokes}
      frustumCulled={false}
    />
  );
}
