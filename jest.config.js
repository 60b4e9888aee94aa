const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.cache)/'],
  // Reading a global is slow in Jest's sandbox, and Drizzle and React read these all the time.
  sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Math', 'Object', 'Reflect', 'Symbol'],
};

// Node needs only the types taken out. Expo's preset would also rewrite every class and `await`.
const underNode = {
  ...shared,
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
};

// Packages that ship untranspiled.
const SOURCE_PACKAGES =
  'react-native|@react-native|expo|@expo|standard-navigation|sonner-native|@shopify/flash-list';

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // What is the same on both phones runs once.
  testMatch: ['**/__tests__/*.test.tsx', ...(platform === 'ios' ? ['!**/*.once.test.tsx'] : [])],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test-kit/short-stacks.js', '<rootDir>/test-kit/phone/setup.ts'],
  transform: {
    '/node_modules/.*\\.[jt]sx?$': [
      '<rootDir>/test-kit/phone/compile-package.js',
      { caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${SOURCE_PACKAGES})`],
});

module.exports = {
  // With a cold cache, a phone's first test waits for all of React Native to be compiled.
  testTimeout: 360_000,
  maxWorkers: '100%',
  // A worker keeps much of each file that it has run.
  workerIdleMemoryLimit: '2GB',
  globalSetup: '<rootDir>/test-kit/scratch-root.js',
  // Only `npm run check:proxy` makes a certificate.
  projects: process.env.PROXY_CERTIFICATE_FOLDER
    ? [{ ...underNode, displayName: 'proxy', testMatch: ['**/__tests__/*.proxy.ts'] }]
    : [
        { ...underNode, displayName: 'node', testMatch: ['**/__tests__/*.test.ts'] },
        phone('ios'),
        phone('android'),
      ],
};
