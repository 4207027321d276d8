import { createViewAlongNormal } from './camera.js';
import { REGIONS } from './regions.js';

const DEFAULT_CLOSE_UP_SPAN_METRES = 0.14;

function parseCamera(text) {
  const numbers = text.split(',').map(Number);
  if (![6, 7].includes(numbers.length) || !numbers.every(Number.isFinite)) {
    throw new RangeError(`A camera is x,y,z,azimuth,elevation,span[,clip], received "${text}"`);
  }
  const [x, y, z, azimuth, elevation, span, clip] = numbers;
  return { target: [x, y, z], azimuth, elevation, span, clip };
}

/**
 * Returns the view that `text` names: a region, a camera, or a point code or landmark with an
 * optional span in metres ("LU9:0.08"). `findLocation(name)` returns `{ position, normal }`.
 */
export function parseView(text, findLocation) {
  if (Object.hasOwn(REGIONS, text)) return { name: text, ...REGIONS[text] };
  if (text.includes(',')) return { name: text, ...parseCamera(text) };

  const [name, span = DEFAULT_CLOSE_UP_SPAN_METRES] = text.split(':');
  const location = findLocation(name);
  if (!location) throw new RangeError(`"${name}" is not a region, a point code or a landmark`);
  if (!(Number(span) > 0)) throw new RangeError(`span must be positive, received "${span}"`);
  return { name, ...createViewAlongNormal(location, Number(span)) };
}
