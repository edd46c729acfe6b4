import type { BatchAction } from "@jalon/contract";
import * as Haptics from "expo-haptics";
import { useState } from "react";
import { useRequest } from "../../hooks/useRequest";
import { useAppDispatch } from "../../hooks/useStore";
import { applyAccountBatch } from "../../store";

type ListAction = Exclude<BatchAction, "still_owed" | "remove">;

export interface Batch {
  applyAction: (action: ListAction, ids: string[]) => Promise<void>;
  pendingAction: ListAction | null;
  error: unknown;
  /** The latest successful batch, until it is dismissed. */
  result: { action: ListAction; updatedIds: string[] } | null;
  dismissResult: () => void;
}

export function useBatch(onApplied: () => void): Batch {
  const dispatch = useAppDispatch();
  const [latestAction, setLatestAction] = useState<ListAction | null>(null);
  const [result, setResult] = useState<Batch["result"]>(null);

  const request = useRequest(async (action: ListAction, ids: string[]) => {
    setLatestAction(action);
    const { updatedIds } = await dispatch(applyAccountBatch({ action, ids }));
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    setResult({ action, updatedIds });
    onApplied();
  });

  return {
    applyAction: request.send,
    pendingAction: request.isPending ? latestAction : null,
    error: request.error,
    result,
    dismissResult: () => setResult(null),
  };
}
