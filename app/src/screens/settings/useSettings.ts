import type { SettingsUpdate, User } from "@jalon/contract";
import { useRef, useState } from "react";
import { showToast } from "../../components/common";
import { useDescribeError } from "../../hooks/useDescribeError";
import { useAppDispatch } from "../../hooks/useStore";
import { updateSettings } from "../../store";

interface SettingsState {
  /** `user` with the unsaved changes applied, so that a control responds at once. */
  settings: User;
  /** A failure reverts the change and shows a toast. */
  saveSettings: (update: SettingsUpdate) => void;
}

export function useSettings(user: User): SettingsState {
  const dispatch = useAppDispatch();
  const describeError = useDescribeError();
  const [pendingUpdates, setPendingUpdates] = useState<SettingsUpdate[]>([]);
  // Saves are sent one at a time, so that the server keeps the last of several quick taps.
  const latestSave = useRef<Promise<unknown>>(Promise.resolve());

  const saveSettings = (update: SettingsUpdate): void => {
    setPendingUpdates((updates) => [...updates, update]);
    latestSave.current = latestSave.current
      .then(() => dispatch(updateSettings(update)))
      .catch((error: unknown) => showToast({ tone: "danger", message: describeError(error) }))
      .finally(() => setPendingUpdates((updates) => updates.slice(1)));
  };

  return { settings: Object.assign({}, user, ...pendingUpdates), saveSettings };
}
