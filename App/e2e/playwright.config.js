import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium.js';

const EXPORT_PORT = 8091;

/** Tests run against PREVIEW_URL when it is set, and otherwise against the exported preview. */
export default defineConfig({
  testMatch: '*.spec.js',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${EXPORT_PORT}`,
    actionTimeout: 60_000,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Shanghai',
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tablet', use: { viewport: { width: 1366, height: 1024 } } },
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
  ],
  webServer: process.env.PREVIEW_URL
    ? undefined
    : { command: `node support/servePreview.js ${EXPORT_PORT}`, port: EXPORT_PORT },
});
