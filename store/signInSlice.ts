import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type SessionEndReason, sessionEnded, sessionStarted } from './sessionSlice';

export interface SignInState {
  /** Shared by the sign-in and password reset forms. A password never enters the store. */
  emailDraft: string;
  /** Why the user is signed out; null unless a session ended since the app was launched. */
  sessionEndReason: SessionEndReason | null;
}

const initialState: SignInState = { emailDraft: '', sessionEndReason: null };

const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    emailDraftChanged(state, action: PayloadAction<string>) {
      state.emailDraft = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionStarted, () => initialState);
    builder.addCase(sessionEnded, (state, action) => {
      state.sessionEndReason = action.payload.reason;
    });
  },
});

export const { emailDraftChanged } = signInSlice.actions;
export const signInReducer = signInSlice.reducer;
