import { parseView } from './parseView.js';
import { REGIONS } from './regions.js';

const LOCATIONS = { GB31: { position: [0.2, 0.7, 0], normal: [1, 0, 0] } };

function parse(text) {
  return parseView(text, (name) => LOCATIONS[name]);
}

test('accepts a region', () => {
  expect(parse('palm')).toMatchObject(REGIONS.palm);
});

test('accepts a camera', () => {
  expect(parse('0,1,0,90,-10,0.3')).toMatchObject({
    target: [0, 1, 0],
    azimuth: 90,
    elevation: -10,
    span: 0.3,
  });
});

test('looks at a point along its normal', () => {
  expect(parse('GB31:0.05')).toMatchObject({
    target: [0.2, 0.7, 0],
    azimuth: 90,
    elevation: 0,
    span: 0.05,
  });
});

test.each([
  ['GB99', '"GB99" is not a region'],
  ['GB31:wide', 'span must be positive'],
  ['0,1,0', 'A camera is x,y,z'],
])('refuses %s', (text, message) => {
  expect(() => parse(text)).toThrow(message);
});
