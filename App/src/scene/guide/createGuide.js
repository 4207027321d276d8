import { Vector3 } from 'three';

export const GUIDE_STYLE_INDICES = { ruler: 0, measured: 1, mark: 2, primaryMark: 3 };

const TICK_HALF_LENGTH_METRES = 0.0035;

function createSite(position, normal, isMirrored) {
  const scale = new Vector3(isMirrored ? -1 : 1, 1, 1);
  return {
    position: new Vector3(...position).multiply(scale),
    normal: new Vector3(...normal).multiply(scale),
  };
}

function getPositions(sites) {
  return sites.map(({ position }) => position);
}

function createPolyline(sites, styleName) {
  return {
    positions: sites.map(({ position }) => position.toArray()),
    normals: sites.map(({ normal }) => normal.toArray()),
    styleIndex: GUIDE_STYLE_INDICES[styleName],
  };
}

/** Returns a short line on the skin that crosses `path` at `tick`. */
function createTickLine({ position, normal }, path) {
  const distances = path.map((site) => site.position.distanceTo(position));
  const index = Math.min(distances.indexOf(Math.min(...distances)), path.length - 2);
  const offset = path[index + 1].position
    .clone()
    .sub(path[index].position)
    .cross(normal)
    .setLength(TICK_HALF_LENGTH_METRES);
  const ends = [position.clone().sub(offset), position.clone().add(offset)];
  return createPolyline(
    ends.map((end) => ({ position: end, normal })),
    'ruler',
  );
}

function createRuler({ path, normals, ticks, measuredRange, cun, fraction }, isMirrored) {
  const sites = path.map((position, index) => createSite(position, normals[index], isMirrored));
  const measuredSites = sites.slice(Math.min(...measuredRange), Math.max(...measuredRange) + 1);
  const tickLines = ticks.map(({ position, normal }) =>
    createTickLine(createSite(position, normal, isMirrored), sites),
  );
  return {
    cun,
    fraction,
    sites,
    measuredSites,
    polylines: [
      createPolyline(sites, 'ruler'),
      ...tickLines,
      createPolyline(measuredSites, 'measured'),
    ],
  };
}

/**
 * Turns one entry of guides.json into ribbon `polylines`, `notes` to label, and the
 * positions for the camera to frame, on the side given by `isMirrored`.
 */
export function createGuide(definition, { isMirrored, language, formatCun }) {
  const rulers = definition.rulers.map((ruler) => createRuler(ruler, isMirrored));
  const marks = definition.marks.map(({ position, normal, label, isPrimary }) => ({
    ...createSite(position, normal, isMirrored),
    kind: isPrimary ? 'landmark' : 'level',
    text: label[language],
  }));
  const landmarks = marks.filter(({ kind }) => kind === 'landmark');
  const levels = marks.filter(({ kind }) => kind === 'level');
  const measurements = rulers.map(({ cun, fraction, measuredSites }) => ({
    ...measuredSites[Math.floor(measuredSites.length / 2)],
    kind: 'measurement',
    text: fraction ?? formatCun(cun),
  }));

  return {
    polylines: [
      ...rulers.flatMap(({ polylines }) => polylines),
      ...levels.map((site) => createPolyline([site], 'mark')),
      ...landmarks.map((site) => createPolyline([site], 'primaryMark')),
    ],
    notes: [...measurements, ...landmarks, ...levels],
    essentialPositions: getPositions([
      ...rulers.flatMap((ruler) => ruler.measuredSites),
      ...landmarks,
    ]),
    allPositions: getPositions([...rulers.flatMap((ruler) => ruler.sites), ...marks]),
  };
}
