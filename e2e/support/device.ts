import { randomInt } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import { createTranslate, type Language, type Translate } from '@/locales';

import { API_URL } from './addresses';

export const TEST_PASSWORD = 'minoribi-dev';

/** Chromium's own report of a refused or failed request, which tests provoke on purpose. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** FlashList's sticky header asks for the native animation driver, which only a phone has. */
const NATIVE_DRIVER_WARNING = 'Animated: `useNativeDriver` is not supported';

interface OpenOptions {
  /** `home` is a trial visitor past Welcome. Ignored with `email`. */
  start?: 'home' | 'welcome';
  /** Signs this account in without the form. */
  email?: string;
  password?: string;
  /** An ISO timestamp from which the page's clock runs. */
  now?: string;
  apiUrl?: string;
  /** Persisted slices to start with, by key. */
  storedState?: Record<string, object>;
}

/** Each device has its own address, as seen through a proxy, and so its own rate limits. */
export function createClientHeaders(): Record<string, string> {
  return { 'X-Forwarded-For': `198.18.${randomInt(256)}.${randomInt(256)}` };
}

/** The app in one browser context, standing in for one phone. */
export class Device {
  readonly translate: Translate;
  readonly consoleProblems: string[] = [];

  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {
    this.translate = createTranslate(language);
    page.on('pageerror', (error) => this.consoleProblems.push(error.message));
    page.on('console', (message) => {
      if (message.text().startsWith(NATIVE_DRIVER_WARNING)) return;
      const isProblem = message.type() === 'error' || message.type() === 'warning';
      if (isProblem && !NETWORK_LOG_PATTERN.test(message.text()))
        this.consoleProblems.push(message.text());
    });
  }

  async open({
    start = 'home',
    email,
    password = TEST_PASSWORD,
    now,
    apiUrl = API_URL,
    storedState,
  }: OpenOptions = {}) {
    const headers = createClientHeaders();
    await this.page.setExtraHTTPHeaders(headers);
    const storage: Record<string, string> = {};
    const session = { hasStarted: start === 'home', user: null, entitlement: null };
    if (email) {
      const response = await this.page.request.post(`${apiUrl}/auth/signin`, {
        headers,
        data: { email, password },
      });
      await expect(response).toBeOK();
      const { token, user } = await response.json();
      const entitlement = await this.page.request.get(`${apiUrl}/entitlement`, {
        headers: { Authorization: `Bearer ${token}` },
      });
      Object.assign(session, { hasStarted: true, user, entitlement: await entitlement.json() });
      storage['dev:sessionToken'] = token;
    }
    for (const [key, slice] of Object.entries({ session, ...storedState })) {
      const fields = Object.entries({ ...slice, _persist: { version: 1, rehydrated: true } });
      storage[`persist:${key}`] = JSON.stringify(
        Object.fromEntries(fields.map(([name, value]) => [name, JSON.stringify(value)])),
      );
    }

    if (now) await this.page.clock.setSystemTime(now);
    await this.page.addInitScript(
      ([apiBaseUrl, items]) => {
        globalThis.devApiBaseUrl = apiBaseUrl;
        // A reload is a cold start, which keeps what the app has stored since.
        if (localStorage.length === 0) Object.assign(localStorage, items);
      },
      [apiUrl, storage] as const,
    );
    await this.page.goto('/');
  }

  /** Screens lower in the stack stay in the page, hidden, so locators keep to what is visible. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button'): Locator {
    return this.page.getByRole(role, { name }).filter({ visible: true });
  }

  async press(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    await this.getControl(name, role).first().click();
  }

  async fill(label: string, text: string) {
    await this.getControl(label, 'textbox').fill(text);
  }

  async pickDate(label: string, date: string) {
    await this.press(new RegExp(`^${label}`));
    await this.page.getByTestId('date-input').fill(date);
    await this.press(this.translate('common.done'));
    await expect(this.page.getByTestId('date-input')).toBeHidden();
  }

  /** Presses an export button and returns the file's text. */
  async exportCsv(buttonName: string | RegExp): Promise<string> {
    const download = this.page.waitForEvent('download');
    await this.press(buttonName);
    return readFile(await (await download).path(), 'utf8');
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }
}
