import type { UnknownAction } from "@reduxjs/toolkit";
import { ApiError } from "../services/apiError";
import { writeAcknowledged } from "./networkSlice";
import type { AppThunk } from "./thunk";

/**
 * Dispatches the cache update that `fetchUpdate` resolves with. The read is repeated if a write was
 * acknowledged while it was in flight, and discarded if the session ended.
 */
export function readIntoCache(fetchUpdate: () => Promise<UnknownAction>): AppThunk {
  return async (dispatch, getState) => {
    const before = getState();
    const update = await fetchUpdate();
    const after = getState();
    if (after.session.token !== before.session.token) return;
    if (after.network.writeCount === before.network.writeCount) dispatch(update);
    else await dispatch(readIntoCache(fetchUpdate));
  };
}

/** Every request that changes account data goes through this. Rejects with 401 if the session ended meanwhile. */
export function sendWrite<Result>(sendRequest: () => Promise<Result>): AppThunk<Result> {
  return async (dispatch, getState) => {
    const { token } = getState().session;
    const result = await sendRequest();
    if (getState().session.token !== token) throw new ApiError(401, null);
    dispatch(writeAcknowledged());
    return result;
  };
}
