import { defineConfig } from '@playwright/test';
import { ADDRESS } from './dev/server/address';
import { findChromium } from './dev/server/chromium';

const baseURL = `http://${ADDRESS.host}:${ADDRESS.port}`;
const vite = (command: string) =>
  `npx vite ${command} --config dev/vite.config.mts --logLevel error`;
const isCI = Boolean(process.env.CI);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: isCI,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    viewport: { width: 375, height: 812 },
    locale: 'en-US',
    // Far from any zone in a test, so code that uses the browser's zone gets the day wrong.
    timezoneId: 'Pacific/Kiritimati',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    // A build loads faster than the dev server, and a development one keeps React's warnings.
    command: `${vite('build --mode development')} && ${vite('preview')}`,
    env: { NODE_ENV: 'development' },
    url: baseURL,
    reuseExistingServer: !isCI,
    timeout: 300_000,
  },
});
