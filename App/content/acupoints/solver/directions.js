import { Vector3 } from 'three';
import { getEntry } from './getEntry.js';

/**
 * Returns `getDirection(name)`, the unit vector of an anatomical direction on the left side.
 * Distal, proximal, radial and ulnar refer to the abducted arm.
 */
export function createDirectionLookup(joints) {
  const anterior = new Vector3(0, 0, 1);
  const distal = new Vector3(...joints['finger3-1.L'])
    .sub(new Vector3(...joints['wrist.L']))
    .projectOnPlane(anterior)
    .normalize();
  const radial = anterior.clone().cross(distal);
  const directions = {
    anterior,
    posterior: anterior.clone().negate(),
    superior: new Vector3(0, 1, 0),
    inferior: new Vector3(0, -1, 0),
    lateral: new Vector3(1, 0, 0),
    medial: new Vector3(-1, 0, 0),
    inferomedial: new Vector3(-1, -1, 0).normalize(),
    distal,
    proximal: distal.clone().negate(),
    radial,
    ulnar: radial.clone().negate(),
  };
  return (name) => getEntry(directions, name, 'direction').clone();
}

/** Returns the rule's `offsetCun`, positive 'above' its origin and negative 'below'. */
export function getSignedOffsetCun({ direction, offsetCun }) {
  if (offsetCun === undefined) return 0;
  return offsetCun * getEntry({ above: 1, below: -1 }, direction, 'direction');
}
