import { buildRibbons } from '../../domain/geometry/ribbons';
import { SCENE_COLORS } from '../../theme/sceneTokens';
import {
  createRibbonGeometry,
  createRibbonMaterial,
  setRibbonStyles,
} from '../materials/ribbonMaterial';
import { useDisposable } from '../meshes/useDisposable';
import { RENDER_ORDER } from '../renderOrder';
import { GUIDE_STYLE_INDICES } from './createGuide';

const STYLES = {
  ruler: { color: SCENE_COLORS.ruler, widthMetres: 0.001, minWidthDp: 1.6, maxWidthDp: 2.4 },
  measured: { color: SCENE_COLORS.measurement, widthMetres: 0.004, minWidthDp: 4, maxWidthDp: 6 },
  mark: { color: SCENE_COLORS.ruler, widthMetres: 0.005, minWidthDp: 4, maxWidthDp: 7 },
  primaryMark: {
    color: SCENE_COLORS.measurement,
    widthMetres: 0.01,
    minWidthDp: 8,
    maxWidthDp: 12,
  },
};

function createGuideGeometry(polylines) {
  return createRibbonGeometry(buildRibbons(polylines));
}

function createGuideMaterial() {
  const material = createRibbonMaterial({ isOnSkin: true });
  setRibbonStyles(
    material,
    Object.keys(GUIDE_STYLE_INDICES).map((name) => STYLES[name]),
  );
  return material;
}

/** The rulers, ticks and landmarks of `guide`, in one draw call. */
export function MeasurementGuide({ guide }) {
  const geometry = useDisposable(createGuideGeometry, guide.polylines);
  const material = useDisposable(createGuideMaterial);
  return <mesh geometry={geometry} material={material} renderOrder={RENDER_ORDER.guide} />;
}
