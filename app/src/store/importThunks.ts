import type { ImportResponse } from "@jalon/contract";
import { spreadsheetService, type Upload } from "../services/spreadsheetService";
import { writeAndSync } from "./syncThunks";
import type { AppThunk } from "./thunk";

export function importCorporations(upload: Upload): AppThunk<ImportResponse> {
  return writeAndSync(() => spreadsheetService.saveImport(upload));
}
