import type { ImportResponse } from "@jalon/contract";
import { spreadsheetService, type Upload } from "../services/spreadsheetService";
import { sendWrite } from "./requestThunks";
import { syncAccount } from "./syncThunks";
import type { AppThunk } from "./thunk";

export function importCorporations(upload: Upload): AppThunk<ImportResponse> {
  return async (dispatch) => {
    const response = await dispatch(sendWrite(() => spreadsheetService.saveImport(upload)));
    await dispatch(syncAccount());
    return response;
  };
}
