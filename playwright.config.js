import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/lib/programs.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: process.env.E2E_FILES ?? '*.spec.js',
  fullyParallel: true,
  forbidOnly: process.env.CI === 'true',
  reporter: 'list',
  // Generous, so that a slow machine is slow and not red.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Shanghai',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
