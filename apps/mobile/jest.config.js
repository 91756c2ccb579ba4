/** Runs the phone-only files as each platform's bundler would pick them. */
module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.device.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/jest.setup.js'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@modules/(.*)$': '<rootDir>/modules/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
    },
  })),
};
