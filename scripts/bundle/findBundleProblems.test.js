import { findBundleProblems, MAX_BYTECODE_BYTES, MAX_TOTAL_BYTES } from './findBundleProblems.js';

const THREE_PATHS = ['core', 'module'].map((name) => `/node_modules/three/build/three.${name}.js`);

function createBundle({ extraSourcePath = '/App/index.js', ...overrides } = {}) {
  return {
    sourcePaths: [...THREE_PATHS, extraSourcePath],
    developmentPackageNames: ['react-native-web', '@resvg/resvg-wasm', 'diff'],
    nativePackageNames: ['expo-gl'],
    linkedPackageNames: ['expo-gl'],
    bytecodeBytes: MAX_BYTECODE_BYTES,
    assetBytes: MAX_TOTAL_BYTES - MAX_BYTECODE_BYTES,
    ...overrides,
  };
}

test('accepts a bundle that is exactly at both budgets', () => {
  expect(findBundleProblems(createBundle())).toEqual([]);
});

test.each([
  '/node_modules/three/build/three.cjs',
  '/node_modules/three/src/constants.js',
  '/node_modules/three-mesh-bvh/node_modules/three/build/three.core.js',
])('reports %s as a second copy of three', (extraSourcePath) => {
  expect(findBundleProblems(createBundle({ extraSourcePath }))).toEqual([
    expect.stringContaining('expected 1 copy of three, found 2'),
  ]);
});

test('rejects a source map without three', () => {
  expect(findBundleProblems(createBundle({ sourcePaths: [] }))).toEqual([
    expect.stringContaining('found 0'),
  ]);
});

test.each([
  ['/App/dev/share.js', '/App/dev/share.js'],
  ['/App/test/createFakeServices.js', '/App/test/createFakeServices.js'],
  ['/App/content/paths.js', '/App/content/paths.js'],
  ['/App/src/i18n/index.test.js', '/App/src/i18n/index.test.js'],
  ['/node_modules/react-native-web/dist/index.js', 'react-native-web'],
  ['/node_modules/expo/node_modules/@resvg/resvg-wasm/index.js', '@resvg/resvg-wasm'],
])('reports %s as development code', (extraSourcePath, name) => {
  expect(findBundleProblems(createBundle({ extraSourcePath }))).toEqual([
    `${name} is for development only`,
  ]);
});

test.each(['/node_modules/diff-sequences/index.js', '/node_modules/expo/src/dev/index.js'])(
  'does not mistake %s for development code',
  (extraSourcePath) => {
    expect(findBundleProblems(createBundle({ extraSourcePath }))).toEqual([]);
  },
);

test('reports a native package that is not autolinked', () => {
  expect(findBundleProblems(createBundle({ linkedPackageNames: [] }))).toEqual([
    'expo-gl has native code but is not autolinked',
  ]);
});

test('reports bytecode over its budget', () => {
  const bundle = createBundle({ bytecodeBytes: MAX_BYTECODE_BYTES + 1, assetBytes: 0 });

  expect(findBundleProblems(bundle)).toEqual(['bytecode is 10000001 bytes, over 10000000']);
});

test('counts bytecode and assets together against the total budget', () => {
  const bundle = createBundle({ bytecodeBytes: 1, assetBytes: MAX_TOTAL_BYTES });

  expect(findBundleProblems(bundle)).toEqual([
    'bytecode with assets is 25000001 bytes, over 25000000',
  ]);
});
