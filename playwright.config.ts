import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

// PREVIEW_URL selects the preview and server of a running `npm run dev` instead of a new build.
const previewUrl = process.env.PREVIEW_URL;
const STATIC_PREVIEW_URL = 'http://localhost:8090';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? STATIC_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: '**/*.screenshots.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: 1.5 },
    },
  ],
  webServer: previewUrl
    ? []
    : [
        {
          command:
            'npm run build:preview && serve dev/dist --single --no-clipboard --no-request-logging --listen 8090',
          env: { NO_UPDATE_CHECK: '1' },
          url: STATIC_PREVIEW_URL,
          timeout: 900_000,
        },
        {
          command: 'npm run dev:server',
          url: 'http://localhost:8000/health',
          reuseExistingServer: !process.env.CI,
          gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
        },
      ],
});
