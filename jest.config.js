const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.cache)/'],
};

// Packages that ship untranspiled.
const SOURCE_PACKAGES =
  'react-native|@react-native|expo|@expo|standard-navigation|sonner-native|@shopify/flash-list';

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/__tests__/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test-kit/phone/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${SOURCE_PACKAGES})`],
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  globalSetup: '<rootDir>/test-kit/scratch-root.js',
  projects: [
    {
      ...shared,
      displayName: 'node',
      testMatch: ['**/__tests__/*.test.ts'],
      // A global is slow to reach from Jest's sandbox, and the scanner needs this one for each pixel.
      sandboxInjectedGlobals: ['Math'],
    },
    phone('ios'),
    phone('android'),
  ],
};
