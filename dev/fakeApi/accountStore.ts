import { DAY_MS } from '@/domain/calendar';
import type { Clock } from '@/services/adapters';
import type {
  AuthSession,
  Entitlement,
  PrefectureChoice,
  Simulation,
  UserProfile,
} from '@/services/api/generated';

import { HttpError } from './http';

export const TEST_PASSWORD = 'minoribi-dev';
export const TEST_EMAILS = {
  noPlan: 'no-plan@example.com',
  tokyo: 'tokyo@example.com',
  all: 'all@example.com',
  expired: 'expired@example.com',
} as const;

export interface FakeAccount {
  profile: UserProfile;
  password: string;
  entitlement: Entitlement | null;
  prefectureChoice: PrefectureChoice;
  simulationById: Map<string, Simulation>;
  deletedSimulationIds: Set<string>;
}

export class AccountStore {
  private readonly accountByEmail = new Map<string, FakeAccount>();
  private readonly accountByToken = new Map<string, FakeAccount>();
  private sequenceNumber = 0;

  constructor(private readonly clock: Clock) {
    for (const email of Object.values(TEST_EMAILS)) {
      this.createAccount(email, TEST_PASSWORD, 'ja').profile.isEmailConfirmed = true;
    }
    this.setEntitlement(TEST_EMAILS.tokyo, { scope: 'prefecture', prefectureCodes: [13] });
    this.setEntitlement(TEST_EMAILS.all, {});
    this.setEntitlement(TEST_EMAILS.expired, { expiresAt: this.getTimestamp(-1) });
  }

  getTimestamp(dayOffset = 0): string {
    return new Date(this.clock.now() + dayOffset * DAY_MS).toISOString();
  }

  createAccount(email: string, password: string, language: UserProfile['language']): FakeAccount {
    if (this.accountByEmail.has(email)) throw new HttpError(409, 'email_taken');
    this.sequenceNumber += 1;
    const account: FakeAccount = {
      profile: {
        userId: `00000000-0000-4000-8000-${String(this.sequenceNumber).padStart(12, '0')}`,
        email,
        createdAt: this.getTimestamp(),
        lastStationId: null,
        language,
        isEmailConfirmed: false,
      },
      password,
      entitlement: null,
      prefectureChoice: { prefectureCode: null, lockedUntil: null },
      simulationById: new Map(),
      deletedSimulationIds: new Set(),
    };
    this.accountByEmail.set(email, account);
    return account;
  }

  listAccounts(): FakeAccount[] {
    return [...this.accountByEmail.values()];
  }

  findAccount(email: string): FakeAccount | undefined {
    return this.accountByEmail.get(email);
  }

  getAccount(email: string): FakeAccount {
    const account = this.findAccount(email);
    if (!account) throw new Error(`No account has the email ${email}`);
    return account;
  }

  deleteAccount(email: string): void {
    this.revokeSessions(email);
    this.accountByEmail.delete(email);
  }

  createSession(email: string): AuthSession {
    const account = this.getAccount(email);
    this.sequenceNumber += 1;
    const token = `fake-token-${this.sequenceNumber}`;
    this.accountByToken.set(token, account);
    return { token, user: { ...account.profile } };
  }

  authenticate(token: string | null): FakeAccount {
    const account = token === null ? undefined : this.accountByToken.get(token);
    if (!account) throw new HttpError(401, 'invalid_token');
    return account;
  }

  revokeSession(token: string | null): void {
    if (token !== null) this.accountByToken.delete(token);
  }

  revokeSessions(email: string): void {
    for (const [token, { profile }] of this.accountByToken) {
      if (profile.email === email) this.revokeSession(token);
    }
  }

  /** Omitted fields are those of an active grant of every station for a year. */
  setEntitlement(email: string, fields: Partial<Entitlement> | null): void {
    this.getAccount(email).entitlement = fields && {
      scope: 'all',
      prefectureCodes: [],
      status: 'active',
      expiresAt: this.getTimestamp(365),
      source: 'grant',
      subscription: null,
      ...fields,
    };
  }

  /** Computes the status at the time of the call, as the server does. */
  getEntitlement({ entitlement }: FakeAccount): Entitlement | null {
    if (entitlement?.status !== 'active') return entitlement;
    const hasExpired = Date.parse(entitlement.expiresAt) <= this.clock.now();
    return hasExpired ? { ...entitlement, status: 'expired', subscription: null } : entitlement;
  }
}
