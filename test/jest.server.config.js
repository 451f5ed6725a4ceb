const { availableParallelism } = require('node:os');
const shared = require('./jest.shared');

module.exports = {
  ...shared,
  testMatch: ['<rootDir>/test/{rules,functions,services}/**/*.test.ts'],
  transformIgnorePatterns: ['/node_modules/(?!react-native)'],
  setupFilesAfterEnv: ['<rootDir>/test/support/shortStacks.ts'],
  testTimeout: 240_000,
  // Each waits about half of its time, which leaves processors for the emulator that they share.
  maxWorkers: Math.min(availableParallelism(), 4),
  globals: { CHEAP_PIN_COST: 2 ** 6 },
  // The Firebase SDKs keep idle gRPC channels open.
  forceExit: true,
};
