import { MINUTE_MS } from '@domain/time';
import { defineConfig } from '@playwright/test';

import { LOOPBACK_HOST } from '../../dev/endpoints';
import baseConfig from '../../playwright.config';

export default defineConfig({
  outputDir: '../../test-results/soak',
  timeout: 15 * MINUTE_MS,
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath: baseConfig.use.launchOptions.executablePath,
      // After a connection error, the Firestore SDK probes a public host.
      args: [
        '--disable-background-networking',
        '--no-proxy-server',
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      ],
    },
  },
});
