import { useLayoutEffect } from 'react';
import { PATHWAY_IDS } from '../../domain/anatomy';
import { getMeridian } from '../../domain/atlas';
import { useThree } from '../fiber';
import {
  createRibbonGeometry,
  createRibbonMaterial,
  setRibbonStyles,
} from '../materials/ribbonMaterial';
import { useDisposable } from '../meshes/useDisposable';
import { RENDER_ORDER } from '../renderOrder';

/** Without the depth test, a pathway stays visible inside and behind the organs. */
const MATERIAL_OPTIONS = { isDashed: true, depthTest: false };
const LINE_SHAPE = { widthMetres: 0.004, minWidthDp: 2.6, maxWidthDp: 6, hasArrows: true };

export function Pathways({ archive, pathwayIds }) {
  const invalidate = useThree((state) => state.invalidate);
  const geometry = useDisposable(createRibbonGeometry, archive.arrays);
  const material = useDisposable(createRibbonMaterial, MATERIAL_OPTIONS);

  useLayoutEffect(() => {
    const styles = PATHWAY_IDS.map((id) => ({
      ...LINE_SHAPE,
      color: getMeridian(id).color,
      opacity: Number(pathwayIds.includes(id)),
    }));
    setRibbonStyles(material, styles);
    invalidate();
  }, [pathwayIds, material, invalidate]);

  return <mesh geometry={geometry} material={material} renderOrder={RENDER_ORDER.pathways} />;
}
