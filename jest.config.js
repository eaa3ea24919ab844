const { createJestProject } = require('./dev/testing/createJestProject');

module.exports = {
  // With an empty cache, the first screen test of a run also transforms every route.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    { ...createJestProject('ios'), testMatch: ['**/*.test.{ts,tsx}'] },
    // Screens and device adapters can differ by platform. The rest runs once, above.
    {
      ...createJestProject('android'),
      testMatch: ['**/*.test.tsx', '**/services/device/**/*.test.ts'],
    },
  ],
};
