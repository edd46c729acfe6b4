import type { SessionResponse } from "@jalon/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type SessionEndReason = "signed_out" | "expired";

interface SessionState {
  /** False until the token, the preferences and the cache have been read from storage. */
  isRestored: boolean;
  token: string | null;
  hasExpired: boolean;
}

const initialState: SessionState = { isRestored: false, token: null, hasExpired: false };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionRestored(state, { payload: token }: PayloadAction<string | null>) {
      state.isRestored = true;
      state.token = token;
    },
    sessionStarted(state, { payload }: PayloadAction<SessionResponse>) {
      state.token = payload.token;
      state.hasExpired = false;
    },
    sessionEnded(state, { payload: reason }: PayloadAction<SessionEndReason>) {
      state.token = null;
      state.hasExpired = reason === "expired";
    },
  },
});

export const { sessionRestored, sessionStarted, sessionEnded } = sessionSlice.actions;
