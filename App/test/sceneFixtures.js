import fs from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { DoubleSide, Ray, Vector3 } from 'three';
import { unpackBuffers } from '../src/domain/binary/bufferArchive';
import { MAX_ELEVATION, ORBIT_DISTANCE, SIGHT_LINE_OFFSET } from '../src/domain/geometry/orbit';
import { HOME_POSE } from '../src/scene/camera/poses';
import { createView, projectPosition } from '../src/scene/camera/view';
import { createSceneModel } from '../src/scene/model/sceneModel';

export const TABLET_VIEWPORT = {
  width: 1290,
  height: 1024,
  insets: { top: 72, right: 380, bottom: 120, left: 312 },
};
export const PHONE_VIEWPORT = {
  width: 390,
  height: 780,
  insets: { top: 60, right: 0, bottom: 400, left: 0 },
};

function readArchive(fileName) {
  const filePath = path.join(__dirname, '..', 'generated', fileName);
  return unpackBuffers(new Uint8Array(fs.readFileSync(filePath)));
}

export function loadSceneModel() {
  const body = readArchive('body-full.bin');
  return createSceneModel({ body, fullBody: body, layout: readArchive('scene-layout.bin') });
}

export function createHomeView(poseChanges, viewport = TABLET_VIEWPORT) {
  return createView({ ...HOME_POSE, ...poseChanges }, viewport);
}

/** Like fc.double, whose values crowd around zero, but spread evenly over [`min`, `max`]. */
export function uniformArbitrary(min, max) {
  const stepCount = 10_000;
  return fc
    .noBias(fc.integer({ min: 0, max: stepCount }))
    .map((step) => min + ((max - min) * step) / stepCount);
}

/** Views of a random marker from a random direction, on a tablet or a phone. */
export function viewArbitrary(model) {
  const poseArbitrary = fc.record({
    target: fc.constantFrom(...model.markers).map(({ position }) => position),
    azimuth: uniformArbitrary(-Math.PI, Math.PI),
    elevation: uniformArbitrary(-MAX_ELEVATION, MAX_ELEVATION),
    distance: fc.constant(ORBIT_DISTANCE),
    zoom: uniformArbitrary(0, 3).map(Math.exp),
  });
  return fc
    .tuple(poseArbitrary, fc.constantFrom(TABLET_VIEWPORT, PHONE_VIEWPORT))
    .map(([pose, viewport]) => createView(pose, viewport));
}

/** The reference for occlusion: whether any skin lies between the camera and `marker`. */
export function isHiddenFromEye({ eye }, { bvh }, { position, normal, isConcealed }) {
  const toEye = new Vector3().subVectors(eye, position);
  if (isConcealed || toEye.dot(normal) <= 0) return true;
  const end = position.clone().addScaledVector(normal, SIGHT_LINE_OFFSET);
  const ray = new Ray(eye).lookAt(end);
  return bvh.raycast(ray, DoubleSide).some((hit) => hit.distance < eye.distanceTo(end));
}

/** The reference for picks and hints: tests every marker, and keeps the nearer side of each point. */
export function listVisibleByDistance(view, model, screenPoint, radius) {
  const entries = model.markers
    .map((marker) => {
      const { x, y } = projectPosition(view, marker.position);
      return { marker, distance: Math.hypot(x - screenPoint.x, y - screenPoint.y) };
    })
    .filter(({ marker, distance }) => distance <= radius && !isHiddenFromEye(view, model, marker))
    .sort((a, b) => a.distance - b.distance);
  return entries.filter(
    (entry) => entry === entries.find(({ marker }) => marker.code === entry.marker.code),
  );
}
