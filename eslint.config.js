const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A directory of `src/` may import only from its own entry and the entries after it. */
const LAYERS = [
  ['navigation'],
  ['features'],
  ['components'],
  ['hooks', 'contexts'],
  ['sync'],
  ['stores'],
  ['services'],
  ['config', 'styles', 'utils'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1).flatMap((layer) => layer.map((name) => `./src/${name}`)),
  message: 'Imports point down the layers listed in eslint.config.js.',
}));

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Move code that two features share to components/, hooks/ or domain/.',
}));

const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'supportedValuesOf' },
];

const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]' +
  '[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'server/', 'test-results/', '**/*.d.ts'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['index.js', 'src/**/*.{js,jsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES.map((entry) => ({ ...entry, message: 'Not in Hermes.' })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: 'Hermes has no iterator helpers.' },
      ],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, { target: './', from: ['./dev', './test'] }] },
      ],
    },
  },
  {
    files: ['**/__tests__/**', 'test/**', 'jest.setup.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', 'bench/**', 'e2e/**', 'faults/**', 'plugins/**'],
    languageOptions: { globals: globals.node },
    // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
