import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/server/findChromium';

/** Differs from the port of `npm run dev`, so that both can run. */
const port = process.env.PORT ?? '5183';

const VIEWPORTS: Record<string, { width: number; height: number }> = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 1024, height: 1366 },
};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: VIEWPORTS[process.env.VIEWPORT ?? 'phone'],
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testMatch: '*.journey.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: 'tsx dev/server/main.ts --build',
    env: { PORT: port },
    url: `http://127.0.0.1:${port}/app.html`,
    timeout: 240_000,
    // llama.node cannot be silenced. To see why the server fails, run `npm run dev -- --build`.
    stderr: 'ignore',
  },
});
