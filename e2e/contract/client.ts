import { randomUUID } from 'node:crypto';

import { expect, test as baseTest } from '@playwright/test';

import { createFakeApi } from '@/dev/fakeApi';

import { API_URL } from '../support/addresses';
import { createClientHeaders, TEST_PASSWORD } from '../support/device';

/** One caller of either implementation, with its own token. */
export class Client {
  token: string | null = null;

  constructor(private readonly sendRequest: typeof fetch) {}

  /** Another caller of the same implementation. */
  createPeer(): Client {
    return new Client(this.sendRequest);
  }

  async send(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const response = await this.sendRequest(`${API_URL}${path}`, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        ...createClientHeaders(),
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text === '' ? undefined : JSON.parse(text),
    };
  }

  async signUp(email = createEmail()) {
    const { status, body } = await this.send('POST', '/auth/signup', {
      email,
      password: TEST_PASSWORD,
    });
    expect(status).toBe(201);
    this.token = body.token;
    return body.user;
  }

  async signIn(email: string) {
    const { status, body } = await this.send('POST', '/auth/signin', {
      email,
      password: TEST_PASSWORD,
    });
    expect(status).toBe(200);
    this.token = body.token;
    return body.user;
  }
}

export function createEmail(): string {
  return `contract-${randomUUID().slice(0, 8)}@example.com`;
}

export function createErrorMatcher(status: number, code: string) {
  return { status, body: { code, message: expect.any(String) } };
}

const contractTest = baseTest.extend<{ implementation: 'fake' | 'server'; client: Client }>({
  implementation: ['server', { option: true }],
  client: ({ implementation }, provide) =>
    provide(new Client(implementation === 'fake' ? createFakeApi({ clock: Date }).fetch : fetch)),
});

/** Declares the same tests for the in-memory fake and for the real server. */
export function describeContract(declareTests: (test: typeof contractTest) => void) {
  for (const implementation of ['fake', 'server'] as const) {
    contractTest.describe(implementation, () => {
      contractTest.use({ implementation });
      declareTests(contractTest);
    });
  }
}
