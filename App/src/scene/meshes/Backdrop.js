import { PlaneGeometry } from 'three';
import { createBackdropMaterial } from '../materials/backdropMaterial';
import { RENDER_ORDER } from '../renderOrder';
import { useDisposable } from './useDisposable';

function createScreenQuad() {
  return new PlaneGeometry(2, 2);
}

export function Backdrop() {
  const geometry = useDisposable(createScreenQuad);
  const material = useDisposable(createBackdropMaterial);
  return (
    <mesh
      geometry={geometry}
      material={material}
      renderOrder={RENDER_ORDER.backdrop}
      frustumCulled={false}
    />
  );
}
