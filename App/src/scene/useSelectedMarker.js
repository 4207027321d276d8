import { useEffect, useSyncExternalStore } from 'react';
import { isSelectionVisible } from './labels/layoutLabels';

/**
 * Returns the marker that stands for `pointCode`: the side that was tapped, or else the nearer one.
 * When the camera stops where only the other side can be seen, the selection moves there.
 */
export function useSelectedMarker({ scene }, model, pointCode) {
  const marker = useSyncExternalStore(scene.activeMarkersChanged.subscribe, () =>
    scene.getActiveMarker(pointCode),
  );

  useEffect(() => {
    scene.setActiveMarkers(marker ? [marker] : []);
    if (!marker) return undefined;
    return scene.rig.restChanged.subscribe((isAtRest) => {
      const isVisible = (side) => isSelectionVisible(scene.rig.getView(), model.bvh, side);
      if (!isAtRest || isVisible(marker)) return;
      const visibleSide = model.markersByCode.get(marker.code).find(isVisible);
      if (visibleSide) scene.setActiveMarkers([visibleSide]);
    });
  }, [scene, model, marker]);

  return marker;
}
