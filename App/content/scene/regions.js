import { MathUtils, Vector3 } from 'three';

/** Each region's centre lies midway between two joints, plus `offset`. Sizes are in metres. */
const REGIONS = {
  head: { jointNames: ['head', 'head'], offset: [0, 0.015, 0], width: 0.26, height: 0.36 },
  trunk: { jointNames: ['spine05', 'neck01'], offset: [0, -0.02, 0.03], width: 0.5, height: 0.78 },
  hand: {
    jointNames: ['wrist.L', 'finger3-3.L'],
    offset: [0.005, 0, 0],
    width: 0.26,
    height: 0.28,
  },
  foot: {
    jointNames: ['foot.L', 'toe3-1.L'],
    offset: [0, 0.015, 0],
    width: 0.26,
    height: 0.3,
    azimuthDegrees: -35,
    elevationDegrees: 28,
  },
  sole: {
    jointNames: ['foot.L', 'toe3-1.L'],
    offset: [0, -0.04, -0.005],
    width: 0.2,
    height: 0.34,
    elevationDegrees: -86,
  },
};

/** Returns `{ target, width, height, azimuth, elevation }` by region id. */
export function getRegionViewpoints(joints) {
  const entries = Object.entries(REGIONS).map(([regionId, region]) => {
    const { jointNames, offset, width, height, azimuthDegrees = 0, elevationDegrees = 0 } = region;
    const [start, end] = jointNames.map((name) => new Vector3(...joints[name]));
    const viewpoint = {
      target: start
        .lerp(end, 0.5)
        .add(new Vector3(...offset))
        .toArray(),
      width,
      height,
      azimuth: MathUtils.degToRad(azimuthDegrees),
      elevation: MathUtils.degToRad(elevationDegrees),
    };
    return [regionId, viewpoint];
  });
  return Object.fromEntries(entries);
}
