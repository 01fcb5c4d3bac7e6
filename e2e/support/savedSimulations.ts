import { randomUUID } from 'node:crypto';

import type { APIRequestContext, Locator } from '@playwright/test';

import type { Entitlement, Simulation, SimulationCreate } from '@/services/api/generated';

import { API_URL, DATABASE_URL } from './addresses';
import { createClientHeaders, type Device, TEST_PASSWORD } from './device';
import { expect } from './fixtures';
import { runPythonModule } from './serverProcess';

export const NOW = '2026-08-26T03:00:00Z';
export const NEXT_MORNING = '2026-08-26T21:00:00Z';

export function createSimulationBody(fields: Partial<SimulationCreate> = {}): SimulationCreate {
  return {
    id: randomUUID(),
    name: 'Plot A',
    stationId: 'demo-yokohama',
    pattern: 2,
    startDate: '2026-08-04',
    targetCD: 1000,
    referenceToday: '2026-08-20',
    resultStart: '2026-08-04',
    resultEnd: '2026-09-12',
    resultTotal: 1004.6,
    status: 'reached',
    createdAt: '2026-08-20T00:00:00Z',
    ...fields,
  };
}

/** A new account on the real server, reached without the app. */
export class Grower {
  private constructor(
    readonly email: string,
    private readonly request: APIRequestContext,
    private readonly headers: Record<string, string>,
  ) {}

  static async signUp({ page }: Device, simulations: Partial<SimulationCreate>[] = []) {
    const email = `grower-${randomUUID().slice(0, 8)}@example.com`;
    const response = await page.request.post(`${API_URL}/auth/signup`, {
      headers: createClientHeaders(),
      data: { email, password: TEST_PASSWORD },
    });
    await expect(response).toBeOK();
    const headers = { Authorization: `Bearer ${(await response.json()).token}` };
    for (const fields of simulations) {
      const data = createSimulationBody(fields);
      await expect(await page.request.post(`${API_URL}/simulations`, { headers, data })).toBeOK();
    }
    return new Grower(email, page.request, headers);
  }

  async grantPlan(expiresAt = '2100-01-01') {
    await runPythonModule(
      ['minoribi', 'grant-entitlement', this.email, '--scope', 'all', '--expires-at', expiresAt],
      { DATABASE_URL },
    );
  }

  async fetchEntitlement(): Promise<Entitlement | null> {
    return (await this.request.get(`${API_URL}/entitlement`, { headers: this.headers })).json();
  }

  async deleteSimulation(id: string) {
    const { request, headers } = this;
    await expect(await request.delete(`${API_URL}/simulations/${id}`, { headers })).toBeOK();
  }

  async listSimulations(): Promise<Simulation[]> {
    return (await this.request.get(`${API_URL}/simulations`, { headers: this.headers })).json();
  }

  async listNames(): Promise<string[]> {
    return (await this.listSimulations()).map(({ name }) => name).sort();
  }
}

export function getCard(app: Device, name: string): Locator {
  return app.getControl(new RegExp(`^${name},`));
}

async function pressInSheet(app: Device, name: string) {
  await app.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

/** From Results. */
export async function saveResult(app: Device, name: string) {
  await app.press(new RegExp(`^${app.translate('results.save')}$`));
  await app.fill(app.translate('saved.name.label'), name);
  await pressInSheet(app, app.translate('saved.save.confirm'));
}

/** From Home, and back. */
export async function renameSimulation(app: Device, name: string, newName: string) {
  await getCard(app, name).click();
  await app.press(app.translate('saved.detail.rename'));
  await app.fill(app.translate('saved.name.label'), newName);
  await pressInSheet(app, app.translate('saved.detail.renameConfirm'));
  await app.press(app.translate('common.back'));
}

/** From Home, and back. */
export async function deleteSimulation(app: Device, name: string) {
  await getCard(app, name).click();
  await app.press(app.translate('saved.detail.delete'));
  await pressInSheet(app, app.translate('common.delete'));
}

/** A cold start without a connection. The preview itself must still load, as an installed app does. */
export async function restartOffline({ page }: Device, now: string) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.routeWebSocket(/\/updates$/, (socket) => socket.close());
  await page.clock.setSystemTime(now);
  await page.reload();
}

/** Waits until the phone has stored the results on screen. */
export async function waitForStoredResult({ page }: Device) {
  await page.waitForFunction(() =>
    localStorage.getItem('persist:savedResults')?.includes('median'),
  );
}
