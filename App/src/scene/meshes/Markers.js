import { useLayoutEffect } from 'react';
import { InstancedBufferAttribute, PlaneGeometry } from 'three';
import { useThree } from '../fiber';
import {
  createMarkerMaterial,
  MARKER_ELEMENTS,
  setMarkerAppearance,
} from '../materials/markerMaterial';
import { RENDER_ORDER } from '../renderOrder';
import { createGeometry } from './createGeometry';
import { getMarkerOpacity } from './emphasis';
import { useDisposable } from './useDisposable';

const FAR_SIDE_OPTIONS = { isFarSide: true };

function createMarkerGeometry({ markers, layout }) {
  const quad = new PlaneGeometry(2, 2);
  const elementIndices = Float32Array.from(markers, ({ point }) =>
    MARKER_ELEMENTS.indexOf(point.fiveElement ?? 'none'),
  );
  return createGeometry({
    index: quad.index.array,
    attributes: {
      position: quad.attributes.position,
      markerPosition: new InstancedBufferAttribute(layout.arrays.markerPosition, 3),
      markerNormal: new InstancedBufferAttribute(layout.arrays.markerNormal, 3),
      elementIndex: new InstancedBufferAttribute(elementIndices, 1),
      markerOpacity: new InstancedBufferAttribute(new Float32Array(markers.length), 1),
    },
    instanceCount: markers.length,
  });
}

/** Every marker as an instance of one quad. Toggling points rewrites one small attribute. */
export function Markers({
  model,
  visibleMarkers,
  selectedMarker,
  highlightedMeridianId,
  pointSize,
  isSkinTranslucent,
}) {
  const invalidate = useThree((state) => state.invalidate);
  const geometry = useDisposable(createMarkerGeometry, model);
  const nearMaterial = useDisposable(createMarkerMaterial);
  const farMaterial = useDisposable(createMarkerMaterial, FAR_SIDE_OPTIONS);

  useLayoutEffect(() => {
    const opacities = geometry.getAttribute('markerOpacity');
    opacities.array.fill(0);
    for (const marker of visibleMarkers) {
      opacities.setX(
        marker.index,
        getMarkerOpacity(marker, { selectedMarker, highlightedMeridianId }),
      );
    }
    opacities.needsUpdate = true;
    invalidate();
  }, [geometry, visibleMarkers, selectedMarker, highlightedMeridianId, invalidate]);

  useLayoutEffect(() => {
    setMarkerAppearance(nearMaterial, { pointSize, selectedMarker });
    setMarkerAppearance(farMaterial, { pointSize, selectedMarker });
    invalidate();
  }, [nearMaterial, farMaterial, pointSize, selectedMarker, invalidate]);

  return (
    <>
      <mesh
        geometry={geometry}
        material={farMaterial}
        renderOrder={RENDER_ORDER.farMarkers}
        visible={isSkinTranslucent}
      />
      <mesh geometry={geometry} material={nearMaterial} renderOrder={RENDER_ORDER.markers} />
    </>
  );
}
