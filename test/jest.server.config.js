const { availableParallelism } = require('node:os');
const shared = require('./jest.shared');

module.exports = {
  ...shared,
  testMatch: ['<rootDir>/test/{rules,functions,services}/**/*.test.ts'],
  transformIgnorePatterns: ['/node_modules/(?!react-native)'],
  testTimeout: 240_000,
  // They share one emulator, which needs a processor too.
  maxWorkers: Math.min(availableParallelism(), 3),
  globals: { CHEAP_PIN_COST: 2 ** 6 },
  // The Firebase SDKs keep idle gRPC channels open.
  forceExit: true,
};
