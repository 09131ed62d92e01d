import path from 'node:path';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import type { TestOptions } from './fixtures';
import {
  API_URL,
  findChromium,
  replaceUrlPath,
  ROOT_DIRECTORY,
  TEST_PORTS,
  usesRunningStack,
  WEB_URL,
} from './fixtures/environment';
import { selectVariants } from './fixtures/screenshots';

const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql://postgres:postgres@127.0.0.1:5432';
const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379';

const TEST_SERVERS: PlaywrightTestConfig['webServer'] = [
  {
    name: 'server',
    command: 'npm run dev -- --reset --server-only',
    cwd: ROOT_DIRECTORY,
    url: `${API_URL}/health`,
    timeout: 120_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    env: {
      DATABASE_URL: replaceUrlPath(DATABASE_URL, '/cabriole_e2e_test'),
      REDIS_URL: replaceUrlPath(REDIS_URL, '/1'),
      REDIS_PREFIX: 'cabriole_e2e',
      DEV_HOST: 'localhost',
      DEV_API_PORT: String(TEST_PORTS.api),
      DEV_WEB_PORT: String(TEST_PORTS.web),
      DEV_SMTP_PORT: String(TEST_PORTS.smtp),
      DEV_SIMULATED_DRIVERS: '0',
    },
  },
  {
    name: 'web',
    command:
      'mkdir -p "$TMPDIR" && npx expo export --platform web --output-dir dist/e2e' +
      ` && npx sirv dist/e2e --single --quiet --etag --port ${TEST_PORTS.web}`,
    cwd: path.join(ROOT_DIRECTORY, 'mobile'),
    url: WEB_URL,
    timeout: 600_000,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: API_URL,
      // Metro's cache, which lives here, keeps the inlined API address; no other build may share it.
      TMPDIR: path.join(ROOT_DIRECTORY, 'node_modules/.cache/e2e'),
    },
  },
];

export default defineConfig<TestOptions>({
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  globalSetup: './globalSetup.ts',
  webServer: usesRunningStack ? [] : TEST_SERVERS,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: WEB_URL,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    ...selectVariants(['fr', 'en'] as const, String).map((language) => ({
      name: `screenshots-${language}`,
      testMatch: 'screenshots/*.screens.ts',
      timeout: 300_000,
      use: { language },
    })),
  ],
});
