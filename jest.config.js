const esmPackages = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@flyerhq',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  // Dependencies of msw.
  '@open-draft',
  'msw',
  'rettime',
  'until-async',
];

const sharedConfig = {
  roots: ['<rootDir>/__tests__'],
  testEnvironment: '<rootDir>/__tests__/support/environment.js',
  setupFiles: ['<rootDir>/__tests__/support/nativeMocks.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${esmPackages.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  // Requests go through Node's HTTP stack, where msw intercepts them.
  moduleNameMapper: {
    '^axios$': require.resolve('axios'),
    '^msw/node$': require.resolve('msw/node'),
    '^@mswjs/interceptors/ClientRequest$': require.resolve('@mswjs/interceptors/ClientRequest'),
  },
  // renderRouter turns fake timers on. Node's streams, and so msw, need the excluded functions.
  fakeTimers: {
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedConfig, preset: 'jest-expo/ios', testMatch: ['**/*.test.ts?(x)'] },
    { ...sharedConfig, preset: 'jest-expo/android', testMatch: ['**/*.flow.test.tsx'] },
  ],
};
