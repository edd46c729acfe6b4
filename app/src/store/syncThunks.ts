import type { UnknownAction } from "@reduxjs/toolkit";
import { hasStatus, isOfflineError } from "../services/apiError";
import { corporationService } from "../services/corporationService";
import { syncService } from "../services/syncService";
import { packSnapshot } from "./cacheFormat";
import {
  calendarInvalidated,
  calendarReceived,
  corporationRemoved,
  snapshotConfirmed,
  snapshotReceived,
} from "./cacheSlice";
import { syncSettled } from "./networkSlice";
import { readIntoCache, sendWrite } from "./requestThunks";
import type { AppThunk } from "./thunk";

async function fetchSnapshotUpdate(etag: string | null): Promise<UnknownAction> {
  const snapshot = await syncService.fetchSnapshot(etag);
  const syncedAt = new Date().toISOString();
  if (snapshot === null) return snapshotConfirmed(syncedAt);
  return snapshotReceived({ ...(await packSnapshot(snapshot)), syncedAt });
}

function runSync(token: string): AppThunk {
  return async (dispatch, getState, context) => {
    let hasFailed = false;
    try {
      await dispatch(readIntoCache(() => fetchSnapshotUpdate(getState().cache.etag)));
    } catch (error) {
      hasFailed = !isOfflineError(error);
    }
    if (context.activeSync?.token === token) context.activeSync = null;
    if (getState().session.token === token) dispatch(syncSettled({ hasFailed }));
  };
}

/** Refreshes the whole cache. Never rejects: a failure is recorded in `network` and keeps the cache. */
export function syncAccount(): AppThunk {
  return async (dispatch, getState, context) => {
    const { token } = getState().session;
    if (token === null) return;
    if (context.activeSync?.token !== token) {
      context.activeSync = { token, completion: dispatch(runSync(token)) };
    }
    await context.activeSync.completion;
  };
}

/** Refreshes one corporation's calendar, its list entry and its Upcoming rows. */
export function loadCalendar(corporationId: string): AppThunk {
  return async (dispatch) => {
    try {
      await dispatch(
        readIntoCache(async () => calendarReceived(await corporationService.fetchCalendar(corporationId))),
      );
    } catch (error) {
      if (hasStatus(error, 404)) dispatch(corporationRemoved(corporationId));
      throw error;
    }
  };
}

/** Sends a write whose response holds no calendar, then reloads the calendar of `corporationId`. */
export function writeAndReload<Result>(
  corporationId: string,
  sendRequest: () => Promise<Result>,
): AppThunk<Result> {
  return async (dispatch) => {
    const result = await dispatch(sendWrite(sendRequest));
    // The write succeeded, so a failed reload must not be reported as a failed save.
    await dispatch(loadCalendar(corporationId)).catch(() => dispatch(calendarInvalidated(corporationId)));
    return result;
  };
}

/** Sends a write that spans corporations, then syncs the account. */
export function writeAndSync<Result>(sendRequest: () => Promise<Result>): AppThunk<Result> {
  return async (dispatch) => {
    const result = await dispatch(sendWrite(sendRequest));
    await dispatch(syncAccount());
    return result;
  };
}
