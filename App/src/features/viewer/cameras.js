/** Cameras, in the `{ position, target, zoom }` form of `viewportController.setCamera`. */
import { Box3, MathUtils, Vector3 } from 'three';
import { getMeridian, getPoint } from '../../domain/atlas';
import { ORBIT_DISTANCE } from '../../domain/geometry/orbit';
import { BODY_BOUNDS, BODY_FRAME } from '../../scene/model/bodyBounds';

const FRONT = new Vector3(0, 0, 1);
const BACK = new Vector3(0, 0, -1);
const LEFT = new Vector3(1, 0, 0);

const COURSE_MARGIN_METRES = 0.08;
const MAX_COURSE_ZOOM = 2.5;

/** Where the organs and the internal pathways of the head lie, in metres. */
const ORGAN_BOUNDS = new Box3(new Vector3(-0.2, 0.8, -0.3), new Vector3(0.2, 1.8, 0.3));
/** Above this zoom, the user has chosen a region. Up to it, the organs are too small to tell apart. */
const MAX_OVERVIEW_ZOOM = 2;

function createCamera(target, direction, zoom) {
  const position = target.clone().addScaledVector(direction, ORBIT_DISTANCE);
  return { position: position.toArray(), target: target.toArray(), zoom };
}

/** From the head to the thighs. */
export const UPPER_BODY_CAMERA = createCamera(new Vector3(0, 1.22, 0.03), FRONT, 1.65);

/** Frames the left-side points of `meridianId`, from the side that most of them face. */
export function getMeridianCamera(meridianId) {
  const points = getMeridian(meridianId).pointCodes.map(getPoint);
  const bounds = new Box3()
    .setFromArray(points.flatMap((point) => point.position))
    .expandByScalar(COURSE_MARGIN_METRES);
  const normalSum = points.reduce(
    (sum, { normal }) => sum.add(new Vector3(...normal)),
    new Vector3(),
  );
  const [direction] = [FRONT, BACK, LEFT].sort((a, b) => b.dot(normalSum) - a.dot(normalSum));
  const size = bounds.getSize(new Vector3());
  const width = direction === LEFT ? size.z : size.x;
  const zoom = Math.min(BODY_FRAME.width / width, BODY_FRAME.height / size.y);
  return createCamera(
    bounds.getCenter(new Vector3()),
    direction,
    MathUtils.clamp(zoom, 1, MAX_COURSE_ZOOM),
  );
}

/** Returns the whole body from the direction of `camera`, or null unless it crops an overview. */
export function widenOverviewCamera({ position, target, zoom }) {
  if (zoom <= 1 || zoom > MAX_OVERVIEW_ZOOM) return null;
  const direction = new Vector3(...position).sub(new Vector3(...target)).normalize();
  return createCamera(BODY_BOUNDS.center, direction, 1);
}

/** Whether `camera` is a close-up of the trunk or the head. */
export function areOrgansInView({ target, zoom }) {
  return zoom > MAX_OVERVIEW_ZOOM && ORGAN_BOUNDS.containsPoint(new Vector3(...target));
}
