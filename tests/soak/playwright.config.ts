import { MINUTE_MS } from '@domain/time';
import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  outputDir: '../../test-results/soak',
  timeout: 15 * MINUTE_MS,
  reporter: 'list',
  use: { launchOptions: baseConfig.use.launchOptions },
});
