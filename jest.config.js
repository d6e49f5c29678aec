// Expo's fetch is a native module. This setting leaves the global fetch, here Node's, in place.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@shopify',
  '@gorhom',
  '@formatjs',
  'victory-native',
  'd3-',
  'internmap',
  'marked',
  '@exodus',
];

const aliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(contracts|rules)/(.*)$': '<rootDir>/supabase/functions/_shared/$1/$2',
};

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,tests/phone}/**/*.test.tsx'],
  testEnvironment: '<rootDir>/tests/phone/environment.js',
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/tests/phone/setup.js', '<rootDir>/tests/phone/failOnConsoleOutput.ts'],
  transform: {
    // Metro passes `supportsReactCompiler` for the setting in app.json, and jest-expo doesn't.
    '^(?!.*node_modules).*\\.tsx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED.join('|')})`,
    'react-native-reanimated/plugin',
    '@react-native/babel-preset',
  ],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/tests/phone/noStyles.js',
    ...aliases,
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
});

// Pure logic (.test.ts) runs once under Node; components (.test.tsx) run as on each phone.
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,supabase,ops,dev,plugins}/**/*.test.ts'],
      transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
      moduleNameMapper: aliases,
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
