import type { SettingsUpdate } from "@jalon/contract";
import { userService } from "../services/userService";
import { userReceived } from "./cacheSlice";
import { sendWrite } from "./requestThunks";
import type { AppThunk } from "./thunk";

export function updateSettings(settings: SettingsUpdate): AppThunk {
  return async (dispatch) => {
    const user = await dispatch(sendWrite(() => userService.updateSettings(settings)));
    dispatch(userReceived(user));
  };
}

export function regenerateAccountFeedToken(): AppThunk {
  return async (dispatch) => {
    dispatch(userReceived(await dispatch(sendWrite(userService.regenerateFeedToken))));
  };
}
