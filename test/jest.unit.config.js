const { availableParallelism } = require('node:os');
const shared = require('./jest.shared');

process.env.TZ = 'Asia/Baghdad';

const screensOn = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
  transformIgnorePatterns: ['/node_modules/(?!.*(react-native|expo|react-navigation|flash-list))'],
  setupFilesAfterEnv: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/nativeDoubles.ts',
    '<rootDir>/test/support/mediaDoubles.ts',
    '<rootDir>/test/support/callDoubles.ts',
  ],
});

module.exports = {
  testTimeout: 180_000,
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    { ...shared, displayName: 'unit', testMatch: ['<rootDir>/test/unit/**/*.test.ts'] },
    screensOn('android'),
    screensOn('ios'),
  ],
};
