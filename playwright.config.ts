import { defineConfig } from '@playwright/test'
import { chromiumOptions } from './scripts/lib/chromium.ts'

// `npm run test:e2e` starts the product and sets PROCUREMENT_URL.
export default defineConfig({
  testDir: 'tests/e2e',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  // The Firestore emulator now and then keeps a write from a listener (see docs/checks.md). A second try is reported as flaky.
  retries: 1,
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
