const ESM_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@react-three',
  '@reduxjs',
  '@expo.*',
  'expo.*',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

/** Tests that need no React Native runtime. */
export const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
        plugins: ['babel-plugin-transform-import-meta'],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!(three/examples|meshoptimizer|node-pg-migrate)/)'],
};

export default {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      roots: ['<rootDir>/App/content', '<rootDir>/App/src/domain', '<rootDir>/scripts'],
      testMatch: ['**/*.test.js'],
    },
    {
      displayName: 'component',
      preset: 'jest-expo',
      rootDir: 'App',
      testMatch: ['<rootDir>/src/**/*.test.js', '<rootDir>/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/src/domain/'],
      // Metro bundles Joi's browser build, which lacks some methods of the Node build.
      moduleNameMapper: { '^joi$': 'joi/dist/joi-browser.min.js' },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpComponentTests.js'],
      transform: {
        '\\.(m?js|jsx|tsx?)$': [
          'babel-jest',
          {
            presets: ['babel-preset-expo'],
            caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
          },
        ],
        '\\.bin$': '<rootDir>/test/assetTransformer.cjs',
      },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
    },
  ],
};
