import { BufferAttribute, BufferGeometry, Vector3 } from 'three';
import { MeshBVH } from 'three-mesh-bvh';
import { getPoint, getPointCategoryTypes } from '../../domain/atlas';
import { getSerializedBvh } from '../../domain/binary/bodyArchive';

const SPHERE_STRIDE = 5;

function createSurface(archive) {
  const geometry = new BufferGeometry()
    .setAttribute('position', new BufferAttribute(archive.arrays.position, 3))
    .setAttribute('normal', new BufferAttribute(archive.arrays.normal, 3))
    .setIndex(new BufferAttribute(archive.arrays.index, 1));
  return MeshBVH.deserialize(getSerializedBvh(archive), geometry);
}

function createMarkers({ metadata, arrays }) {
  return metadata.markers.map((marker, index) => {
    const point = getPoint(marker.code);
    return {
      ...marker,
      index,
      point,
      categoryCount: getPointCategoryTypes(point).length,
      position: new Vector3().fromArray(arrays.markerPosition, index * 3),
      normal: new Vector3().fromArray(arrays.markerNormal, index * 3),
    };
  });
}

function groupByCode(markers) {
  const markersByCode = new Map();
  for (const marker of markers) {
    markersByCode.set(marker.code, [...(markersByCode.get(marker.code) ?? []), marker]);
  }
  return markersByCode;
}

function createSpheres(values) {
  return Array.from({ length: values.length / SPHERE_STRIDE }, (_, index) => ({
    center: new Vector3().fromArray(values, index * SPHERE_STRIDE),
    radius: values[index * SPHERE_STRIDE + 3],
    innerRadius: values[index * SPHERE_STRIDE + 4],
  }));
}

/**
 * Wraps the unpacked archives for the camera, picking and labels. `body` is the mesh on screen.
 * `fullBody` is the one that rays are cast against, or null if it could not be loaded.
 */
export function createSceneModel({ body, fullBody, layout, ...renderArchives }) {
  const markers = createMarkers(layout);
  return {
    ...renderArchives,
    body,
    fullBody,
    layout,
    bvh: createSurface(fullBody ?? body),
    markers,
    markersByCode: groupByCode(markers),
    spheres: createSpheres(layout.arrays.bodySpheres),
    regions: layout.metadata.regions,
  };
}
