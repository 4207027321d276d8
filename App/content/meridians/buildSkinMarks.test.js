import { MathUtils, Triangle, Vector3, Vector4 } from 'three';
import { loadBody } from '../body/loadBody.js';
import { mirrorVector } from '../body/vectors.js';
import { readGeneratedArchive, readGeneratedJson } from '../generatedFiles.js';

const landmarks = readGeneratedJson('landmarks.json');
const { arrays: marks } = readGeneratedArchive('skin-marks.bin');

function getLandmarkPosition(name, offsetY = 0) {
  return new Vector3(...landmarks[name].position).add(new Vector3(0, offsetY, 0));
}

describe.each(['full', 'low'])('%s detail', (detailLevel) => {
  const { arrays, bvh } = loadBody(detailLevel);
  const [edge, tint] = [marks[`${detailLevel}Edge`], marks[`${detailLevel}Tint`]];

  /** Returns the opacity of the marks at the skin nearest to `position`, as the shader finds it. */
  function computeOpacity(position) {
    const { faceIndex, point } = bvh.closestPointToPoint(position);
    const vertexIndices = [...arrays.index.subarray(faceIndex * 3, faceIndex * 3 + 3)];
    const corners = vertexIndices.map((index) =>
      new Vector3().fromArray(arrays.position, index * 3),
    );
    const values = vertexIndices.map(
      (index) => new Vector4(edge[index * 2], edge[index * 2 + 1], tint[index * 4 + 3] / 255),
    );
    const [offset, halfWidth, opacity] = Triangle.getInterpolation(
      point,
      ...corners,
      ...values,
      new Vector4(),
    );
    return (1 - MathUtils.smoothstep(Math.abs(offset) - halfWidth, -1, 1)) * opacity;
  }

  test.each([
    ['anteriorHairline', 0.01],
    ['posteriorHairline', 0.01],
    ['eyebrow', 0],
    ['nippleCentre', 0],
    ['palmarWristCrease', 0],
    ['dorsalWristCrease', 0],
    ['cubitalCrease', 0],
    ['poplitealCrease', 0],
  ])('marks both sides at %s + %d m', (name, offsetY) => {
    const position = getLandmarkPosition(name, offsetY);

    expect(computeOpacity(position)).toBeGreaterThan(0.5);
    expect(computeOpacity(mirrorVector(position))).toBeGreaterThan(0.5);
  });

  test.each([
    ['anteriorHairline', -0.01],
    ['posteriorHairline', -0.01],
    ['glabella', 0],
    ['eyebrow', 0.01],
    ['nippleCentre', 0.02],
    ['cubitalCrease', 0.005],
    ['poplitealCrease', -0.005],
    ['olecranon', 0],
    ['umbilicus', 0],
  ])('leaves the skin at %s + %d m unmarked', (name, offsetY) => {
    expect(computeOpacity(getLandmarkPosition(name, offsetY))).toBeCloseTo(0);
  });
});
