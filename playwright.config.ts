import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium';
import { E2E_STACK } from './dev/stack';

const previewUrl = `http://localhost:${E2E_STACK.ports.preview}`;

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screens.ts', timeout: 300_000 },
  ],
  globalSetup: './e2e/support/buildPreview.ts',
  webServer: {
    command: 'npm run dev:e2e',
    url: `http://localhost:${E2E_STACK.ports.api}/health`,
    reuseExistingServer: !process.env.CI,
    timeout: 240_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
});
