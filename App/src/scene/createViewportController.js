import { Vector3 } from 'three';
import { createCameraRig } from './camera/createCameraRig';
import {
  chooseNearerMarker,
  frameGuide,
  frameMarker,
  frameRegion,
  frameSide,
  keepMarkerClear,
} from './camera/framing';
import { zoomBy } from './camera/manipulation';
import { arePosesEqual, deserializeCamera, HOME_POSE, serializeCamera } from './camera/poses';
import { getMetresPerDp } from './camera/view';
import { createSignal } from './createSignal';
import { raycastScreenPoint } from './picking/visibility';

/**
 * Creates the viewer's camera, which lives outside React and the Canvas and so outlasts both.
 * Positions are `[x, y, z]` in metres, and screen points `{ x, y }` in dp from the top left of
 * the scene. `scene` is for AtlasScene and its parts only.
 */
export function createViewportController() {
  const rig = createCameraRig();
  const activeMarkersChanged = createSignal();

  let model = null;
  let pendingFlight = null;
  let captureImage = null;

  /** The side that stands for each point code that the user has just tapped or selected. */
  let activeMarkers = new Map();

  function getActiveMarker(code) {
    if (!model?.markersByCode.has(code)) return null;
    if (!activeMarkers.has(code)) {
      activeMarkers.set(
        code,
        chooseNearerMarker(rig.getFinalView(), model.markersByCode.get(code)),
      );
    }
    return activeMarkers.get(code);
  }

  function setActiveMarkers(markers) {
    activeMarkers = new Map(markers.map((marker) => [marker.code, marker]));
    activeMarkersChanged.emit();
  }

  /** Flies to `getPose(view)`, or keeps it for when the model has loaded. */
  function flyTo(getPose) {
    if (model) rig.flyTo(getPose(rig.getFinalView()));
    else pendingFlight = getPose;
  }

  const scene = {
    rig,
    activeMarkersChanged,
    getActiveMarker,
    setActiveMarkers,

    setModel(loadedModel) {
      model = loadedModel;
      setActiveMarkers([]);
      if (!model || !pendingFlight) return;
      rig.jumpTo(pendingFlight(rig.getFinalView()));
      pendingFlight = null;
    },

    /** Applies `viewport`, and moves the camera if that would put `selectedMarker` under a panel. */
    setViewport(viewport, selectedMarker) {
      const previousView = rig.getFinalView();
      rig.setViewport(viewport);
      const pose =
        selectedMarker && keepMarkerClear(previousView, rig.getFinalView(), model, selectedMarker);
      if (pose) rig.flyTo(pose);
    },

    flyToGuide(marker, guide) {
      const view = rig.getFinalView();
      const pose = frameGuide(view, model, marker, guide);
      // A flight hides the labels, even if it goes nowhere.
      if (!arePosesEqual(pose, view.pose)) rig.flyTo(pose);
    },

    setImageCapturer(capturer) {
      captureImage = capturer;
    },
  };

  return {
    scene,
    flyToPoint: (code) => flyTo((view) => frameMarker(view, model, getActiveMarker(code))),
    showView: (side) => flyTo((view) => frameSide(view, model, side)),
    showRegion: (regionId) => flyTo((view) => frameRegion(view, model.regions[regionId])),
    reset: () => flyTo(() => HOME_POSE),
    setCamera: (camera) => flyTo(() => deserializeCamera(camera)),
    getCamera: () => serializeCamera(rig.getFinalView()),
    getMetresPerDp: (position) => getMetresPerDp(rig.getView(), new Vector3(...position)),

    zoomBy(factor, screenPoint = rig.getView().center) {
      if (model) rig.jumpTo(zoomBy(rig.getView(), model, factor, screenPoint));
    },

    subscribeToCameraRest(listener) {
      return rig.restChanged.subscribe((isAtRest) => isAtRest && listener());
    },

    /** Returns the hit on the full-detail mesh under the screen point, or null. */
    raycastSkin(x, y) {
      const hit = model?.fullBody && raycastScreenPoint(rig.getView(), model.bvh, { x, y });
      if (!hit) return null;
      return {
        triangleId: hit.faceIndex,
        barycentricCoordinates: hit.barycoord.toArray(),
        position: hit.point.toArray(),
        normal: hit.normal.normalize().toArray(),
      };
    },

    /** Returns null until the mesh has loaded. */
    getFullDetailMesh() {
      if (!model?.fullBody) return null;
      const { position, normal, index } = model.fullBody.arrays;
      return { position, normal, index, meshVersion: model.fullBody.metadata.meshVersion };
    },

    async captureImage() {
      if (!captureImage) throw new Error('captureImage requires a rendered AtlasScene');
      return captureImage();
    },
  };
}
