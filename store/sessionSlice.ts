import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as valibot from 'valibot';

import {
  api,
  type AuthSession,
  type Entitlement,
  type UserProfile,
} from '@/services/api/generated';

import type { PersistedFormat } from './persistence';

export interface SessionState {
  /** False while the app shows Welcome. */
  hasStarted: boolean;
  /** Stored in the token store, not with the rest of this state. */
  token: string | null;
  /** Stored with `user`, so that a stale row is never paired with another account's token. */
  tokenSuffix: string;
  user: UserProfile | null;
  /** Its status decides access; `expiresAt` only says when to check the status again. */
  entitlement: Entitlement | null;
  /** Consecutive entitlement requests that got no answer. */
  entitlementFailureCount: number;
}

/** `tokenRejected` is involuntary, so the account's unsent changes outlive it. */
export type SessionEndReason = 'signedOut' | 'accountDeleted' | 'tokenRejected';

const TOKEN_SUFFIX_LENGTH = 8;

const scopeSchema = valibot.picklist(['prefecture', 'all']);

export const sessionFormat: PersistedFormat<SessionState> = {
  key: 'session',
  version: 1,
  schema: valibot.object({
    hasStarted: valibot.boolean(),
    tokenSuffix: valibot.optional(valibot.string(), ''),
    user: valibot.nullable(
      valibot.object({
        userId: valibot.string(),
        email: valibot.string(),
        createdAt: valibot.string(),
        lastStationId: valibot.nullable(valibot.string()),
        language: valibot.picklist(['ja', 'en']),
        isEmailConfirmed: valibot.boolean(),
      }),
    ),
    entitlement: valibot.nullable(
      valibot.object({
        scope: scopeSchema,
        prefectureCodes: valibot.array(valibot.number()),
        status: valibot.picklist(['active', 'expired', 'revoked']),
        expiresAt: valibot.string(),
        source: valibot.picklist(['apple', 'google', 'grant']),
        subscription: valibot.nullable(
          valibot.object({ store: valibot.picklist(['apple', 'google']), scope: scopeSchema }),
        ),
      }),
    ),
  }),
};

const initialState: SessionState = {
  hasStarted: false,
  token: null,
  tokenSuffix: '',
  user: null,
  entitlement: null,
  entitlementFailureCount: 0,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    trialStarted(state) {
      state.hasStarted = true;
    },
    sessionStarted: (_state, { payload: { token, user } }: PayloadAction<AuthSession>) => ({
      ...initialState,
      hasStarted: true,
      token,
      tokenSuffix: token.slice(-TOKEN_SUFFIX_LENGTH),
      user,
    }),
    tokenRestored(state, action: PayloadAction<string>) {
      state.token = action.payload;
    },
    sessionEnded: (_state, _action: PayloadAction<{ reason: SessionEndReason; userId: string }>) =>
      initialState,
    accountLoaded(state, action: PayloadAction<UserProfile>) {
      state.user = action.payload;
    },
    entitlementChanged(state, action: PayloadAction<Entitlement | null>) {
      state.entitlement = action.payload;
      state.entitlementFailureCount = 0;
    },
    /** Unconfirmed by the server, so the chosen station is remembered in case the plan was renewed. */
    entitlementExpiryAssumed({ entitlement }) {
      if (entitlement) entitlement.status = 'expired';
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(api.endpoints.getEntitlement.matchRejected, (state, { meta }) => {
      // `condition` marks a call that joined a request in flight.
      if (!meta.condition) state.entitlementFailureCount += 1;
    });
  },
});

export const {
  trialStarted,
  sessionStarted,
  tokenRestored,
  sessionEnded,
  accountLoaded,
  entitlementChanged,
  entitlementExpiryAssumed,
} = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;

export function selectUserId(state: { session: SessionState }): string | null {
  return state.session.user?.userId ?? null;
}
