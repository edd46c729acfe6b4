import type { PasswordChange } from "@jalon/contract";
import { accountService } from "../services/accountService";
import { signOut, startSession } from "./sessionThunks";
import type { AppThunk } from "./thunk";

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
