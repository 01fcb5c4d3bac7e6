import { defineConfig } from '@playwright/test';

import { baseConfig } from './e2e/support/baseConfig';

export default defineConfig(baseConfig, {
  projects: [
    { name: 'app', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: 'contract/**' },
    { name: 'contract', testDir: 'e2e/contract' },
  ],
});
