import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { API_URL, APP_URL, DATABASE_URL, IS_STACK_EXTERNAL } from './addresses';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..', '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** CHROMIUM_PATH, else `chromium` on PATH, else undefined for Playwright's own download. */
export function findChromium(): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  const candidates = searchPath
    .split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'));
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}

const webServers = [
  {
    command: [
      '.venv/bin/python -m dev drop',
      '.venv/bin/python -m dev prepare',
      `.venv/bin/uvicorn dev.main:app --port ${new URL(API_URL).port}`,
    ].join(' && '),
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL, PUBLIC_URL: API_URL },
    url: `${API_URL}/health`,
    stderr: 'ignore' as const,
    timeout: 300_000,
  },
  { command: 'npx tsx e2e/support/servePreview.ts', cwd: ROOT_DIRECTORY, url: APP_URL },
];

export const baseConfig: PlaywrightTestConfig = {
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  webServer: IS_STACK_EXTERNAL ? [] : webServers,
  use: {
    baseURL: APP_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic', '--disable-sync'] },
  },
};
