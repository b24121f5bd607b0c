import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { PIXEL_RATIO, VIEWPORT } from './support/timeline';

export default defineConfig(baseConfig, {
  testDir: 'videos',
  testMatch: '*.recording.ts',
  globalSetup: '../../e2e/support/start-server.ts',
  // The recordings change the same demo shelter, so a parallel run would not be reproducible.
  workers: 1,
  timeout: 400_000,
  use: { viewport: VIEWPORT, deviceScaleFactor: PIXEL_RATIO, colorScheme: 'light' },
});
