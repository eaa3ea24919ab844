const { createJestProject } = require('./dev/testing/createJestProject');

module.exports = {
  testTimeout: 60_000,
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
