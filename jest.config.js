// Gives tests Node's real `fetch` in place of `expo/fetch`, which needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'react-error-boundary',
  'supercluster',
  'kdbush',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
  },
};

function createPlatformProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts', '<rootDir>/test/setupScreens.ts'],
    globalSetup: '<rootDir>/test/server/globalSetup.ts',
    globalTeardown: '<rootDir>/test/server/globalTeardown.ts',
  };
}

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  // A worker with a larger heap takes longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '400MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.ts', '!**/*.server.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    },
    createPlatformProject('ios', ['**/*.test.tsx', '**/*.server.test.ts']),
    createPlatformProject('android', ['**/*.test.tsx']),
  ],
};
