const ESM_ONLY_PACKAGES = ['uint8array-extras', '@noble'];
const REACT_NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@bugsnag',
  '@gorhom',
  '@shopify',
  'lucide-react-native',
  'standard-navigation',
];

const SWC_TRANSFORM = ['@swc/jest', { jsc: { target: 'es2022' } }];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/output'],
};

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: 'node',
  transform: { '\\.(ts|m?js)$': SWC_TRANSFORM },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_ONLY_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/dev/interop/'],
    },
    { ...nodeOptions, displayName: 'interop', testMatch: ['<rootDir>/dev/interop/**/*.test.ts'] },
    { ...nodeOptions, displayName: 'build', testMatch: ['<rootDir>/dev/checks/*.check.ts'] },
    {
      ...sharedOptions,
      displayName: 'native',
      preset: 'jest-expo',
      moduleNameMapper: {
        ...sharedOptions.moduleNameMapper,
        // The entry that Metro resolves. In the CommonJS one, the gesture's callbacks are not worklets.
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      // Expo's Babel preset leaves `import()` to Metro, and Jest cannot run it.
      transform: { '\\.mjs$': 'babel-jest', '^(?!.*node_modules).*/(core|services)/.+\\.ts$': SWC_TRANSFORM },
      transformIgnorePatterns: [
        `/node_modules/(?!${[...REACT_NATIVE_PACKAGES, ...ESM_ONLY_PACKAGES].join('|')})`,
      ],
    },
  ],
};
