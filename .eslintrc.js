const { readdirSync } = require('node:fs');
const { dependencies } = require('./package.json');

const UI_LAYERS = ['navigation', 'screens', 'components', 'state', 'design'];
const BASE_LAYERS = ['inference', 'database', 'native', 'common'];
const DOMAIN_LAYERS = readdirSync(`${__dirname}/src`, { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name)
  .filter(name => ![...UI_LAYERS, ...BASE_LAYERS, 'adapters'].includes(name));

/** Native libraries that also render in the preview. All others belong in src/adapters. */
const PORTABLE_LIBRARIES = [
  '@react-native-vector-icons/material-design-icons',
  'react-native',
  'react-native-actions-sheet',
  'react-native-gesture-handler',
  'react-native-keyboard-controller',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
];
const PHONE_ONLY_LIBRARIES = Object.keys(dependencies).filter(
  name => /react-native|\.rn$|op-sqlite/.test(name) && !PORTABLE_LIBRARIES.includes(name)
);

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_GLOBALS = [
  'crypto',
  'Float16Array',
  'WebAssembly',
  'TextDecoder',
  'structuredClone',
  'Buffer',
  'document',
  'window',
  'localStorage',
];
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
];

const TEST_FILES = ['*.test.ts', '*.test.tsx'];

function listDirectories(layers) {
  return layers.map(layer => `./src/${layer}`);
}

function forbidLayers(importers, imported) {
  return { target: listDirectories(importers), from: listDirectories(imported) };
}

function forbidLibraries(names) {
  return ['error', { paths: names, patterns: ['node:*', ...names.map(name => `${name}/*`)] }];
}

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'screenshots/', 'test-results/'],
  env: { es2022: true },
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    '@typescript-eslint/no-unused-vars': [
      'error',
      { argsIgnorePattern: '^_', ignoreRestSiblings: true },
    ],
    'no-bitwise': 'off',
    'no-void': ['error', { allowAsStatement: true }],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        // The preview renders a string outside of Text, but a phone reports an error.
        'react-native/no-raw-text': ['error', { skip: ['Hint', 'ProgressCard', 'Span'] }],
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              { target: './src', from: ['./dev', './test', './e2e', './bench', './scripts'] },
              { target: './src/!(adapters)/**', from: './src/adapters' },
              { target: './src/*.{ts,tsx}', from: './src/adapters' },
              forbidLayers(['components', 'state', 'design'], ['screens']),
              forbidLayers(['state', 'design'], ['components']),
              forbidLayers(['design'], ['state', 'navigation', ...DOMAIN_LAYERS]),
              forbidLayers([...DOMAIN_LAYERS, 'adapters'], UI_LAYERS),
              forbidLayers(BASE_LAYERS, [...UI_LAYERS, ...DOMAIN_LAYERS]),
            ],
          },
        ],
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: [...TEST_FILES, 'src/adapters/**'],
      rules: { 'no-restricted-imports': forbidLibraries(PHONE_ONLY_LIBRARIES) },
    },
    {
      files: [...DOMAIN_LAYERS, ...BASE_LAYERS].map(layer => `src/${layer}/**`),
      excludedFiles: [...TEST_FILES, 'src/native/*{View,views}.ts'],
      rules: {
        'no-restricted-imports': forbidLibraries([
          ...PHONE_ONLY_LIBRARIES,
          ...PORTABLE_LIBRARIES,
          'react',
        ]),
      },
    },
    {
      files: ['src/screens/**', 'src/components/**'],
      rules: { 'react-native/no-color-literals': 'error' },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
