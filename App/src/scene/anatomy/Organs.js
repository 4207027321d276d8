import { useLayoutEffect } from 'react';
import { useThree } from '../fiber';
import { useDisposable } from '../meshes/useDisposable';
import { RENDER_ORDER } from '../renderOrder';
import { createOrganGeometry } from './createOrganGeometry';
import { createRegionMaterial, createTissueMaterial, setVisibleOrgans } from './organMaterials';

/** All organs in one geometry and two draw calls. Toggling an organ changes uniforms only. */
export function Organs({ archive, organIds }) {
  const invalidate = useThree((state) => state.invalidate);
  const geometry = useDisposable(createOrganGeometry, archive);
  const tissueMaterial = useDisposable(createTissueMaterial);
  const regionMaterial = useDisposable(createRegionMaterial);

  useLayoutEffect(() => {
    setVisibleOrgans(tissueMaterial, organIds);
    setVisibleOrgans(regionMaterial, organIds);
    invalidate();
  }, [organIds, tissueMaterial, regionMaterial, invalidate]);

  return (
    <mesh
      geometry={geometry}
      material={[tissueMaterial, regionMaterial]}
      renderOrder={RENDER_ORDER.organs}
    />
  );
}
