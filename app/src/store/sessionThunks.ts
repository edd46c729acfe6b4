import type { SessionResponse } from "@jalon/contract";
import { authService } from "../services/authService";
import { preferencesChanged } from "./preferencesSlice";
import { sessionEnded, type SessionEndReason, sessionRestored, sessionStarted } from "./sessionSlice";
import type { AppThunk } from "./thunk";

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    // The Android keystore cannot decrypt a token that was transferred from another device.
    const token = await services.tokenStore.readToken().catch(() => null);
    dispatch(sessionRestored(token));
  };
}

/** Signs in with the response of any route that issues a token. */
export function startSession(session: SessionResponse): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await services.tokenStore.writeToken(session.token);
    dispatch(sessionStarted(session));
  };
}

/** Wipes the token and the cache on this device. */
export function endSession(reason: SessionEndReason): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(sessionEnded(reason));
    await services.tokenStore.deleteToken();
  };
}

export function signOut(): AppThunk {
  return async (dispatch, getState) => {
    const { token } = getState().session;
    if (token === null) return;
    // The next user of this device has not read the disclaimer.
    dispatch(preferencesChanged({ isDisclaimerCollapsed: false }));
    await dispatch(endSession("signed_out"));
    // Signing out must work offline, where the token is deleted without being revoked.
    await authService.revokeToken(token).catch(() => undefined);
  };
}
