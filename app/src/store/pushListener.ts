import type { PushNotification } from "@jalon/contract";
import { isAnyOf, type TypedStartListening } from "@reduxjs/toolkit";
import { ApiError } from "../services/apiError";
import type { PushGateway } from "../services/pushGateway";
import { pushService } from "../services/pushService";
import { snapshotConfirmed, snapshotReceived, userReceived } from "./cacheSlice";
import { writeAcknowledged } from "./networkSlice";
import type { RootState } from "./rootReducer";
import { sessionEnded, sessionRestored } from "./sessionSlice";

const isSessionChange = isAnyOf(sessionRestored, sessionEnded);
const isAccountUpdate = isAnyOf(snapshotReceived, snapshotConfirmed, userReceived, writeAcknowledged);

/** Replaces the phone's notifications with the server's queue after each sync and write, and clears them at sign-out. */
export function startPushListener(startListening: TypedStartListening<RootState>, push: PushGateway): void {
  let registeredSessionToken: string | null = null;

  async function fetchNotifications({ session, cache }: RootState): Promise<PushNotification[]> {
    if (!cache.user?.pushEnabled || !(await push.hasPermission())) return [];
    if (registeredSessionToken !== session.token) {
      await push.registerDevice(await push.getToken());
      registeredSessionToken = session.token;
    }
    return pushService.fetchQueue();
  }

  startListening({
    predicate: (action, { session }) =>
      session.token === null ? isSessionChange(action) : isAccountUpdate(action),
    effect: async (_action, { cancelActiveListeners, getState, pause }) => {
      // A cancelled run throws from `pause`, so an older queue never replaces a newer one.
      cancelActiveListeners();
      try {
        await push.replaceNotifications(await pause(fetchNotifications(getState())));
      } catch (error) {
        // After a failed request, the scheduled notifications stay until the next sync.
        if (!(error instanceof ApiError)) throw error;
      }
    },
  });
}
