import { useLayoutEffect } from 'react';
import { getMeridian } from '../../domain/atlas';
import { useThree } from '../fiber';
import {
  createRibbonGeometry,
  createRibbonMaterial,
  setRibbonStyles,
} from '../materials/ribbonMaterial';
import { RENDER_ORDER } from '../renderOrder';
import { getLineStyle } from './emphasis';
import { useDisposable } from './useDisposable';

const FAR_SIDE_OPACITY = 0.3;
const ON_SKIN_OPTIONS = { isOnSkin: true };

/** All 20 courses in one geometry. Toggling a meridian changes uniforms only. */
export function MeridianLines({ lines, meridianIds, highlightedMeridianId, isSkinTranslucent }) {
  const invalidate = useThree((state) => state.invalidate);
  const geometry = useDisposable(createRibbonGeometry, lines.arrays);
  const nearMaterial = useDisposable(createRibbonMaterial, ON_SKIN_OPTIONS);
  const farMaterial = useDisposable(createRibbonMaterial);

  useLayoutEffect(() => {
    const styles = lines.metadata.styles.map(({ meridianId, widthScale }) =>
      getLineStyle(getMeridian(meridianId), widthScale, { meridianIds, highlightedMeridianId }),
    );
    setRibbonStyles(nearMaterial, styles);
    setRibbonStyles(
      farMaterial,
      styles.map((style) => ({ ...style, opacity: style.opacity * FAR_SIDE_OPACITY })),
    );
    invalidate();
  }, [lines, meridianIds, highlightedMeridianId, nearMaterial, farMaterial, invalidate]);

  return (
    <>
      <mesh
        geometry={geometry}
        material={farMaterial}
        renderOrder={RENDER_ORDER.farLines}
        visible={isSkinTranslucent}
      />
      <mesh geometry={geometry} material={nearMaterial} renderOrder={RENDER_ORDER.lines} />
    </>
  );
}
