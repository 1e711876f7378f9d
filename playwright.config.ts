import { defineConfig } from '@playwright/test';
import which from 'which';

import { LOOPBACK_HOST, PORTS } from './dev/endpoints';

export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PORTS.preview}`;
export const PREVIEW_SERVER_ARGUMENTS = [
  'dev/preview/dist',
  '--single',
  '--quiet',
  '--maxage=3600',
  `--host=${LOOPBACK_HOST}`,
  `--port=${PORTS.preview}`,
];

// The emulator runs triggers one at a time, so a test can wait behind another test's long thread.
const STEP_TIMEOUT_MS = 90_000;

export default defineConfig({
  projects: [
    { name: 'long-threads', testDir: 'e2e', testMatch: 'long-threads.setup.ts' },
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: ['interop/**', 'screenshots/**'],
      dependencies: ['long-threads'],
      // Each click would wait for a transition, and axe would measure text that is fading in.
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    { name: 'interop', testDir: 'e2e/interop' },
    { name: 'seed', testDir: 'e2e/screenshots', testMatch: 'seed.setup.ts' },
    ...(
      [
        { name: 'english', width: 390, height: 844, language: 'en' },
        { name: 'malay', width: 320, height: 640, language: 'ms' },
        { name: 'chinese', width: 320, height: 640, language: 'zh' },
      ] as const
    ).map(({ name, width, height, language }) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      testIgnore: language === 'zh' ? [] : ['journey-family.spec.ts'],
      dependencies: ['seed'],
      use: { viewport: { width, height }, language },
    })),
  ],
  fullyParallel: true,
  workers: 2,
  timeout: 300_000,
  expect: { timeout: STEP_TIMEOUT_MS },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: STEP_TIMEOUT_MS,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Kuala_Lumpur',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--disable-background-networking',
        // This fails each request to another host. A Playwright route would disable the HTTP cache.
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
        '--no-proxy-server',
        '--allow-loopback-in-peer-connection',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  webServer: {
    command: `sirv ${PREVIEW_SERVER_ARGUMENTS.join(' ')}`,
    url: PREVIEW_URL,
  },
});
