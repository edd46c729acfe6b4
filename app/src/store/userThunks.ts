import { type SettingsUpdate, type UserResponse } from "@jalon/contract";
import { accountService } from "../services/accountService";
import { userReceived } from "./cacheSlice";
import { sendWrite } from "./requestThunks";
import type { AppThunk } from "./thunk";

/** Sends a write whose response holds the updated user, and caches that user. */
export function sendUserWrite<Response extends UserResponse>(
  sendRequest: () => Promise<Response>,
): AppThunk<Response> {
  return async (dispatch) => {
    const response = await dispatch(sendWrite(sendRequest));
    dispatch(userReceived(response.user));
    return response;
  };
}

export function updateSettings(settings: SettingsUpdate): AppThunk<UserResponse> {
  return sendUserWrite(() => accountService.updateSettings(settings));
}

export function regenerateAccountFeedToken(): AppThunk<UserResponse> {
  return sendUserWrite(accountService.regenerateFeedToken);
}
