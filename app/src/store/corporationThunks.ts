import type { ProfileInput, SavedCorporationResponse } from "@jalon/contract";
import { hasStatus } from "../services/apiError";
import { corporationService } from "../services/corporationService";
import { calendarReceived, corporationRemoved } from "./cacheSlice";
import { sendWrite } from "./requestThunks";
import { writeAndReload } from "./syncThunks";
import type { AppThunk } from "./thunk";

type SaveThunk = AppThunk<SavedCorporationResponse>;

function saveAndCache(sendRequest: () => Promise<SavedCorporationResponse>): SaveThunk {
  return async (dispatch) => {
    const response = await dispatch(sendWrite(sendRequest));
    const { changes, ...calendar } = response;
    dispatch(calendarReceived(calendar));
    return response;
  };
}

export function createCorporation(profile: ProfileInput): SaveThunk {
  return saveAndCache(() => corporationService.createCorporation(profile));
}

export function updateCorporation(id: string, profile: ProfileInput): SaveThunk {
  return saveAndCache(() => corporationService.updateCorporation(id, profile));
}

export function setCorporationArchived(id: string, isArchived: boolean): SaveThunk {
  return saveAndCache(() => corporationService.setArchived(id, isArchived));
}

export function setRuleDelegated(corporationId: string, ruleCode: string, isDelegated: boolean): SaveThunk {
  return saveAndCache(() => corporationService.setRuleDelegated(corporationId, ruleCode, isDelegated));
}

export function regenerateFeedToken(corporationId: string): AppThunk {
  return writeAndReload(corporationId, () => corporationService.regenerateFeedToken(corporationId));
}

export function deleteCorporation(id: string): AppThunk {
  return async (dispatch) => {
    try {
      await dispatch(sendWrite(() => corporationService.deleteCorporation(id)));
    } catch (error) {
      // A retry after a timeout finds the corporation already deleted.
      if (!hasStatus(error, 404)) throw error;
    }
    dispatch(corporationRemoved(id));
  };
}
