const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Each layer may import only from the layers after it.
const LAYERS = [
  ['dev', 'ops', 'tests'],
  ['app'],
  ['src/features'],
  ['src/components', 'src/hooks'],
  ['src/store'],
  ['src/lib', 'src/theme'],
  ['supabase/functions'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way: see docs/architecture.md.',
}));

const featureZones = readdirSync('src/features').map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'Features link by route. Move what two of them need down a layer.',
}));

// Browsers and Node have these APIs, so no test can detect that Hermes or React Native lacks them.
const UNSUPPORTED_API_MESSAGE = 'Hermes and React Native do not provide this API.';
const UNSUPPORTED_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'Iterator',
  'localStorage',
  'location',
  'sessionStorage',
  'window',
  'Worker',
];
const UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Promise', property: 'try' },
  { object: 'RegExp', property: 'escape' },
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];
// Matches `map.values().filter(…)`, but not `Object.values(record).filter(…)`.
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name!="next"] > CallExpression.object' +
  '[callee.property.name=/^(entries|keys|matchAll|values)$/][callee.object.name!="Object"]';

const ALERT_IMPORT = {
  name: 'react-native',
  importNames: ['Alert'],
  message: 'Use a sheet or a toast from components/ui.',
};
const CLOCK_IMPORT = {
  name: '@/lib/clock',
  importNames: ['now', 'today'],
  message: 'React Compiler memoizes a call made during render. Use useToday or useClock.',
};

module.exports = defineConfig([
  { ignores: ['dist', '.expo', '.cache', 'test-results', 'src/locales/compiled'] },
  expo,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@(contracts|rules)?/' },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['{app,src,supabase}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
      'no-restricted-imports': ['error', ALERT_IMPORT],
    },
  },
  {
    files: ['{app,src}/**/*.tsx'],
    rules: { 'no-restricted-imports': ['error', ALERT_IMPORT, CLOCK_IMPORT] },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}', 'supabase/functions/_shared/{contracts,rules}/*.ts'],
    ignores: ['**/*.test.*', '**/*.web.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...UNSUPPORTED_GLOBALS.map((name) => ({ name, message: UNSUPPORTED_API_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_PROPERTIES.map((restriction) => ({
          ...restriction,
          message: UNSUPPORTED_API_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: ITERATOR_HELPER_SELECTOR,
          message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
        },
      ],
    },
  },
]);
