const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** The layers of `src/`, outermost first. A layer imports only from the layers after it. */
const LAYERS = [['screens'], ['components', 'hooks'], ['store'], ['sync'], ['services'], ['api']];
const NON_DOMAIN_DIRECTORIES = [...LAYERS.flat(), 'navigation', 'theme'];
const TOOLING_DIRECTORIES = ['./benchmarks', './dev', './e2e', './scripts', './test'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1).flatMap((outer) => outer.map((name) => `./src/${name}`)),
  message: 'Imports point one way: screens, components and hooks, store, sync, services, api.',
}));

const MISSING_IN_HERMES = 'Hermes does not implement it.';
const MISSING_INTL_APIS = [
  'RelativeTimeFormat',
  'ListFormat',
  'PluralRules',
  'DisplayNames',
  'Locale',
  'Segmenter',
];

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    '**/public/maplibre/',
    'test-results/',
    'src/api/schema.generated.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // Declaration merging needs an interface that only extends another.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: TOOLING_DIRECTORIES }] },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'The entry point selects services; see dev/index.ts.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { object: 'Array', property: 'fromAsync', message: MISSING_IN_HERMES },
        ...MISSING_INTL_APIS.map((property) => ({
          object: 'Intl',
          property,
          message: MISSING_IN_HERMES,
        })),
        { object: 'Alert', property: 'alert', message: 'It does nothing on the web.' },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `^(react|expo|(@/|(\\.\\./)+)(${NON_DOMAIN_DIRECTORIES.join('|')})\\b)`,
              allowTypeImports: true,
              message: 'src/domain holds pure functions and imports only types from the app.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  // A Playwright fixture calls `use`, which is not the React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
