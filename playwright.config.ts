import { defineConfig } from '@playwright/test'
import { chromiumOptions } from './scripts/lib/chromium.ts'

// `npm run test:e2e` starts the product and sets PROCUREMENT_URL.
export default defineConfig({
  testDir: 'tests/e2e',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  // On a starved machine a test can time out. One that passes only at the second try is still reported, as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: process.env.PROCUREMENT_URL,
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Shanghai',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
})
