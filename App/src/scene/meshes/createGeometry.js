import { BufferAttribute, BufferGeometry, InstancedBufferGeometry } from 'three';
import { BODY_BOUNDS } from '../model/bodyBounds';

/**
 * Creates a geometry from an `index` array and BufferAttributes by name, instanced if
 * `instanceCount` is given. Its bounds are preset, or three would scan the vertices to find them.
 */
export function createGeometry({ index, attributes, instanceCount }) {
  const geometry = instanceCount
    ? Object.assign(new InstancedBufferGeometry(), { instanceCount })
    : new BufferGeometry();
  geometry.setIndex(new BufferAttribute(index, 1));
  for (const [name, attribute] of Object.entries(attributes))
    geometry.setAttribute(name, attribute);
  geometry.boundingSphere = BODY_BOUNDS.clone();
  return geometry;
}
