import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import-x';
import jestPlugin from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const APP_FILES = ['App/src/**/*.js', 'App/index*.js', 'App/dev/**/*.js'];
const JEST_FILES = ['**/*.test.js', 'App/test/**/*.js', 'api/test/**/*.js'];

const toSourcePaths = (...names) => names.map((name) => `./App/src/${name}`);

const IMPORT_ZONES = [
  { target: './App/src', from: ['./App/dev', './App/test', './App/content'] },
  { target: toSourcePaths('features'), from: toSourcePaths('navigation') },
  {
    target: toSourcePaths('scene', 'store', 'components', 'services'),
    from: toSourcePaths('navigation', 'features'),
  },
  {
    target: toSourcePaths('domain', 'theme', 'i18n'),
    from: toSourcePaths('navigation', 'features', 'scene', 'store', 'components', 'services'),
  },
  { target: toSourcePaths('domain'), from: toSourcePaths('theme', 'i18n') },
  {
    target: toSourcePaths('Root.js', 'navigation', 'features', 'scene', 'store', 'components'),
    from: toSourcePaths('services/device'),
    message: 'Read device services from useServices() or the thunk extra argument.',
  },
];

const RESTRICTED_PACKAGES = [
  { name: 'lucide-react-native', message: 'Import one icon: lucide-react-native/icons/<name>.' },
  { name: '@react-three/fiber', message: 'Import Fiber through the re-export in src/scene.' },
  {
    name: '@react-three/fiber/native',
    message: 'Import Fiber through the re-export in src/scene.',
  },
  { name: 'react-native-web', message: 'Import react-native.' },
];

const HERMES_MESSAGE = 'Hermes does not implement it.';

export default [
  { ignores: ['App/{generated,android,ios,dist,.cache,.expo}/', '**/test-results/'] },
  js.configs.recommended,
  {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { import: importPlugin },
    settings: {
      'import-x/resolver-next': [importPlugin.createNodeResolver()],
      'import-x/ignore': ['node_modules', '\\.(json|bin|ttf|png)$'],
    },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { ignores: APP_FILES, languageOptions: { globals: globals.node } },
  {
    files: APP_FILES,
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: 'readonly',
        cancelAnimationFrame: 'readonly',
        process: 'readonly',
        requestAnimationFrame: 'readonly',
        require: 'readonly',
      },
    },
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['App/dev/**', 'App/e2e/**', 'App/benchmarks/*.browser.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['App/src/**/*.js'],
    ignores: JEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-imports': [
        'error',
        {
          paths: RESTRICTED_PACKAGES,
          patterns: [
            {
              regex: '^(\\.\\./)+features/[^/]+/.',
              message: 'Import a feature through its index.js.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'WebAssembly', message: HERMES_MESSAGE },
        { name: 'crypto', message: 'Use the createId service.' },
        { name: 'localStorage', message: 'Use the storage service.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { property: 'absoluteFillObject', message: 'Use StyleSheet.absoluteFill.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
          message: 'Browser-only code belongs in App/dev.',
        },
      ],
    },
  },
  {
    files: ['App/src/domain/**/*.js'],
    ignores: JEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^@?(react|expo)', message: 'The domain layer is pure JavaScript.' }],
        },
      ],
    },
  },
  {
    files: JEST_FILES,
    plugins: { jest: jestPlugin },
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert', 'assert'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
    },
  },
];
