import type { Adapters, FileSharing, TokenStore } from '@/services/adapters';
import { platformAdapters } from '@/services/device/platformAdapters';

import { API_PORT } from '../apiPort';
import { createFakeBilling } from '../fakes/billing';
import { noOpCrashReporter } from '../fakes/crashReporter';
import { createFakeReminders } from '../fakes/reminders';
import { BrowserDatePicker } from './BrowserDatePicker';

declare global {
  /** Set by an end-to-end test before the page loads. */
  var devApiBaseUrl: string | undefined;
  /** Lets end-to-end tests and the browser's console control the fakes. */
  var devAdapters: Adapters;
}

const TOKEN_KEY = 'dev:sessionToken';

const localStorageTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const fileDownload: FileSharing = {
  async shareCsv({ fileName, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
  },
};

export function createBrowserAdapters(): Adapters {
  globalThis.devAdapters = {
    ...platformAdapters,
    apiBaseUrl: globalThis.devApiBaseUrl ?? `http://${location.hostname}:${API_PORT}`,
    tokenStore: localStorageTokenStore,
    billing: createFakeBilling(),
    crashReporter: noOpCrashReporter,
    fileSharing: fileDownload,
    DatePicker: BrowserDatePicker,
    reminders: createFakeReminders(),
  };
  return globalThis.devAdapters;
}
