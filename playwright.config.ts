import { defineConfig } from '@playwright/test';
import { chromiumPath, DESK_WINDOW } from './scripts/preview';

const PORT = 8099;

export default defineConfig({
  testDir: 'test/e2e',
  // The first journey waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    viewport: DESK_WINDOW,
    actionTimeout: 30_000,
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: { command: `npm run dev -- --port ${PORT}`, port: PORT, timeout: 120_000 },
});
