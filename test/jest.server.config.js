const shared = require('./jest.shared');

module.exports = {
  ...shared,
  testMatch: ['<rootDir>/test/{rules,functions,services}/**/*.test.ts'],
  testTimeout: 240_000,
  maxWorkers: 2,
  // The Firebase SDKs keep idle gRPC channels open.
  forceExit: true,
};
