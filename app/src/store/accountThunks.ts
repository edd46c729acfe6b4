import type { PasswordChange, UserResponse } from "@jalon/contract";
import { accountService } from "../services/accountService";
import { userReceived } from "./cacheSlice";
import { sendWrite } from "./requestThunks";
import { signOut, startSession } from "./sessionThunks";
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

/** The API revokes every token, so this device continues with the new one in the response. */
export function changePassword(change: PasswordChange): AppThunk {
  return async (dispatch) => {
    await dispatch(startSession(await accountService.changePassword(change)));
  };
}

export function deleteAccount(password: string): AppThunk {
  return async (dispatch) => {
    await accountService.deleteAccount(password);
    await dispatch(signOut());
  };
}
